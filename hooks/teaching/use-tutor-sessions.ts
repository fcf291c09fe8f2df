import { useAccount } from '@/contexts/account-context';
import type { QueryState } from '@/domain/query-state';
import type { Session } from '@/domain/session';
import {
  watchRecentCompletedSessions,
  watchRecentSentFeedback,
} from '@/services/tutoring/feedback-service';

import { usePastSessions, useUpcomingSessions } from '../booking/use-sessions';
import { combineQueries } from '../combine-queries';
import { useLiveQuery } from '../use-live-query';
import type { PagedQuery } from '../use-server-query';

export interface Schedule {
  upcoming: Session[];
  awaitingFeedback: Session[];
}

/** A user who was a learner before getting the tutor role also has sessions as the learner. */
function useTaughtFilter(): (sessions: Session[]) => Session[] {
  const { uid } = useAccount();
  return (sessions) => sessions.filter(({ tutorId }) => tutorId === uid);
}

export function useSchedule(): QueryState<Schedule> {
  const filterTaught = useTaughtFilter();
  const awaitingQuery = combineQueries(
    useLiveQuery('recentCompletedSessions', watchRecentCompletedSessions),
    useLiveQuery('recentSentFeedback', watchRecentSentFeedback),
    (sessions, sentFeedback) =>
      sessions.filter((session) => !sentFeedback.some(({ id }) => id === session.id)),
  );
  return combineQueries(useUpcomingSessions(), awaitingQuery, (upcoming, awaitingFeedback) => ({
    upcoming: filterTaught(upcoming),
    awaitingFeedback: filterTaught(awaitingFeedback),
  }));
}

export function useTaughtSessions(): PagedQuery<Session> {
  const filterTaught = useTaughtFilter();
  const query = usePastSessions();
  return { ...query, data: query.data && filterTaught(query.data) };
}
