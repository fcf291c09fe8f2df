import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { hasReason } from '@/domain/app-error';
import { getParty, isCancellationRefunded, type Party, type Session } from '@/domain/session';
import type { Account } from '@/services/account';
import { cancelSession } from '@/services/tutoring/session-service';

import { type Action, useAction } from '../use-action';

interface CancellationRequest {
  sessionId: string;
  party: Party;
  isRefundExpected: boolean;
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
