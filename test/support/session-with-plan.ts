import { writeUserRecords } from '@/dev/seed/user-records';
import { createStudyPlan, STUDY_PLAN_ID } from '@/domain/study-plan';

import { adminFirestore } from './admin';
import { createBookedSession, type SessionOptions } from './tutoring';

/** Books a session that starts now, for a learner whose app opens on Home. */
export async function createSessionWithPlan(options: SessionOptions = {}) {
  const session = await createBookedSession({ startsInMs: 0, ...options });
  await writeUserRecords(adminFirestore, session.learner.uid, {
    studyPlans: { [STUDY_PLAN_ID]: createStudyPlan('primary', 5) },
  });
  return session;
}
