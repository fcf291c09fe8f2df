import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { colors } from '@/constants/theme';
import { useStudyPlan } from '@/contexts/account-context';
import type { Exercise } from '@/domain/content/exercise';
import { calculateCoverage, selectPreviewHeadwords } from '@/domain/exercise-coverage';
import { getDailyQuota } from '@/domain/study-plan';
import { useCardsByHeadword, useFamiliarHeadwords } from '@/hooks/exercises/use-exercise-queries';
import { useToday } from '@/hooks/use-today';

import { ExerciseTags } from './exercise-labels';

const MAX_PREVIEW_WORD_COUNT = 20;

/** The exercise's tags and vocabulary coverage, with an offer to study its unfamiliar words. */
export function ExerciseOverview({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const dailyQuota = getDailyQuota(useStudyPlan(), useToday());
  const { data: familiarHeadwords } = useFamiliarHeadwords();
  const coverage = familiarHeadwords && calculateCoverage(exercise.vocabulary, familiarHeadwords);
  const headwords = selectPreviewHeadwords(
    coverage?.unfamiliarHeadwords ?? [],
    Math.min(dailyQuota, MAX_PREVIEW_WORD_COUNT),
  );

  return (
    <Column gap="xs">
      <ExerciseTags exercise={exercise} />
      {exercise.source !== null && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('exercises.source', { source: exercise.source })}
        </AppText>
      )}
      <ChipRow>
        {headwords.length > 0 && (
          <Chip
            icon="albums"
            label={t('exercises.previewWords', { count: headwords.length })}
            onPress={() => setIsPreviewOpen(true)}
          />
        )}
        {!!coverage?.percent && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('exercises.coverage', { percent: coverage.percent })}
          </AppText>
        )}
      </ChipRow>
      {isPreviewOpen && (
        <PreviewSheet headwords={headwords} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Column>
  );
}

function PreviewSheet({
  headwords,
  onClose,
}: {
  headwords: string[];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCardsByHeadword(headwords);
  const wordIds = query.data?.map(({ word }) => word.id) ?? [];
  const studyWords = (): void => {
    onClose();
    navigation.navigate('WordStudy', { wordIds });
  };

  return (
    <Sheet
      title={t('exercises.previewTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('exercises.studyWords')}
          isDisabled={wordIds.length === 0}
          onPress={studyWords}
        />
      }
    >
      <AppText color={colors.textSecondary}>{t('exercises.previewHint')}</AppText>
      <QueryView query={query}>
        {(cards) => (
          <Card>
            {cards.map(({ word }) => (
              <Row key={word.id} accessible>
                <AppText variant="label" style={styles.headword}>
                  {word.headword}
                </AppText>
                <Column isFlexible>
                  <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
                    {word.pos} {word.meaningZh}
                  </AppText>
                </Column>
              </Row>
            ))}
          </Card>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ headword: { minWidth: '34%' } });
