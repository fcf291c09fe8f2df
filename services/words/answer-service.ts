import { type Grade, scheduleAnswer } from '@/domain/review';
import type { WordProgress } from '@/domain/user-collections';

import type { Account } from '../account';
import { getToday } from '../clock';

/**
 * Grades the stored progress rather than a card's copy, which a sync may have outdated.
 * Returns the progress before the answer, for `undoAnswer`.
 */
export async function answerWord(
  account: Account,
  wordId: string,
  grade: Grade,
): Promise<WordProgress | null> {
  const now = account.clock.now();
  const today = getToday(account.clock);
  let previous: WordProgress | null = null;
  await account.editRecords(async (editor) => {
    previous = await editor.get('wordProgress', wordId);
    const schedule = scheduleAnswer(previous, grade, now);
    if (!schedule) return;
    await editor.put('wordProgress', wordId, {
      ...schedule,
      firstAnsweredOn: previous?.firstAnsweredOn ?? today,
      lastReviewedOn: previous ? today : null,
    });
  });
  return previous;
}

export function undoAnswer(
  account: Account,
  wordId: string,
  previous: WordProgress | null,
): Promise<void> {
  return account.editRecords((editor) =>
    previous
      ? editor.put('wordProgress', wordId, previous)
      : editor.remove('wordProgress', [wordId]),
  );
}
