import { getJoinWindow, type Session } from '@/domain/session';

import { useNow } from '../use-now';
import { useUpcomingSessions } from './use-sessions';

/** Home never waits for the network, so this is undefined while loading, offline and after an error. */
export function useNextSession(): Session | undefined {
  const now = useNow();
  return useUpcomingSessions().data?.find((session) => getJoinWindow(session, now) !== 'closed');
}
