import { z } from 'zod';

import type { FeedbackForm } from './feedback';

/** An unsent form. Its values may be missing or over their limits. */
export const feedbackDraftSchema = z.object({
  fluency: z.number().nullable(),
  pronunciation: z.number().nullable(),
  vocabulary: z.number().nullable(),
  comment: z.string(),
  practiceWords: z.array(z.string()),
  /** Text in the word field that is not yet in `practiceWords`. */
  wordInput: z.string(),
});
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

/** Starts from `sentFeedback` when the tutor edits it. */
export function createFeedbackDraft(sentFeedback: FeedbackForm | null): FeedbackDraft {
  return {
    fluency: sentFeedback?.fluency ?? null,
    pronunciation: sentFeedback?.pronunciation ?? null,
    vocabulary: sentFeedback?.vocabulary ?? null,
    comment: sentFeedback?.comment ?? '',
    practiceWords: sentFeedback?.practiceWords ?? [],
    wordInput: '',
  };
}

/** Splits at ASCII or Chinese list punctuation. A space does not split, so a phrase stays whole. */
export function splitWordInput(wordInput: string): string[] {
  return wordInput
    .normalize('NFKC')
    .split(/[,;、。\n]/)
    .map((term) => term.replace(/\s+/g, ' ').trim())
    .filter((term) => term !== '');
}
