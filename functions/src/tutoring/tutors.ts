import { hoursToMilliseconds } from 'date-fns';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import type { ServerDependencies } from '../dependencies';
import { drainQuery, parseDocument, processDocuments } from '../documents';
import { TutoringRefusalError } from './refusal';
import { querySlots, reconcileSlots } from './slots';

import { expandWeeklySlots, isValidTimeZone } from '@/domain/availability';
import {
  NEXT_SLOT_COUNT,
  nextSlotSchema,
  PUBLISHED_DAY_COUNT,
  type Tutor,
  type TutorProfile,
  tutorSchema,
} from '@/domain/tutor';

const PUBLISHED_RANGE_MS = hoursToMilliseconds(24 * PUBLISHED_DAY_COUNT);
/** How far a tutor's published range may fall short before the job extends it. */
const MAX_PUBLISH_LAG_MS = hoursToMilliseconds(1);
/** Bounds one run of a job. The next run takes the rest, the most overdue first. */
const MAX_TUTORS_PER_RUN = 200;

export function getTutorReference(firestore: Firestore, tutorId: string): DocumentReference {
  return firestore.collection('tutors').doc(tutorId);
}

function getProfileReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}

async function readTutor(
  firestore: Firestore,
  transaction: Transaction,
  tutorId: string,
): Promise<Tutor | null> {
  return parseDocument(await transaction.get(getTutorReference(firestore, tutorId)), tutorSchema);
}

/** False once the operator has revoked the role, or the account's deletion has begun. */
export async function hasTutorRole(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<boolean> {
  const snapshot = await transaction.get(getProfileReference(firestore, uid));
  return snapshot.get('role') === 'tutor';
}

/** Copies the earliest open slots onto the card, so that the hub reads one document a tutor. */
export async function refreshNextSlots(
  firestore: Firestore,
  tutorId: string,
  now: number,
): Promise<void> {
  const nextSlotsQuery = querySlots(firestore, tutorId)
    .where('status', '==', 'open')
    .where('startAt', '>', now)
    .limit(NEXT_SLOT_COUNT);

  await firestore.runTransaction(async (transaction) => {
    const tutor = await readTutor(firestore, transaction, tutorId);
    if (!tutor) return;
    // Every change of a slot is followed by a refresh, so only the card needs a lock.
    const { docs } = await nextSlotsQuery.get();
    const nextSlots = docs.flatMap((snapshot) => parseDocument(snapshot, nextSlotSchema) ?? []);
    if (isDeepStrictEqual(nextSlots, tutor.nextSlots)) return;
    const nextFreeAt = nextSlots[0]?.startAt ?? null;
    transaction.update(getTutorReference(firestore, tutorId), { nextSlots, nextFreeAt });
  });
}

export async function saveTutorProfile(
  { firestore, now: getNow }: ServerDependencies,
  profile: TutorProfile,
  tutorId: string,
): Promise<{ openSlotCount: number }> {
  if (!isValidTimeZone(profile.timeZone)) throw new TutoringRefusalError('invalid-time-zone');
  const now = getNow();
  const publishedUntil = now + PUBLISHED_RANGE_MS;
  const startInstants = expandWeeklySlots(profile, now, publishedUntil);

  const openSlotCount = await firestore.runTransaction(async (transaction) => {
    if (!(await hasTutorRole(firestore, transaction, tutorId))) {
      throw new TutoringRefusalError('forbidden');
    }
    const previous = await readTutor(firestore, transaction, tutorId);
    const range = { tutorId, rangeStart: now, startInstants };
    const slotCount = await reconcileSlots(firestore, transaction, range);
    const tutor: Omit<Tutor, 'id'> = {
      ...profile,
      topics: [...new Set(profile.topics)],
      nextSlots: previous?.nextSlots ?? [],
      nextFreeAt: previous?.nextFreeAt ?? null,
      publishedUntil,
    };
    transaction.set(getTutorReference(firestore, tutorId), tutor);
    // The card is the only form in which a tutor edits their name.
    transaction.update(getProfileReference(firestore, tutorId), { displayName: profile.name });
    return slotCount;
  });
  await refreshNextSlots(firestore, tutorId, now);
  return { openSlotCount };
}

/** Deletes the card and every slot. Booked sessions hold their own start time. */
export async function removeTutor(firestore: Firestore, tutorId: string): Promise<void> {
  await drainQuery(querySlots(firestore, tutorId), (snapshot) => snapshot.ref.delete());
  // The card goes last, so that the publishing job finds an interrupted removal again.
  await getTutorReference(firestore, tutorId).delete();
}

async function extendPublishedRange(
  firestore: Firestore,
  tutorId: string,
  now: number,
): Promise<void> {
  const publishedUntil = now + PUBLISHED_RANGE_MS;
  const isTutor = await firestore.runTransaction(async (transaction) => {
    if (!(await hasTutorRole(firestore, transaction, tutorId))) return false;
    const tutor = await readTutor(firestore, transaction, tutorId);
    if (!tutor || tutor.publishedUntil >= publishedUntil) return true;

    const rangeStart = Math.max(now, tutor.publishedUntil);
    const startInstants = expandWeeklySlots(tutor, rangeStart, publishedUntil);
    await reconcileSlots(firestore, transaction, { tutorId, rangeStart, startInstants });
    transaction.update(getTutorReference(firestore, tutorId), { publishedUntil });
    return true;
  });
  await (isTutor ? refreshNextSlots(firestore, tutorId, now) : removeTutor(firestore, tutorId));
}

/** Publishes only the time that entered the range since each tutor's last run. */
export async function publishSlots({ firestore }: ServerDependencies, now: number): Promise<void> {
  const query = firestore
    .collection('tutors')
    .where('publishedUntil', '<=', now + PUBLISHED_RANGE_MS - MAX_PUBLISH_LAG_MS)
    .limit(MAX_TUTORS_PER_RUN);
  await processDocuments(query, ({ id }) => extendPublishedRange(firestore, id, now));
}

/** Refreshes the cards whose first slot has started. */
export async function refreshTutorCards(
  { firestore }: ServerDependencies,
  now: number,
): Promise<void> {
  const query = firestore
    .collection('tutors')
    .where('nextFreeAt', '<=', now)
    .limit(MAX_TUTORS_PER_RUN);
  await processDocuments(query, ({ id }) => refreshNextSlots(firestore, id, now));
}
