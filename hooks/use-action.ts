import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useOverlays } from '@/contexts/overlay-context';
import { getErrorMessage } from '@/locales/error-message';
import type { Account } from '@/services/account';

export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Returns a function that shows the cause of an error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  return useCallback(
    (error) => showToast({ text: getErrorMessage(t, error), isError: true }),
    [showToast, t],
  );
}

/** Wraps a write for the signed-in user. A failure shows in a toast unless `onError` is given. */
export function useAction<Input = void, Result = void>(
  performAction: (account: Account, input: Input) => Promise<Result>,
  onError?: (error: Error) => void,
): Action<Input, Result> {
  const account = useAccount();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (input: Input) => performAction(account, input),
    onError: onError ?? showErrorToast,
  });
}
