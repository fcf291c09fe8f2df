import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Gradient } from '@/components/gradient';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Exercise } from '@/domain/content/exercise';
import { formatAudioTime } from '@/domain/exercise-audio';
import { calculateCoverage } from '@/domain/exercise-coverage';

import { DownloadButton } from './download-button';
import { ExerciseTags, joinDetails } from './exercise-labels';

interface ExerciseCardProps {
  exercise: Exercise;
  isLocked: boolean;
  bestScore: number | undefined;
  familiarHeadwords: Set<string> | undefined;
}

export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  isLocked,
  bestScore,
  familiarHeadwords,
}: ExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, title, durationSec, wordCount, questionCount, vocabulary } = exercise;
  // Coverage helps to choose an exercise, so the best score replaces it after an attempt.
  const coverage =
    familiarHeadwords && bestScore === undefined
      ? calculateCoverage(vocabulary, familiarHeadwords)
      : null;
  const details = [
    durationSec === null
      ? t('exercises.wordCount', { count: wordCount })
      : formatAudioTime(durationSec),
    t('exercises.questionCount', { count: questionCount }),
    ...(coverage?.percent ? [t('exercises.coverage', { percent: coverage.percent })] : []),
  ];
  const openExercise = (): void =>
    isLocked ? navigation.navigate('Store') : navigation.navigate('Exercise', { exerciseId: id });

  return (
    <Card style={styles.card}>
      <Gradient tone={kind} style={styles.edge} />
      <Touchable onPress={openExercise} style={styles.body}>
        <Column gap="sm" isFlexible>
          <AppText variant="subheading">{title}</AppText>
          <ExerciseTags exercise={exercise}>
            {exercise.premium && (
              <Tag icon="diamond" label={t('common.member')} color={colors.warning} />
            )}
          </ExerciseTags>
          <Row gap="sm" isWrapping>
            <AppText variant="caption" color={colors.textSecondary} style={styles.details}>
              {joinDetails(details)}
            </AppText>
            {bestScore !== undefined && <BestScore score={bestScore} />}
          </Row>
        </Column>
        {isLocked && (
          <Column isCentered style={styles.lock}>
            <Icon name="lock-closed" color={colors.warning} />
          </Column>
        )}
      </Touchable>
      {!isLocked && kind === 'listening' && <DownloadButton exercise={exercise} isPlain />}
    </Card>
  );
});

function BestScore({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="trophy" size={14} color={colors.success} />
      <AppText variant="caption" face="semibold" color={colors.success}>
        {t('exercises.bestScore', { score })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
    overflow: 'hidden',
  },
  edge: { alignSelf: 'stretch', width: spacing.xs },
  body: { flex: 1, flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.md },
  details: { flexShrink: 1 },
  lock: { width: sizes.touchTarget },
});
