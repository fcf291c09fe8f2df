import { z } from 'zod';

import type { Exercise, Question } from '@/domain/content/exercise';
import { type Choices, gradeChoices, type Grading } from '@/domain/exercise';

import type { Account } from '../account';
import type { SqlReader } from '../database/database';
import {
  deleteLocalValue,
  getLocalValue,
  type LocalValue,
  setLocalValue,
} from '../database/local-values';
import { replaceMistakes } from './mistake-service';
import { getBestScore } from './score-service';

/** An `attempt` answers every question and is scored. A `retry` answers only the mistakes. */
export type AnswerMode = 'attempt' | 'retry';

export interface AnswerTarget {
  exercise: Exercise;
  mode: AnswerMode;
}

const answerDraftSchema = z.object({
  choices: z.record(z.string(), z.int()),
  durationSec: z.int(),
});
/** The choices and time so far, kept on this phone until they are submitted. */
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

export interface Submission {
  /** Submitting the same id twice saves one attempt. */
  attemptId: string;
  questions: Question[];
  choices: Choices;
  /** The time since the draft was last saved. */
  elapsedSec: number;
}

export interface SubmissionResult extends Grading {
  /** True when the score is higher than that of every earlier attempt, and there is one. */
  isNewBest: boolean;
}

function getDraftValue({ exercise, mode }: AnswerTarget): LocalValue<AnswerDraft> {
  return { key: `answerDraft/${mode}/${exercise.id}`, schema: answerDraftSchema };
}

export async function getAnswerDraft(
  reader: SqlReader,
  target: AnswerTarget,
): Promise<AnswerDraft> {
  return (await getLocalValue(reader, getDraftValue(target))) ?? { choices: {}, durationSec: 0 };
}

/** Adds `addition` to the stored draft. */
export function extendAnswerDraft(
  { database }: Account,
  target: AnswerTarget,
  addition: AnswerDraft,
): Promise<void> {
  return database.write('user', async (transaction) => {
    const { choices, durationSec } = await getAnswerDraft(transaction, target);
    await setLocalValue(transaction, getDraftValue(target), {
      choices: { ...choices, ...addition.choices },
      durationSec: durationSec + addition.durationSec,
    });
  });
}

/** Saves the attempt, updates the mistake book and clears the draft, in one transaction. */
export async function submitAnswers(
  account: Account,
  target: AnswerTarget,
  { attemptId, questions, choices, elapsedSec }: Submission,
): Promise<SubmissionResult> {
  const { exercise, mode } = target;
  const grading = gradeChoices(questions, choices);
  const previousBest = await getBestScore(account.database, exercise.id);
  const createdAt = account.clock.now();

  await account.editRecords(async (editor) => {
    if (mode === 'attempt') {
      const draft = await getAnswerDraft(editor.transaction, target);
      await editor.put('attempts', attemptId, {
        exerciseId: exercise.id,
        kind: exercise.kind,
        answers: grading.answers,
        score: grading.score,
        durationSec: draft.durationSec + elapsedSec,
        createdAt,
      });
    }
    await replaceMistakes(editor, exercise, grading.wrongIds, createdAt);
    await deleteLocalValue(editor.transaction, getDraftValue(target));
  });

  const isNewBest = mode === 'attempt' && previousBest !== null && grading.score > previousBest;
  return { ...grading, isNewBest };
}
