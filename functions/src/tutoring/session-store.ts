import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { openWallet } from '../billing/wallet';
import type { ServerDependencies } from '../dependencies';
import { parseDocument } from '../documents';
import { TutoringRefusalError } from './refusal';
import { applyDeadlines } from './session-transitions';
import { getSlotReference, readSlot } from './slots';
import { refreshNextSlots } from './tutors';

import { isActive, type Session, sessionSchema } from '@/domain/session';

export function getSessionReference(firestore: Firestore, sessionId: string): DocumentReference {
  return firestore.collection('sessions').doc(sessionId);
}

export function queryUserSessions(firestore: Firestore, uid: string): Query {
  return firestore.collection('sessions').where('participantIds', 'array-contains', uid);
}

/** Writes `next` with the refund and the slot change that the step from `previous` implies. */
async function saveTransition(
  firestore: Firestore,
  transaction: Transaction,
  { previous, next, now }: { previous: Session; next: Session; now: number },
): Promise<void> {
  const { id, ...fields } = next;
  const { learnerId, slotId, charge } = next;
  const needsRefund = next.isRefunded && !previous.isRefunded;
  const wallet =
    needsRefund && learnerId ? await openWallet(firestore, transaction, learnerId) : null;
  const slot =
    next.status === 'cancelled' && slotId ? await readSlot(firestore, transaction, slotId) : null;

  transaction.update(getSessionReference(firestore, id), fields);
  if (charge) wallet?.refundSession(charge, now);
  if (slot) {
    // A tutor who cancels cannot attend, so offering the time again would invite a no-show.
    const reopens = next.cancelledBy === 'learner' && slot.startAt > now;
    const reference = getSlotReference(firestore, slot.id);
    if (slot.isWithdrawn) transaction.delete(reference);
    else transaction.update(reference, { status: reopens ? 'open' : 'cancelled' });
  }
}

/** A failure leaves `isRoomOpen` set, so that the `closeEndedRooms` job tries again. */
async function closeRoom(dependencies: ServerDependencies, session: Session): Promise<void> {
  try {
    await dependencies.videoServer?.closeRoom(session.roomName);
    await getSessionReference(dependencies.firestore, session.id).update({ isRoomOpen: false });
  } catch (error) {
    logger.error(`Closing the room of session ${session.id} failed`, error);
  }
}

/**
 * The only way to change a session's status. It applies the deadlines that have passed at `now`,
 * so that no outcome depends on a job's timing, and then `transition`. Returns the result.
 */
export async function changeSession(
  dependencies: ServerDependencies,
  sessionId: string,
  now: number,
  transition: (session: Session) => Session = (session) => session,
): Promise<Session> {
  const { firestore } = dependencies;
  const session = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getSessionReference(firestore, sessionId));
    const previous = parseDocument(snapshot, sessionSchema);
    if (!previous) throw new TutoringRefusalError('not-found');
    const next = transition(applyDeadlines(previous, now));
    if (next !== previous) await saveTransition(firestore, transaction, { previous, next, now });
    return next;
  });

  if (session.isRoomOpen && !isActive(session)) await closeRoom(dependencies, session);
  if (session.cancelledBy === 'learner' && session.tutorId) {
    await refreshNextSlots(firestore, session.tutorId, now);
  }
  return session;
}
