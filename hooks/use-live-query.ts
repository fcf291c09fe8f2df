import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useIsOnline } from '@/contexts/dependencies-context';
import { AppError } from '@/domain/app-error';
import type { QueryState } from '@/domain/query-state';
import type { Account } from '@/services/account';
import type { Observer, Unsubscribe } from '@/services/firebase/listeners';
import { REQUEST_TIMEOUT_MS } from '@/services/firebase/requests';

import { useHasSyncStarted } from './use-server-sync';

interface LiveResult<Data> {
  subscriptionKey: string;
  data?: Data;
  error?: AppError;
}

const OFFLINE_ERROR = new AppError('offline');

/**
 * Follows server data while online. Offline, or when the server does not answer, there is an
 * error instead of data. `subscribe` is called again when `key` changes.
 */
export function useLiveQuery<Data>(
  key: string,
  subscribe: (account: Account, observer: Observer<Data>) => Unsubscribe,
): QueryState<Data> {
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasSyncStarted = useHasSyncStarted();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<LiveResult<Data> | null>(null);
  const subscriptionKey = `${key}/${retryCount}`;
  const startListener = useEffectEvent((observer: Observer<Data>) => subscribe(account, observer));

  useEffect(() => {
    if (!isOnline || !hasSyncStarted) return;
    const reportResult = (outcome: Omit<LiveResult<Data>, 'subscriptionKey'>): void => {
      clearTimeout(timer);
      setResult({ subscriptionKey, ...outcome });
    };
    const timer = setTimeout(
      () => reportResult({ error: new AppError('unreachable') }),
      REQUEST_TIMEOUT_MS,
    );
    const unsubscribe = startListener({
      onData: (data) => reportResult({ data }),
      onError: (error) => reportResult({ error }),
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscriptionKey, isOnline, hasSyncStarted]);

  const refetch = (): void => setRetryCount((count) => count + 1);
  if (!isOnline) return { data: undefined, error: OFFLINE_ERROR, refetch };
  const current = result?.subscriptionKey === subscriptionKey ? result : null;
  return { data: current?.data, error: current?.error ?? null, refetch };
}
