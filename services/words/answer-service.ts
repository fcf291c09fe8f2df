import { type Grade, scheduleAnswer } from '@/domain/review';

import type { Account } from '../account';
import { getToday } from '../clock';
import type { WordCard } from './word-cards';

/** Grades the stored progress rather than the card's copy, which a sync may have outdated. */
export function answerWord(account: Account, wordId: string, grade: Grade): Promise<void> {
  const now = account.clock.now();
  const today = getToday(account.clock);
  return account.editRecords(async (editor) => {
    const progress = await editor.get('wordProgress', wordId);
    const schedule = scheduleAnswer(progress, grade, now);
    if (!schedule) return;
    await editor.put('wordProgress', wordId, {
      ...schedule,
      firstAnsweredOn: progress?.firstAnsweredOn ?? today,
      lastReviewedOn: progress ? today : null,
    });
  });
}

/** Restores the progress that `card` had when it was shown. */
export function undoAnswer(account: Account, { word, progress }: WordCard): Promise<void> {
  return account.editRecords((editor) =>
    progress
      ? editor.put('wordProgress', word.id, progress)
      : editor.remove('wordProgress', [word.id]),
  );
}
