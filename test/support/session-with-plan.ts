import { type UserRecords, writeUserRecords } from '@/dev/seed/user-records';
import { createStudyPlan, STUDY_PLAN_ID } from '@/domain/study-plan';

import { adminFirestore } from './admin';
import { createBookedSession, type SessionOptions } from './tutoring';

/** Lets the app of `learner` open on Home, with `records` already on the server. */
export function addStudyPlan(learner: { uid: string }, records: UserRecords = {}) {
  return writeUserRecords(adminFirestore, learner.uid, {
    studyPlans: { [STUDY_PLAN_ID]: createStudyPlan('primary', 5) },
    ...records,
  });
}

/** Books a session that starts now, for a learner whose app opens on Home. */
export async function createSessionWithPlan(options: SessionOptions = {}) {
  const session = await createBookedSession({ startsInMs: 0, ...options });
  await addStudyPlan(session.learner);
  return session;
}
