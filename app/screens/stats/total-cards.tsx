import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Row } from '@/components/layout';
import { colors, spacing, type Tone } from '@/constants/theme';
import type { Stats } from '@/services/stats/stats-service';

/** The longest word of a label. With less room, the text moves below the badge instead of breaking it. */
const MIN_TEXT_WIDTH = 59;

export function TotalCards(stats: Stats): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row style={styles.pair}>
        <TotalCard
          icon="albums"
          tone="words"
          label={t('stats.learned')}
          value={stats.learnedCount}
        />
        <TotalCard
          icon="ribbon"
          tone="primary"
          label={t('stats.mastered')}
          value={stats.masteredCount}
        />
      </Row>
      <Row style={styles.pair}>
        <TotalCard
          icon="headset"
          tone="listening"
          label={t('stats.listeningAverage')}
          value={stats.listeningAverage}
        />
        <TotalCard
          icon="book"
          tone="reading"
          label={t('stats.readingAverage')}
          value={stats.readingAverage}
        />
      </Row>
    </>
  );
}

interface TotalCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: number | null;
}

function TotalCard({ icon, tone, label, value }: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible aria-label={`${label} ${value ?? t('stats.noScore')}`} style={styles.card}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={38} />
      </View>
      <View style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <AppText variant="figure" maxFontSizeMultiplier={1}>
          {value ?? '–'}
        </AppText>
        <AppText variant="tag" face="regular" color={colors.textSecondary}>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  card: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 10, padding: spacing.md },
  // Centres the badge on the figure and one line, so that cards stay aligned when a label wraps.
  badge: { paddingTop: 6 },
});
