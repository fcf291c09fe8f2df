import { hoursToMilliseconds } from 'date-fns';
import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore, readDocument, serverDependencies } from './admin';
import { createSignedInUser, type SignedInUser } from './users';

import {
  bookSlotContract,
  endSessionContract,
  joinSessionContract,
} from '@/domain/callables/tutoring';
import type { Topic } from '@/domain/content/speaking';
import type { FeedbackForm } from '@/domain/feedback';
import { type LearnerSummary, sessionSchema } from '@/domain/session';
import { type TutorProfile, tutorSchema, tutorSlotSchema } from '@/domain/tutor';
import { createOpenSlot } from '@/functions/src/tutoring/slots';
import { refreshNextSlots, saveTutorProfile } from '@/functions/src/tutoring/tutors';

const DEFAULT_START_MS = hoursToMilliseconds(3);

export const TUTOR_PROFILE: TutorProfile = {
  name: 'Emma',
  accent: 'uk',
  topics: ['daily', 'travel', 'workplace'],
  bio: 'I teach conversational English.',
  timeZone: 'Europe/London',
  weeklySlots: [],
  daysOff: [],
};

export const FEEDBACK_FORM: FeedbackForm = {
  fluency: 4,
  pronunciation: 3,
  vocabulary: 5,
  comment: 'Clear and confident.',
  practiceWords: ['weather'],
};

/** Creates a tutor with a saved card. By default it has no slot, so the hub does not list it. */
export async function createTutor(changes: Partial<TutorProfile> = {}): Promise<SignedInUser> {
  const profile = { ...TUTOR_PROFILE, ...changes };
  const tutor = await createSignedInUser({
    role: 'tutor',
    profile: { displayName: profile.name, stage: null, goal: null },
  });
  await saveTutorProfile(serverDependencies, profile, tutor.uid);
  return tutor;
}

/** Adds an open slot outside the weekly availability, and puts it on the tutor's card. */
export async function createSlot(tutor: { uid: string }, { startsInMs = DEFAULT_START_MS } = {}) {
  const startAt = Date.now() + startsInMs;
  const slotId = await adminFirestore.runTransaction(async (transaction) =>
    createOpenSlot(adminFirestore, transaction, { tutorId: tutor.uid, startAt }),
  );
  await refreshNextSlots(adminFirestore, tutor.uid, Date.now());
  return { slotId, startAt };
}

export async function getSession(id: string) {
  return sessionSchema.parse({ id, ...(await readDocument(`sessions/${id}`)) });
}

export async function getSlot(id: string) {
  return tutorSlotSchema.parse({ id, ...(await readDocument(`tutorSlots/${id}`)) });
}

export async function getTutor(id: string) {
  return tutorSchema.parse({ id, ...(await readDocument(`tutors/${id}`)) });
}

/** Moves a session and its slot. A negative `startsInMs` backdates them. Returns `startAt`. */
export async function moveSession(sessionId: string, startsInMs: number) {
  const { slotId } = await getSession(sessionId);
  const startAt = Date.now() + startsInMs;
  await adminFirestore.doc(`tutorSlots/${slotId}`).update({ startAt });
  await adminFirestore.doc(`sessions/${sessionId}`).update({ startAt });
  return startAt;
}

export interface SessionOptions {
  startsInMs?: number;
  /** Must be able to pay. The default learner spends their only credit. */
  learner?: SignedInUser;
  tutor?: SignedInUser;
  topic?: Topic;
  learnerSummary?: LearnerSummary;
}

/** Books through `bookSlot`. The session starts in 3 hours, or in `startsInMs` of either sign. */
export async function createBookedSession(options: SessionOptions = {}) {
  const { startsInMs = DEFAULT_START_MS, topic = 'daily', learnerSummary } = options;
  const [learner, tutor] = await Promise.all([
    options.learner ?? createSignedInUser({ wallet: { credits: 1 } }),
    options.tutor ?? createTutor(),
  ]);
  // bookSlot refuses a slot that has started, so an early session is booked later and then moved.
  const isEarly = startsInMs < hoursToMilliseconds(1);
  const slot = await createSlot(tutor, {
    startsInMs: isEarly ? hoursToMilliseconds(24 * 13) : startsInMs,
  });
  const { slotId } = slot;
  const { sessionId } = await learner.call(bookSlotContract, { slotId, topic, learnerSummary });
  const startAt = isEarly ? await moveSession(sessionId, startsInMs) : slot.startAt;
  return { learner, tutor, sessionId, slotId, startAt };
}

/** A session that starts now, which both parties have joined. */
export async function createLiveSession(options: Omit<SessionOptions, 'startsInMs'> = {}) {
  const session = await createBookedSession({ ...options, startsInMs: 0 });
  const { sessionId } = session;
  await session.tutor.call(joinSessionContract, { sessionId });
  await session.learner.call(joinSessionContract, { sessionId });
  return session;
}

export async function createCompletedSession(options: Omit<SessionOptions, 'startsInMs'> = {}) {
  const session = await createLiveSession(options);
  await session.tutor.call(endSessionContract, { sessionId: session.sessionId });
  return session;
}

export async function createMessage(sessionId: string, sender: { uid: string }, body: string) {
  await adminFirestore
    .collection(`sessions/${sessionId}/messages`)
    .add({ senderId: sender.uid, body, sentAt: FieldValue.serverTimestamp() });
}

export async function createFeedback(sessionId: string, changes: Partial<FeedbackForm> = {}) {
  const { learnerId, tutorId } = await getSession(sessionId);
  await adminFirestore
    .doc(`feedback/${sessionId}`)
    .set({ ...FEEDBACK_FORM, ...changes, learnerId, tutorId, createdAt: Date.now() });
}
