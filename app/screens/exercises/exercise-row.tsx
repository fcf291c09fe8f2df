import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, spacing } from '@/constants/theme';
import type { Exercise } from '@/domain/content/exercise';
import { usePremiumLock } from '@/hooks/use-premium-lock';

import { KIND_ICONS } from './exercise-labels';

interface ExerciseRowProps {
  exercise: Exercise;
  caption: string;
  onPress(): void;
  /** Replaces the chevron. */
  action?: ReactNode;
}

/** A compact list entry, for the mistake book and the downloads. */
export function ExerciseRow({
  exercise,
  caption,
  onPress,
  action,
}: ExerciseRowProps): ReactElement {
  const isLocked = usePremiumLock()(exercise);
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.body}>
        <IconBadge icon={KIND_ICONS[exercise.kind]} tone={exercise.kind} />
        <Column gap="xs" isFlexible>
          <AppText variant="label">{exercise.title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {caption}
          </AppText>
        </Column>
        {isLocked && <Icon name="lock-closed" color={colors.warning} />}
        {!isLocked && !action && <Icon name="chevron-forward" color={colors.textSecondary} />}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
});
