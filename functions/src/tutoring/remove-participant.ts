import type { Firestore } from 'firebase-admin/firestore';

import type { ServerDependencies } from '../dependencies';
import { drainQuery, parseDocument } from '../documents';
import { changeSession, getSessionReference, queryUserSessions } from './session-store';
import { applyCancellation } from './session-transitions';
import { removeTutor } from './tutors';

import {
  ACTIVE_STATUSES,
  getParty,
  type Party,
  type Session,
  sessionSchema,
} from '@/domain/session';

/** A slot's id contains the tutor's uid, and a charge names the learner's order. */
const ANONYMOUS_FIELDS: Record<Party, Partial<Session>> = {
  learner: {
    learnerId: null,
    learnerName: null,
    learnerStage: null,
    learnerSummary: null,
    charge: null,
  },
  tutor: { tutorId: null, tutorName: null, tutorAccent: null, slotId: null },
};

async function anonymizeSession(
  firestore: Firestore,
  sessionId: string,
  uid: string,
): Promise<void> {
  const reference = getSessionReference(firestore, sessionId);
  // Both sides of the chat go, because either can hold the user's name or contact.
  await drainQuery(reference.collection('messages'), (message) => message.ref.delete());

  await firestore.runTransaction(async (transaction) => {
    const session = parseDocument(await transaction.get(reference), sessionSchema);
    const party = session && getParty(session, uid);
    if (!session || !party) return;
    const feedback = await transaction.get(firestore.collection('feedback').doc(sessionId));

    const participantIds = session.participantIds.filter((id) => id !== uid);
    if (participantIds.length === 0) transaction.delete(reference);
    else transaction.update(reference, { ...ANONYMOUS_FIELDS[party], participantIds });

    // Feedback is about the learner: it goes with the learner, and outlives its author.
    if (party === 'learner') transaction.delete(feedback.ref);
    else if (feedback.exists) transaction.update(feedback.ref, { tutorId: null });
  });
}

/** Cancels the user's active sessions with a refund, and removes the user from all of tutoring. */
export async function removeParticipant(
  dependencies: ServerDependencies,
  uid: string,
  now: number,
): Promise<void> {
  const { firestore } = dependencies;
  const sessionsQuery = queryUserSessions(firestore, uid);
  await drainQuery(sessionsQuery.where('status', 'in', ACTIVE_STATUSES), ({ id }) =>
    changeSession(dependencies, id, now, (session) =>
      applyCancellation(session, { cancelledBy: getParty(session, uid), isRefunded: true }, now),
    ),
  );
  await removeTutor(firestore, uid);
  await drainQuery(sessionsQuery, ({ id }) => anonymizeSession(firestore, id, uid));
}
