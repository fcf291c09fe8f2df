import type { ReactElement } from 'react';

import { getJoinWindow } from '@/domain/session';
import { useUpcomingSessions } from '@/hooks/booking/use-sessions';
import { useNow } from '@/hooks/use-now';

import { SessionCard } from './session-card';

/** Home never waits for the network, so this is empty while loading, offline and after an error. */
export function NextSessionCard(): ReactElement | null {
  const now = useNow();
  const session = useUpcomingSessions().data?.find((item) => getJoinWindow(item, now) !== 'closed');
  return session ? <SessionCard session={session} /> : null;
}
