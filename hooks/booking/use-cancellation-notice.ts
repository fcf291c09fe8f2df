import type { Session } from '@/domain/session';
import {
  dismissCancellation,
  getDismissedUntil,
  watchCancellations,
} from '@/services/tutoring/cancellation-notice-service';

import { combineQueries } from '../combine-queries';
import { type Action, useAction } from '../use-action';
import { useLiveQuery } from '../use-live-query';
import { useLocalQuery } from '../use-local-query';

interface CancellationNoticeState {
  /** The first cancellation by the other party that the user has not dismissed. */
  session: Session | undefined;
  dismissal: Action<Session>;
}

export function useCancellationNotice(): CancellationNoticeState {
  const { data: session } = combineQueries(
    useLiveQuery('cancellations', watchCancellations),
    useLocalQuery(['cancellationsDismissedUntil'], getDismissedUntil),
    (sessions, dismissedUntil) => sessions.find(({ endedAt }) => (endedAt ?? 0) > dismissedUntil),
  );
  return { session, dismissal: useAction(dismissCancellation) };
}
