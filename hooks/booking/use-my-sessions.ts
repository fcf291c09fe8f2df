import { useEffect, useEffectEvent, useRef } from 'react';

import type { Session } from '@/domain/session';

import type { PagedQuery } from '../use-server-query';
import { usePastSessions, useUpcomingSessions } from './use-sessions';

/** A session that has just ended can be in both lists until the listener reports the change. */
function mergeSessions(upcoming: Session[], past: Session[]): Session[] {
  const pastIds = new Set(past.map(({ id }) => id));
  return [...upcoming.filter(({ id }) => !pastIds.has(id)), ...past];
}

/** Lists the upcoming sessions, the earliest first, and then pages through the past ones. */
export function useMySessions(): PagedQuery<Session> {
  const upcoming = useUpcomingSessions();
  const past = usePastSessions();
  const upcomingCount = upcoming.data?.length;
  const previousCount = useRef(0);
  const refetchPast = useEffectEvent(() => past.refetch());

  // Only the upcoming list is live, so a session that leaves it has to be fetched as a past one.
  useEffect(() => {
    if (upcomingCount === undefined) return;
    if (upcomingCount < previousCount.current) void refetchPast();
    previousCount.current = upcomingCount;
  }, [upcomingCount]);

  return {
    ...past,
    data: upcoming.data && past.data && mergeSessions(upcoming.data, past.data),
    error: upcoming.error ?? past.error,
    refetch() {
      if (upcoming.error) upcoming.refetch();
      return past.refetch();
    },
  };
}
