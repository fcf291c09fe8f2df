import type { UseQueryResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import type { DrillKind, DrillQuestion, DrillSource } from '@/domain/drill';
import { compareSpelling } from '@/domain/spelling';
import { createDrillQuestions, listDrillCards } from '@/services/words/drill-service';
import type { WordCard } from '@/services/words/word-cards';

import { useContentQuery, useLocalQuery } from '../use-local-query';
import { useTapGuard } from '../use-tap-guard';

export function useDrillCards(source: DrillSource): UseQueryResult<WordCard[]> {
  return useLocalQuery(['drillCards', source], (account) => listDrillCards(account, source), {
    keepsPreviousData: true,
  });
}

/** Each `drillId` gets its own order and distractors. */
export function useDrillQuestions(
  drillId: string,
  kind: DrillKind,
  wordIds: string[],
): UseQueryResult<DrillQuestion[]> {
  return useContentQuery(['drillQuestions', drillId], ({ database }) =>
    createDrillQuestions(database, kind, wordIds),
  );
}

export interface DrillAnswer {
  /** The id of the chosen option, or the typed spelling. Empty when the question was skipped. */
  response: string;
  isCorrect: boolean;
}

export interface Drill {
  kind: DrillKind;
  questionIndex: number;
  questionCount: number;
  answeredCount: number;
  /** Undefined once the drill has ended. */
  question: DrillQuestion | undefined;
  /** Undefined until `question` is answered. */
  answer: DrillAnswer | undefined;
  missedWordIds: string[];
  submitResponse(response: string): void;
  showNextQuestion(): void;
  /** Returns false for the second tap of a double tap. */
  acceptTap(): boolean;
}

/** Keeps `initialQuestions`, so that a content update cannot reorder a running drill. */
export function useDrill(kind: DrillKind, initialQuestions: DrillQuestion[]): Drill {
  const [questions] = useState(initialQuestions);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<DrillAnswer[]>([]);
  // The footer's buttons replace each other, so a double tap would skip a correction or the result.
  const acceptTap = useTapGuard();
  const question = questions[questionIndex];
  const answer = answers[questionIndex];

  return {
    kind,
    questionIndex,
    questionCount: questions.length,
    answeredCount: answers.length,
    question,
    answer,
    missedWordIds: questions.flatMap(({ word }, index) =>
      answers[index]?.isCorrect === false ? [word.id] : [],
    ),
    acceptTap,
    submitResponse(response) {
      if (!question || answer || !acceptTap()) return;
      const isCorrect =
        kind === 'spelling'
          ? compareSpelling(response, question.word.headword).isCorrect
          : response === question.word.id;
      setAnswers([...answers, { response, isCorrect }]);
      void notificationAsync(NotificationFeedbackType[isCorrect ? 'Success' : 'Error']);
    },
    showNextQuestion() {
      if (answer && acceptTap()) setQuestionIndex(questionIndex + 1);
    },
  };
}
