import type { Party, Session } from '@/domain/session';
import type { LiveCall, LiveCallState } from '@/services/tutoring/live-call';

/** A session as one of its participants sees it. */
export interface Participation {
  session: Session;
  party: Party;
  /** The other participant's name. */
  otherName: string;
}

export interface ParticipantCall extends Participation {
  call: LiveCall;
  state: LiveCallState;
}

export type RoomPhase =
  'connecting' | 'waiting' | 'connected' | 'reconnecting' | 'disconnected' | 'leaving';

/** What each part of the room draws from. */
export interface Room extends ParticipantCall {
  phase: RoomPhase;
  /** Null until the server has admitted this participant. */
  serverNow: number | null;
}

export function getRoomPhase({ session, state }: ParticipantCall, isOnline: boolean): RoomPhase {
  const { status, remote } = state;
  if (status === 'leaving') return status;
  if (!isOnline) return 'reconnecting';
  if (status === 'reconnecting' || status === 'disconnected') return status;
  if (status !== 'connected') return 'connecting';
  return session.status === 'live' && remote ? 'connected' : 'waiting';
}
