import { type StaticScreenProps, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { BackHeader, ProgressHeader } from '@/components/headers';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import type { DrillKind, DrillQuestion } from '@/domain/drill';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { type Drill, useDrill, useDrillQuestions } from '@/hooks/words/use-drill';

import { DrillFeedback } from './drill-feedback';
import { DrillOptions } from './drill-options';
import { AudioPrompt, HeadwordPrompt } from './drill-prompts';
import { DrillResult } from './drill-result';
import { SpellingCorrection, SpellingForm } from './drill-spelling';

type DrillScreenProps = StaticScreenProps<{ kind: DrillKind; wordIds: string[] }>;

export function DrillScreen({ route }: DrillScreenProps): ReactElement {
  const { t } = useTranslation();
  const { kind, wordIds } = route.params;
  const query = useDrillQuestions(useRoute().key, kind, wordIds);
  if (query.data) return <DrillRound kind={kind} questions={query.data} />;
  return (
    <Screen header={<BackHeader title={t(`vocabulary.drills.kinds.${kind}`)} />}>
      <QueryView query={query} skeletonHeights={[180, 56, 56, 56, 56]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

interface DrillRoundProps {
  kind: DrillKind;
  questions: DrillQuestion[];
}

function DrillRound({ kind, questions }: DrillRoundProps): ReactElement {
  const drill = useDrill(kind, questions);
  if (drill.question) return <QuestionScreen drill={drill} question={drill.question} />;
  return <DrillResult drill={drill} wordIds={questions.map(({ word }) => word.id)} />;
}

interface QuestionScreenProps {
  drill: Drill;
  question: DrillQuestion;
}

function QuestionScreen({ drill, question }: QuestionScreenProps): ReactElement {
  const { t } = useTranslation();
  const recordActivity = useStudyTimer();
  const { kind, answer, questionIndex, questionCount } = drill;
  const { word } = question;

  return (
    <Screen
      scrollKey={word.id}
      onTouchStart={recordActivity}
      header={
        <ProgressHeader
          tone="words"
          title={t('words.roundProgress', {
            kind: t(`vocabulary.drills.kinds.${kind}`),
            position: questionIndex + 1,
            total: questionCount,
          })}
          value={drill.answeredCount}
          max={questionCount}
        />
      }
      footer={<QuestionActions drill={drill} question={question} />}
    >
      {kind === 'meaning' ? (
        <HeadwordPrompt word={word} />
      ) : (
        <AudioPrompt word={word} showsMeaning={kind === 'spelling' || answer !== undefined} />
      )}
      {kind !== 'spelling' && <DrillOptions drill={drill} question={question} />}
      {kind === 'spelling' && answer && (
        <SpellingCorrection answer={answer.response} headword={word.headword} />
      )}
    </Screen>
  );
}

function QuestionActions({ drill, question }: QuestionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { kind, answer, submitResponse } = drill;
  if (answer)
    return <DrillFeedback drill={drill} word={question.word} isCorrect={answer.isCorrect} />;
  if (kind === 'spelling') return <SpellingForm onSubmit={submitResponse} />;
  return (
    <Button
      variant="secondary"
      label={t('vocabulary.drills.skip')}
      onPress={() => submitResponse('')}
    />
  );
}
