import { type UserRecords, writeUserRecords } from '@/dev/seed/user-records';
import { createStudyPlan, STUDY_PLAN_ID, type StudyPlan } from '@/domain/study-plan';
import type { WordProgress } from '@/domain/user-collections';

import { adminFirestore } from './admin';
import { createUser, type TestUser, type UserOptions } from './users';

export { createWordId } from '@/scripts/content/ids';

export interface LearnerOptions extends UserOptions {
  plan?: Partial<StudyPlan>;
  /** Documents already on the server, by collection and id. */
  records?: UserRecords;
}

/** The first words of the bundled primary book, in study order. */
export const FIRST_HEADWORDS = [
  'schoolbag',
  'book',
  'pencil',
  'pen',
  'ruler',
  'desk',
  'chair',
  'blackboard',
  'classroom',
  'bag',
];

/** Creates a user who studies 5 new words a day from the primary book. */
export async function createLearner(options: LearnerOptions = {}): Promise<TestUser> {
  const user = await createUser(options);
  const plan = { ...createStudyPlan('primary', 5), ...options.plan };
  await writeUserRecords(adminFirestore, user.uid, {
    studyPlans: { [STUDY_PLAN_ID]: plan },
    ...options.records,
  });
  return user;
}

/** Returns the progress of a word that was learned long ago and is due now. */
export function createProgress(fields: Partial<WordProgress> = {}): WordProgress {
  return {
    stage: 1,
    lapses: 0,
    status: 'learning',
    nextReviewAt: Date.now() - 60_000,
    firstAnsweredOn: '2026-01-01',
    lastReviewedOn: null,
    ...fields,
  };
}
