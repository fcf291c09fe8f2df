import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const learnerStageSchema = z.enum(['primary', 'junior_secondary', 'adult']);
export type LearnerStage = z.infer<typeof learnerStageSchema>;

export const goalSchema = z.enum(['exam', 'daily', 'workplace']);
export type Goal = z.infer<typeof goalSchema>;

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

/** `users/{uid}`. Until onboarding, `displayName` is empty and `stage` and `goal` are null. */
export const profileSchema = z.object({
  role: z.enum(['learner', 'tutor']),
  displayName: z.string(),
  stage: learnerStageSchema.nullable(),
  goal: goalSchema.nullable(),
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that the owner may write. */
export type ProfileChanges = Partial<Pick<Profile, 'displayName' | 'stage' | 'goal'>>;
