import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { AppError, hasReason } from '@/domain/app-error';
import type { Feedback } from '@/domain/feedback';
import type { QueryState } from '@/domain/query-state';
import { getParty, isCancellationRefunded, type Party, type Session } from '@/domain/session';
import type { Account } from '@/services/account';
import {
  cancelSession,
  fetchPastSessions,
  fetchRecentFeedback,
  watchFeedback,
  watchSession,
  watchUpcomingSessions,
} from '@/services/tutoring/session-service';

import { type Action, useAction } from '../use-action';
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

/** Asks first, saying whether the learner is refunded. Resolves to true if it cancelled. */
export function useSessionCancellation(): Action<Session, boolean> {
  const { t } = useTranslation();
  const { showDialog, showToast } = useOverlays();

  async function confirmAndCancel(
    account: Account,
    { sessionId, party, isRefundExpected }: CancellationRequest,
  ): Promise<boolean> {
    const learnerOutcome = isRefundExpected ? 'refunded' : 'forfeited';
    const isConfirmed = await showDialog({
      title: t('booking.cancellation.title'),
      message: t(`booking.cancellation.warnings.${party === 'tutor' ? party : learnerOutcome}`),
      confirmLabel: t(`booking.cancellation.confirmLabels.${learnerOutcome}`),
      cancelLabel: t('booking.cancellation.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const { isRefunded } = await cancelSession(account, {
      sessionId,
      requireRefund: isRefundExpected,
    });
    const isOwnRefund = isRefunded && party === 'learner';
    showToast({ text: t(`booking.cancellation.${isOwnRefund ? 'doneRefunded' : 'done'}`) });
    return true;
  }

  return useAction(async (account, session) => {
    const party = getParty(session, account.uid) ?? 'learner';
    const isRefundExpected = isCancellationRefunded(party, session.startAt, account.clock.now());
    const request = { sessionId: session.id, party, isRefundExpected };
    try {
      return await confirmAndCancel(account, request);
    } catch (error) {
      if (!hasReason(error, 'refund-expired')) throw error;
      // The server's clock is past the cutoff, so the learner decides again without the refund.
      return confirmAndCancel(account, { ...request, isRefundExpected: false });
    }
  });
}

interface CancellationRequest {
  sessionId: string;
  party: Party;
  isRefundExpected: boolean;
}
