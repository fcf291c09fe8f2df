import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Gradient } from '@/components/gradient';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Exercise } from '@/domain/content/exercise';
import { formatAudioTime } from '@/domain/exercise-audio';
import { calculateCoverage } from '@/domain/exercise-coverage';

import { DownloadButton } from './download-button';
import { ExerciseTags } from './exercise-labels';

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
  const coverage = familiarHeadwords && calculateCoverage(vocabulary, familiarHeadwords);
  const details = [
    durationSec === null
      ? t('exercises.wordCount', { count: wordCount })
      : formatAudioTime(durationSec),
    t('exercises.questionCount', { count: questionCount }),
    ...(coverage ? [t('exercises.coverage', { percent: coverage.percent })] : []),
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
            {bestScore !== undefined && (
              <Tag
                icon="trophy"
                label={t('exercises.bestScore', { score: bestScore })}
                color={colors.success}
              />
            )}
          </ExerciseTags>
          <AppText variant="caption" color={colors.textSecondary}>
            {details.join(' · ')}
          </AppText>
        </Column>
        {(isLocked || kind === 'reading') && (
          <Column isCentered style={styles.mark}>
            <Icon
              name={isLocked ? 'lock-closed' : 'chevron-forward'}
              color={isLocked ? colors.warning : colors.textSecondary}
            />
          </Column>
        )}
      </Touchable>
      {!isLocked && kind === 'listening' && <DownloadButton exercise={exercise} isPlain />}
    </Card>
  );
});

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
  mark: { width: sizes.touchTarget },
});
