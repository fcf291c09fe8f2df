import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useIsForeground, useIsOnline } from '@/contexts/dependencies-context';
import { useOverlays } from '@/contexts/overlay-context';
import type { PaymentProgress, PurchaseResult } from '@/domain/purchase';
import {
  type Confirmation,
  confirmUnfinishedPurchases,
  hasPaidOutcome,
} from '@/services/store/purchase-service';

import { type Action, useErrorToast } from '../use-action';
import { useNow } from '../use-now';

/** Also bounds the waits that no request times: for earlier confirmations, and for the order. */
const MAX_CONFIRMING_MS = 20_000;

interface ConfirmationCallbacks {
  onSuccess?(confirmations: Confirmation[]): void;
  onError?(error: Error): void;
}

type ConfirmationAction = Action<void, Confirmation[]>;

function usePurchaseConfirmation(callbacks: ConfirmationCallbacks = {}): ConfirmationAction {
  const account = useAccount();
  return useMutation({
    mutationFn: () => confirmUnfinishedPurchases(account),
    // Mutations of one scope run in series, so that no purchase is finished twice.
    scope: { id: 'purchaseConfirmation' },
    ...callbacks,
  });
}

/**
 * Confirms unfinished purchases at start, on reconnecting, on returning to the foreground and on
 * each store update. After a failure the purchase stays unfinished, and the next of these retries.
 */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation();
  const { billing } = useAccount();
  const { showToast } = useOverlays();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { mutate: confirmPurchases } = usePurchaseConfirmation({
    onSuccess: (confirmations) => {
      if (hasPaidOutcome(confirmations)) showToast({ text: t('store.purchaseConfirmed') });
    },
  });

  useEffect(() => {
    if (!billing || !isOnline || !isForeground) return;
    confirmPurchases();
    return billing.subscribe(() => confirmPurchases());
  }, [billing, isOnline, isForeground, confirmPurchases]);
}

/** The Restore button: confirms unfinished purchases and always reports the result. */
export function usePurchaseRestore(): ConfirmationAction {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const describeResult = (confirmations: Confirmation[]): string => {
    if (hasPaidOutcome(confirmations)) return t('store.purchaseConfirmed');
    const isSettled = confirmations.every(({ outcome }) => outcome === 'revoked');
    return t(isSettled ? 'store.nothingToRestore' : 'store.restoreUnconfirmed');
  };
  return usePurchaseConfirmation({
    onSuccess: (confirmations) => showToast({ text: describeResult(confirmations) }),
    onError: useErrorToast(),
  });
}

function getProgress({ data, isError }: ConfirmationAction, orderId: string): PaymentProgress {
  if (isError) return 'unconfirmed';
  if (!data) return 'confirming';
  const outcome = data.find((confirmation) => confirmation.orderId === orderId)?.outcome;
  // The store did not list the purchase. If recovery has finished it, the order document says so.
  if (outcome === undefined) return 'unconfirmed';
  if (outcome === 'refused' || outcome === 'revoked') return 'failed';
  // After `paid`, the progress stays `confirming` until the order document arrives.
  return outcome === 'pending' ? 'pending' : 'confirming';
}

/** Confirms the payment of `orderId` if the payment sheet's `result` was `success`. */
export function usePaymentProgress(
  orderId: string,
  result?: PurchaseResult,
): { progress: PaymentProgress; retryConfirmation(): void } {
  const { clock } = useAccount();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const isOverdue = useNow(1000) - startedAt >= MAX_CONFIRMING_MS;
  const confirmation = usePurchaseConfirmation();
  const { mutate: confirmPurchases } = confirmation;
  useEffect(() => {
    if (result === 'success') confirmPurchases();
  }, [result, confirmPurchases]);

  const retryConfirmation = (): void => {
    setStartedAt(clock.now());
    confirmPurchases();
  };
  if (result !== 'success')
    return { progress: result === 'failed' ? 'failed' : 'pending', retryConfirmation };
  const progress = getProgress(confirmation, orderId);
  return {
    progress: progress === 'confirming' && isOverdue ? 'unconfirmed' : progress,
    retryConfirmation,
  };
}
