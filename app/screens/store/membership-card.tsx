import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { useIsNarrowScreen } from '@/components/use-screen-size';
import { colors, radii, spacing } from '@/constants/theme';
import { useWallet } from '@/contexts/account-context';
import {
  countIncludedSessions,
  findUnexpiredPeriod,
  isMember,
  SESSIONS_PER_PERIOD,
} from '@/domain/wallet';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

const BENEFITS = ['books', 'exercises', 'sessions'] as const;

/** What a membership gives, and the state of the user's own. */
export function MembershipCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Gradient tone="words" style={styles.card}>
      <Row gap="sm">
        <Column gap="sm" isFlexible>
          <AppText
            role="heading"
            variant="display"
            color={colors.textOnBright}
            maxFontSizeMultiplier={1}
          >
            Oriole Plus
          </AppText>
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap="sm">
              <Icon name="checkmark-circle" size={18} color={colors.textOnBright} />
              <AppText variant="label" color={colors.textOnBright} style={styles.benefit}>
                {t(`store.benefits.${benefit}`, { count: SESSIONS_PER_PERIOD })}
              </AppText>
            </Row>
          ))}
        </Column>
        <View style={isNarrow && styles.corner}>
          <Icon name="diamond" size={isNarrow ? 44 : 72} />
        </View>
      </Row>
      <MembershipStatus />
    </Gradient>
  );
}

function MembershipStatus(): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const wallet = useWallet();
  const now = useNow();
  if (wallet.memberUntil === null) return null;

  const period = findUnexpiredPeriod(wallet, now);
  const date = formatDate(wallet.memberUntil, 'date');
  return (
    <Column gap="xs" style={styles.status}>
      <AppText variant="label" color={colors.warning}>
        {t(isMember(wallet, now) ? 'store.memberUntil' : 'store.memberExpired', { date })}
      </AppText>
      {period && (
        <AppText variant="caption">
          {t('store.includedSessions', {
            count: countIncludedSessions(wallet, now),
            date: formatDate(period.endAt, 'day'),
          })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.tile },
  benefit: { flex: 1 },
  corner: { position: 'absolute', top: 0, right: 0 },
  status: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.backgroundTop,
  },
});
