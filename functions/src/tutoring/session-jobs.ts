import type { Query } from 'firebase-admin/firestore';

import type { ServerDependencies } from '../dependencies';
import { processDocuments } from '../documents';
import { changeSession } from './session-store';

import { ACTIVE_STATUSES, ENDED_STATUSES, HARD_STOP_MS, NO_SHOW_DELAY_MS } from '@/domain/session';

/** Bounds one run of a job. The next run takes the rest. */
const MAX_SESSIONS_PER_RUN = 200;

/** A settled session leaves each job's query, so a run costs the same however long the history. */
async function settleSessions(
  dependencies: ServerDependencies,
  query: Query,
  now: number,
): Promise<void> {
  await processDocuments(query.limit(MAX_SESSIONS_PER_RUN), ({ id }) =>
    changeSession(dependencies, id, now),
  );
}

export function markNoShows(dependencies: ServerDependencies, now: number): Promise<void> {
  const query = dependencies.firestore
    .collection('sessions')
    .where('status', '==', 'booked')
    .where('hasJoined.tutor', '==', false)
    .where('startAt', '<=', now - NO_SHOW_DELAY_MS);
  return settleSessions(dependencies, query, now);
}

export function stopOverdueSessions(dependencies: ServerDependencies, now: number): Promise<void> {
  const query = dependencies.firestore
    .collection('sessions')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('startAt', '<=', now - HARD_STOP_MS);
  return settleSessions(dependencies, query, now);
}

/** Retries the rooms that the video provider failed to close when their sessions ended. */
export function closeEndedRooms(dependencies: ServerDependencies, now: number): Promise<void> {
  const query = dependencies.firestore
    .collection('sessions')
    .where('isRoomOpen', '==', true)
    .where('status', 'in', ENDED_STATUSES);
  return settleSessions(dependencies, query, now);
}
