import * as logger from 'firebase-functions/logger';

import type { ServerDependencies } from '../dependencies';
import { parseDocument } from '../documents';
import { TutoringRefusalError } from './refusal';
import { changeSession, getSessionReference } from './session-store';
import { applyCancellation, applyHangUp, applyJoin } from './session-transitions';

import type { VideoCredentials } from '@/domain/callables/tutoring';
import {
  getJoinWindow,
  getParty,
  HARD_STOP_MS,
  isActive,
  isCancellationRefunded,
  JOIN_LEAD_MS,
  type Party,
  type Session,
  sessionSchema,
  type SessionStatus,
} from '@/domain/session';

/** Someone else's session is refused like a missing one. */
function requireParty(session: Session, uid: string): Party {
  const party = getParty(session, uid);
  if (!party) throw new TutoringRefusalError('not-found');
  return party;
}

export async function cancelSession(
  dependencies: ServerDependencies,
  { sessionId, requireRefund }: { sessionId: string; requireRefund: boolean },
  uid: string,
): Promise<{ isRefunded: boolean }> {
  const now = dependencies.now();
  const { status, isRefunded } = await changeSession(dependencies, sessionId, now, (session) => {
    const cancelledBy = requireParty(session, uid);
    if (session.status !== 'booked') return session;
    const isRefunded = isCancellationRefunded(cancelledBy, session.startAt, now);
    if (requireRefund && !isRefunded) throw new TutoringRefusalError('refund-expired');
    return applyCancellation(session, { cancelledBy, isRefunded }, now);
  });

  if (status === 'live') throw new TutoringRefusalError('session-started');
  if (status !== 'cancelled') throw new TutoringRefusalError('session-ended');
  return { isRefunded };
}

async function createCredentials(
  { videoServer }: ServerDependencies,
  { roomName, startAt }: Session,
  uid: string,
): Promise<VideoCredentials> {
  if (!videoServer) throw new TutoringRefusalError('video-unavailable');
  try {
    const expiresAt = startAt + HARD_STOP_MS;
    return await videoServer.createCredentials({ roomName, uid, expiresAt });
  } catch (error) {
    logger.error('The video provider did not issue credentials', error);
    throw new TutoringRefusalError('video-unavailable');
  }
}

export async function joinSession(
  dependencies: ServerDependencies,
  sessionId: string,
  uid: string,
): Promise<{ credentials: VideoCredentials; serverTime: number }> {
  const now = dependencies.now();
  const snapshot = await getSessionReference(dependencies.firestore, sessionId).get();
  const session = parseDocument(snapshot, sessionSchema);
  if (!session) throw new TutoringRefusalError('not-found');
  const party = requireParty(session, uid);

  const joinWindow = getJoinWindow(session, now);
  if (joinWindow === 'closed') throw new TutoringRefusalError('session-ended');
  if (joinWindow === 'early') {
    const retryAfterSec = Math.ceil((session.startAt - JOIN_LEAD_MS - now) / 1000);
    throw new TutoringRefusalError('session-not-open', { retryAfterSec });
  }

  // The credentials come first, so that a party who cannot connect does not count as present.
  const credentials = await createCredentials(dependencies, session, uid);
  const joined = await changeSession(dependencies, sessionId, now, (current) =>
    applyJoin(current, party, now),
  );
  if (!isActive(joined)) throw new TutoringRefusalError('session-ended');
  return { credentials, serverTime: dependencies.now() };
}

export async function endSession(
  dependencies: ServerDependencies,
  sessionId: string,
  uid: string,
): Promise<{ status: SessionStatus }> {
  const now = dependencies.now();
  const { status } = await changeSession(dependencies, sessionId, now, (session) =>
    applyHangUp(session, requireParty(session, uid), now),
  );
  return { status };
}
