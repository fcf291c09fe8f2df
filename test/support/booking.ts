import { randomUUID } from 'node:crypto';

import type { TutorProfile } from '@/domain/tutor';

import { adminFirestore } from './admin';
import { launchAs, type RunningApp } from './app';
import type { LearnerOptions } from './learners';
import { addStudyPlan } from './session-with-plan';
import { withTutorsListedFirst } from './tutor-hub';
import { createSlot, createTutor } from './tutoring';
import type { TestUser } from './users';

/** Creates a tutor with a unique name and one open slot, by default in 3 hours. */
export async function createFreeTutor(changes: Partial<TutorProfile> = {}, startsInMs?: number) {
  const name = `Emma ${randomUUID().slice(0, 8)}`;
  const tutor = await createTutor({ ...changes, name });
  return { ...tutor, name, ...(await createSlot(tutor, { startsInMs })) };
}

export type FreeTutor = Awaited<ReturnType<typeof createFreeTutor>>;

/** Opens the hub, and waits for the card of `tutor`. */
export function openHub(app: RunningApp, tutor: FreeTutor) {
  return withTutorsListedFirst([tutor], async () => {
    await app.pressTab('Tutors');
    await app.findByText(tutor.name);
  });
}

/** Opens the confirmation of the slot on the card of `tutor`. */
export async function openConfirmation(app: RunningApp, tutor: FreeTutor) {
  await openHub(app, tutor);
  await app.pressButton(new RegExp(`^Book ${tutor.name}`));
}

/** Gives the learner of a session from `./tutoring` a study plan, and starts the app on Home. */
export async function launchAsSessionLearner(
  { learner }: { learner: TestUser },
  records: LearnerOptions['records'] = {},
) {
  await addStudyPlan(learner, records);
  return launchAs(learner);
}

export async function openMySessions(app: RunningApp) {
  await app.pressTab('Tutors');
  await app.pressTab('My sessions');
}

/** Opens the detail of the learner's only session, whose tutor has the default name. */
export async function openOnlySession(app: RunningApp) {
  await openMySessions(app);
  await app.findByRole('heading', { name: /^(Upcoming|Past)$/ });
  await app.pressButton(/ · Emma/);
}

export async function listSessions(learner: { uid: string }) {
  const sessions = adminFirestore.collection('sessions').where('learnerId', '==', learner.uid);
  return (await sessions.get()).docs.map((snapshot) => snapshot.data());
}
