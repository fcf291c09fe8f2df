import { z } from 'zod';

export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => MIN_RATING + index);
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_PRACTICE_WORD_COUNT = 10;
export const MAX_HEADWORD_LENGTH = 40;

export const RATED_SKILLS = ['fluency', 'pronunciation', 'vocabulary'] as const;
export type RatedSkill = (typeof RATED_SKILLS)[number];

const ratingSchema = z.int().min(MIN_RATING).max(MAX_RATING);

export const headwordSchema = z.string().trim().min(1).max(MAX_HEADWORD_LENGTH);

/** What the tutor fills in. `firestore.rules` repeats this check. */
export const feedbackFormSchema = z.object({
  fluency: ratingSchema,
  pronunciation: ratingSchema,
  vocabulary: ratingSchema,
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
  /** English words or phrases, which the learner's app looks up in its dictionary. */
  practiceWords: z.array(headwordSchema).max(MAX_PRACTICE_WORD_COUNT),
});
export type FeedbackForm = z.infer<typeof feedbackFormSchema>;

/** `feedback/{sessionId}`. The tutor writes every field but `id`, which is the session's id. */
export const feedbackSchema = feedbackFormSchema.extend({
  id: z.string(),
  learnerId: z.string(),
  /** Null once the tutor's account is deleted. */
  tutorId: z.string().nullable(),
  createdAt: z.number(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
