import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';

import { openWallet } from '../billing/wallet';
import type { Caller } from '../callable';
import type { ServerDependencies } from '../dependencies';
import { parseDocument } from '../documents';
import { TutoringRefusalError } from './refusal';
import { getSessionReference, queryUserSessions } from './session-store';
import { getSlotReference, readSlot, SLOT_MS } from './slots';
import { getTutorReference, hasTutorRole, refreshNextSlots } from './tutors';

import type { bookSlotContract } from '@/domain/callables/tutoring';
import { ACTIVE_STATUSES, type Session, sessionSchema } from '@/domain/session';
import { type Tutor, tutorSchema, type TutorSlot } from '@/domain/tutor';
import type { SessionCharge } from '@/domain/wallet';

type BookingRequest = z.output<typeof bookSlotContract.requestSchema>;

interface Booking {
  request: BookingRequest;
  learner: Caller;
  now: number;
}

function createSession(
  { request, learner, now }: Booking,
  { tutor, slot, charge }: { tutor: Tutor; slot: TutorSlot; charge: SessionCharge },
): Omit<Session, 'id'> {
  return {
    participantIds: [learner.uid, tutor.id],
    learnerId: learner.uid,
    learnerName: learner.profile.displayName,
    learnerStage: learner.profile.stage,
    learnerSummary: request.learnerSummary,
    charge,
    tutorId: tutor.id,
    tutorName: tutor.name,
    tutorAccent: tutor.accent,
    slotId: slot.id,
    topic: request.topic,
    status: 'booked',
    roomName: randomUUID(),
    isRoomOpen: false,
    startAt: slot.startAt,
    startedAt: null,
    endedAt: null,
    hasJoined: { learner: false, tutor: false },
    absentParty: null,
    cancelledBy: null,
    isRefunded: false,
    createdAt: now,
  };
}

async function findOverlappingSession(
  firestore: Firestore,
  { uid, startAt }: { uid: string; startAt: number },
): Promise<Session | null> {
  const query = queryUserSessions(firestore, uid)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('startAt', '>', startAt - SLOT_MS)
    .where('startAt', '<', startAt + SLOT_MS)
    .limit(1);
  const [snapshot] = (await query.get()).docs;
  return snapshot ? parseDocument(snapshot, sessionSchema) : null;
}

async function takeSlot(
  firestore: Firestore,
  transaction: Transaction,
  booking: Booking,
): Promise<{ sessionId: string; tutorId: string }> {
  const { request, learner, now } = booking;
  // Every booking writes the wallet, so its lock serializes one learner's bookings. The overlap
  // query therefore runs outside the transaction, where it locks no other session.
  const wallet = await openWallet(firestore, transaction, learner.uid);
  if (!wallet) throw new TutoringRefusalError('signed-out');
  const slot = await readSlot(firestore, transaction, request.slotId);
  if (!slot) throw new TutoringRefusalError('slot-unavailable');
  const { tutorId, startAt } = slot;

  const overlap = await findOverlappingSession(firestore, { uid: learner.uid, startAt });
  if (overlap?.slotId === slot.id) return { sessionId: overlap.id, tutorId };
  if (slot.status === 'taken') throw new TutoringRefusalError('slot-taken');

  // The card is not locked, because every booking of this tutor rewrites its `nextSlots`.
  const tutor = parseDocument(await getTutorReference(firestore, tutorId).get(), tutorSchema);
  const isOffered = slot.status === 'open' && startAt > now;
  if (!tutor || !isOffered || !(await hasTutorRole(firestore, transaction, tutorId))) {
    throw new TutoringRefusalError('slot-unavailable');
  }
  if (!tutor.topics.includes(request.topic)) throw new TutoringRefusalError('topic-not-offered');
  if (overlap) throw new TutoringRefusalError('session-overlap');
  const charge = wallet.chargeSession(startAt);
  if (!charge) throw new TutoringRefusalError('no-credit');

  const sessionId = randomUUID();
  const session = createSession(booking, { tutor, slot, charge });
  transaction.create(getSessionReference(firestore, sessionId), session);
  transaction.update(getSlotReference(firestore, slot.id), { status: 'taken' });
  return { sessionId, tutorId };
}

export async function bookSlot(
  { firestore, videoServer, now: getNow }: ServerDependencies,
  request: BookingRequest,
  learner: Caller,
): Promise<{ sessionId: string }> {
  if (learner.profile.role !== 'learner') throw new TutoringRefusalError('forbidden');
  if (!videoServer) throw new TutoringRefusalError('video-unavailable');

  const { sessionId, tutorId } = await firestore.runTransaction((transaction) =>
    takeSlot(firestore, transaction, { request, learner, now: getNow() }),
  );
  await refreshNextSlots(firestore, tutorId, getNow());
  return { sessionId };
}
