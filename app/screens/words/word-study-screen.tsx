import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ProgressHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { ErrorState, Skeleton } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { useStudyRound } from '@/hooks/words/use-study-round';
import type { RoundState, StudyRound } from '@/services/words/study-round';

import { GradeButtons } from './grade-buttons';
import { DailyRoundEnd, PracticeRoundEnd } from './round-end';
import { StudyCard } from './study-card';

interface RoundProps {
  state: RoundState;
  round: StudyRound;
}

/** Studies the daily queue, or `wordIds` when they are given. */
export function WordStudyScreen({
  route,
}: StaticScreenProps<{ wordIds: string[] } | undefined>): ReactElement {
  const wordIds = route.params?.wordIds;
  const [state, round] = useStudyRound(wordIds);
  const recordActivity = useStudyTimer();

  return (
    <Screen
      scrollKey={state.cards[0]?.word.id}
      onTouchStart={recordActivity}
      header={<RoundHeader state={state} round={round} />}
      footer={<RoundActions state={state} round={round} />}
    >
      <RoundBody state={state} round={round} isDaily={!wordIds} />
    </Screen>
  );
}

function RoundHeader({ state, round }: RoundProps): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, totalCount, isAnswered } = state;
  const [card] = state.cards;
  const kind = t('words.title');
  const position = isAnswered ? answeredCount : answeredCount + 1;

  return (
    <ProgressHeader
      tone="words"
      title={card ? t('words.roundProgress', { kind, position, total: totalCount }) : kind}
      value={answeredCount}
      max={totalCount}
      action={
        <IconButton
          icon="arrow-undo"
          label={t('words.undoAnswer')}
          isDisabled={state.lastAnsweredCard === null}
          onPress={round.undoLastAnswer}
        />
      }
    />
  );
}

function RoundBody({ state, round, isDaily }: RoundProps & { isDaily: boolean }): ReactElement {
  const [card] = state.cards;
  if (state.error) return <ErrorState error={state.error} onRetry={() => void round.loadCards()} />;
  if (card) {
    return (
      <StudyCard
        card={card}
        isCovered={card.progress !== null && !state.isRevealed}
        onReveal={round.revealCard}
        onToggleStar={round.toggleStar}
        onMarkKnown={card.isKnown || state.isAnswered ? undefined : round.markCardKnown}
      />
    );
  }
  if (state.endedOn === null) return <Skeleton heights={[420]} />;
  return isDaily ? (
    <DailyRoundEnd round={round} />
  ) : (
    <PracticeRoundEnd wordCount={state.answeredCount} />
  );
}

function RoundActions({ state, round }: RoundProps): ReactElement | null {
  const { t } = useTranslation();
  const [card] = state.cards;
  if (!card || state.error) return null;
  if (state.isAnswered) return <Button label={t('words.nextCard')} onPress={round.continueRound} />;
  return <GradeButtons progress={card.progress} onGrade={round.answerCard} />;
}
