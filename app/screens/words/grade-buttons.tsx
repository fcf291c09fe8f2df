import { millisecondsToHours, millisecondsToMinutes } from 'date-fns';
import { selectionAsync } from 'expo-haptics';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Gradient } from '@/components/gradient';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing, type Tone } from '@/constants/theme';
import { useDependencies } from '@/contexts/dependencies-context';
import { type Grade, type ReviewSchedule, scheduleAnswer } from '@/domain/review';

const GRADES: { grade: Grade; tone: Tone }[] = [
  { grade: 'forgot', tone: 'writing' },
  { grade: 'vague', tone: 'words' },
  { grade: 'know', tone: 'primary' },
];

function describeInterval(t: TFunction, schedule: ReviewSchedule | null, now: number): string {
  if (schedule === null) return t('words.intervals.unchanged');
  if (schedule.nextReviewAt === null) return t('words.intervals.mastered');

  const intervalMs = schedule.nextReviewAt - now;
  const hours = millisecondsToHours(intervalMs);
  if (hours === 0)
    return t('words.intervals.minutes', { count: millisecondsToMinutes(intervalMs) });
  return hours < 24
    ? t('words.intervals.hours', { count: hours })
    : t('words.intervals.days', { count: hours / 24 });
}

interface GradeButtonsProps {
  progress: ReviewSchedule | null;
  onGrade(grade: Grade): void;
}

export const GradeButtons = memo(function GradeButtons({
  progress,
  onGrade,
}: GradeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const now = useDependencies().clock.now();

  return (
    <Row gap="sm" style={styles.row}>
      {GRADES.map(({ grade, tone }) => (
        <GradeButton
          key={grade}
          grade={grade}
          tone={tone}
          interval={describeInterval(t, scheduleAnswer(progress, grade, now), now)}
          onGrade={onGrade}
        />
      ))}
    </Row>
  );
});

interface GradeButtonProps {
  grade: Grade;
  tone: Tone;
  interval: string;
  onGrade(grade: Grade): void;
}

const GradeButton = memo(function GradeButton({
  grade,
  tone,
  interval,
  onGrade,
}: GradeButtonProps): ReactElement {
  const label = useTranslation().t(`words.grades.${grade}`);
  const handlePress = (): void => {
    onGrade(grade);
    void selectionAsync();
  };
  return (
    <Touchable aria-label={`${label}, ${interval}`} onPress={handlePress} style={styles.button}>
      <Gradient tone={tone} style={styles.fill}>
        <AppText variant="subheading" color={colors.textOnBright} isCentered>
          {label}
        </AppText>
        <AppText variant="tag" color={colors.textOnBright} isCentered>
          {interval}
        </AppText>
      </Gradient>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1 },
  fill: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
  },
});
