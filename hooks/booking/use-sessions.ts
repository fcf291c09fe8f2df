import { AppError } from '@/domain/app-error';
import type { Feedback } from '@/domain/feedback';
import type { QueryState } from '@/domain/query-state';
import { type Session } from '@/domain/session';
import {
  fetchPastSessions,
  fetchRecentFeedback,
  watchFeedback,
  watchSession,
  watchUpcomingSessions,
} from '@/services/tutoring/session-service';

import { useLiveQuery } from '../use-live-query';
import {
  type PagedQuery,
  type ServerQuery,
  usePagedQuery,
  useServerQuery,
} from '../use-server-query';

/** Follows one session. A missing session is a `not-found` error. */
export function useSession(sessionId: string): QueryState<Session> {
  return useLiveQuery<Session>(`session/${sessionId}`, (account, { onData, onError }) =>
    watchSession(account, sessionId, {
      onData: (session) => (session ? onData(session) : onError(new AppError('not-found'))),
      onError,
    }),
  );
}

/** Follows the user's booked and live sessions, the earliest first. */
export function useUpcomingSessions(): QueryState<Session[]> {
  return useLiveQuery('upcomingSessions', watchUpcomingSessions);
}

/** Pages through the user's ended sessions, the latest first. */
export function usePastSessions(): PagedQuery<Session> {
  return usePagedQuery(['pastSessions'], fetchPastSessions);
}

/** Follows a session's feedback, which is null until the tutor has written it. */
export function useSessionFeedback(sessionId: string): QueryState<Feedback | null> {
  return useLiveQuery<Feedback | null>(`feedback/${sessionId}`, (account, observer) =>
    watchFeedback(account, sessionId, observer),
  );
}

/** Loads the last `count` pieces of feedback that the learner received, the newest first. */
export function useRecentFeedback(count: number): ServerQuery<Feedback[]> {
  return useServerQuery(['recentFeedback', count], (account) =>
    fetchRecentFeedback(account, count),
  );
}
