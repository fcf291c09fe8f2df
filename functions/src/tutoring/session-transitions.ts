import {
  getHangUpEffect,
  HARD_STOP_MS,
  isActive,
  NO_SHOW_DELAY_MS,
  type Party,
  type Session,
} from '@/domain/session';

// Each transition is pure, and returns its argument when it does not apply.

function markLearnerAbsent(session: Session, endedAt: number): Session {
  return { ...session, status: 'no_show', absentParty: 'learner', endedAt };
}

/** Applies the no-show and the hard stop, with the same result however late it runs. */
export function applyDeadlines(session: Session, now: number): Session {
  if (!isActive(session)) return session;

  const noShowAt = session.startAt + NO_SHOW_DELAY_MS;
  if (now >= noShowAt && !session.hasJoined.tutor) {
    const absentParty = session.hasJoined.learner ? 'tutor' : 'both';
    return { ...session, status: 'no_show', absentParty, isRefunded: true, endedAt: noShowAt };
  }

  const hardStopAt = session.startAt + HARD_STOP_MS;
  if (now < hardStopAt) return session;
  if (session.status === 'booked') return markLearnerAbsent(session, hardStopAt);
  return { ...session, status: 'completed', endedAt: hardStopAt };
}

export function applyJoin(session: Session, party: Party, now: number): Session {
  if (!isActive(session) || session.hasJoined[party]) return session;
  const hasJoined = { ...session.hasJoined, [party]: true };
  const joined = { ...session, hasJoined, isRoomOpen: true };
  return hasJoined.learner && hasJoined.tutor
    ? { ...joined, status: 'live', startedAt: now }
    : joined;
}

export function applyHangUp(session: Session, party: Party, now: number): Session {
  if (!isActive(session) || !session.hasJoined[party]) return session;
  switch (getHangUpEffect(session, party, now)) {
    case 'complete':
      return { ...session, status: 'completed', endedAt: now };
    case 'learner-no-show':
      return markLearnerAbsent(session, now);
    case 'leave':
      return { ...session, hasJoined: { ...session.hasJoined, [party]: false } };
  }
}

export function applyCancellation(
  session: Session,
  cancellation: Pick<Session, 'cancelledBy' | 'isRefunded'>,
  now: number,
): Session {
  if (!isActive(session)) return session;
  return { ...session, ...cancellation, status: 'cancelled', endedAt: now };
}
