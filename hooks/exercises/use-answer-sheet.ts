import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/dependencies-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { Question } from '@/domain/content/exercise';
import { type Choices, countUnanswered } from '@/domain/exercise';
import {
  type AnswerDraft,
  type AnswerTarget,
  extendAnswerDraft,
  getAnswerDraft,
  type Submission,
  type SubmissionResult,
  submitAnswers,
} from '@/services/exercises/attempt-service';

import { useAction } from '../use-action';
import { useLocalQuery } from '../use-local-query';

/** The most that the time between two choices adds to `Attempt.durationSec`. */
const MAX_STEP_SEC = 600;

export interface AnswerSheet extends AnswerTarget {
  questions: Question[];
  choices: Choices;
  /** Undefined until the answers have been saved. */
  result: SubmissionResult | undefined;
  isSubmitting: boolean;
  chooseOption(questionId: string, optionIndex: number): void;
  /** Asks first when a question is unanswered. */
  submit(): Promise<void>;
  restart(): void;
}

/** Returns a function that gives the seconds since its previous call, or since mounting. */
function useStepTimer(): () => number {
  const { clock } = useDependencies();
  const stepStartRef = useRef(clock.now());
  return () => {
    const elapsedSec = Math.round((clock.now() - stepStartRef.current) / 1000);
    stepStartRef.current = clock.now();
    return Math.min(Math.max(elapsedSec, 0), MAX_STEP_SEC);
  };
}

export function useAnswerSheet(target: AnswerTarget, questions: Question[]): AnswerSheet {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const { createUuid } = useDependencies();
  const takeElapsedSec = useStepTimer();
  const [attemptId, setAttemptId] = useState(createUuid);
  /** Shows a choice before the database has it. */
  const [newChoices, setNewChoices] = useState<Choices>({});
  const { data: draft } = useLocalQuery(
    ['answerDraft', target.mode, target.exercise.id],
    ({ database }) => getAnswerDraft(database, target),
  );
  const draftUpdate = useAction((account, addition: AnswerDraft) =>
    extendAnswerDraft(account, target, addition),
  );
  const submission = useAction((account, input: Submission) =>
    submitAnswers(account, target, input),
  );

  // Submitting clears the draft and the corrected mistakes, which must stay on the screen.
  const isSubmitted = submission.isPending || submission.isSuccess;
  const choices = { ...draft?.choices, ...newChoices };
  const shownAnswers = isSubmitted ? submission.variables : { questions, choices };

  return {
    ...target,
    questions: shownAnswers.questions,
    choices: shownAnswers.choices,
    result: submission.data,
    isSubmitting: submission.isPending,
    chooseOption(questionId, optionIndex) {
      if (isSubmitted) return;
      void selectionAsync();
      const choice = { [questionId]: optionIndex };
      setNewChoices((previous) => ({ ...previous, ...choice }));
      draftUpdate.mutate({ choices: choice, durationSec: takeElapsedSec() });
    },
    async submit() {
      const count = countUnanswered(questions, choices);
      const isConfirmed =
        count === 0 ||
        (await showDialog({
          title: t('exercises.unansweredTitle', { count }),
          message: t('exercises.unansweredHint'),
          confirmLabel: t('exercises.submitAnyway'),
          cancelLabel: t('exercises.keepAnswering'),
        }));
      if (!isConfirmed) return;
      submission.mutate({ attemptId, questions, choices, elapsedSec: takeElapsedSec() });
    },
    restart() {
      takeElapsedSec();
      setNewChoices({});
      setAttemptId(createUuid());
      submission.reset();
    },
  };
}
