import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SectionHeading } from '@/components/headers';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { colors } from '@/constants/theme';
import { usePracticeWords, useWordStarring } from '@/hooks/booking/use-practice';
import type { WordCard } from '@/services/words/word-cards';

/** The words that the tutor listed, with their meanings. */
export function PracticeWords({ headwords }: { headwords: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('booking.feedback.practiceWords')} />
      <QueryView query={usePracticeWords(headwords)} skeletonHeights={[140]}>
        {({ cards, unmatchedHeadwords }) => (
          <Card>
            {cards.map(({ word, star }) => (
              <Row key={word.id}>
                <Column gap="xs" isFlexible>
                  <AppText variant="subheading">{word.headword}</AppText>
                  <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
                    {`${word.pos} ${word.meaningZh}`}
                  </AppText>
                </Column>
                {star && <Icon name="star" color={colors.warning} />}
              </Row>
            ))}
            {unmatchedHeadwords.length > 0 && (
              <AppText variant="caption" color={colors.textSecondary}>
                {t('booking.feedback.notInDictionary', { words: unmatchedHeadwords.join(', ') })}
              </AppText>
            )}
            {cards.length > 0 && <PracticeAction cards={cards} />}
          </Card>
        )}
      </QueryView>
    </>
  );
}

/** Stars only the unstarred words, so that an existing star keeps its sentence. */
function PracticeAction({ cards }: { cards: WordCard[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const starring = useWordStarring();
  const unstarredIds = cards.filter(({ star }) => !star).map(({ word }) => word.id);

  if (unstarredIds.length > 0) {
    return (
      <Button
        label={t('booking.feedback.addWords', { count: unstarredIds.length })}
        icon="star"
        tone="words"
        isCompact
        isBusy={starring.isPending}
        onPress={() => starring.mutate(unstarredIds)}
      />
    );
  }
  return (
    <>
      <AppText role="alert" aria-live="polite" variant="caption" color={colors.success}>
        {t('booking.feedback.wordsAdded')}
      </AppText>
      <Button
        label={t('booking.feedback.reviewWords')}
        variant="secondary"
        isCompact
        onPress={() =>
          navigation.navigate('WordStudy', { wordIds: cards.map(({ word }) => word.id) })
        }
      />
    </>
  );
}
