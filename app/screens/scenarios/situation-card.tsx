import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column, Spacer } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Scenario } from '@/domain/content/speaking';
import type { Situation } from '@/domain/scenario';

import { getSituationIcon } from './situation-icon';

interface SituationCardProps {
  situation: Situation;
  doneIds: string[];
}

export function SituationCard({ situation, doneIds }: SituationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconBadge icon={getSituationIcon(situation.id, situation.topic)} tone="scenarios" />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="subheading">
          {situation.title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t(`common.topics.${situation.topic}`)}
        </AppText>
      </Column>
      {situation.scenarios.map((scenario) => (
        <LevelButton key={scenario.id} scenario={scenario} isDone={doneIds.includes(scenario.id)} />
      ))}
    </Card>
  );
}

function LevelButton({ scenario, isDone }: { scenario: Scenario; isDone: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const level = t(`scenarios.levels.${scenario.level}`);
  const color = isDone ? colors.success : colors.text;
  return (
    <Touchable
      aria-label={[scenario.title, level, ...(isDone ? [t('scenarios.done')] : [])].join(', ')}
      onPress={() => navigation.navigate('Scenario', { scenarioId: scenario.id })}
      style={[styles.level, isDone && styles.doneLevel]}
    >
      <AppText variant="caption" face="semibold" color={color} style={styles.levelLabel}>
        {level}
      </AppText>
      <Spacer />
      <Icon name={isDone ? 'checkmark-circle' : 'chevron-forward'} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // `maxWidth` keeps the only card of the last row as wide as the others.
  card: { flex: 1, maxWidth: '48.3%', gap: spacing.sm, padding: spacing.md },
  text: { flexGrow: 1 },
  level: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  doneLevel: { backgroundColor: colors.successSurface },
  levelLabel: { flexShrink: 1 },
});
