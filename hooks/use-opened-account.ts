import { type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import type { QueryState } from '@/domain/query-state';
import { type Account, openAccount } from '@/services/account';
import { closeAccount } from '@/services/account-removal-service';

import { useErrorToast } from './use-action';

/**
 * Opens the user's database until unmounting, and reloads queries after each write to it.
 * Closing erases the local data if the account was deleted.
 */
export function useOpenedAccount(uid: string): QueryState<Account> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const [account, setAccount] = useState<Account>();
  const [error, setError] = useState<Error | null>(null);
  const showErrorToast = useErrorToast();
  const closeOpenedAccount = useEffectEvent((opened: Account) =>
    closeAccount(opened).catch(showErrorToast),
  );
  const closingRef = useRef(Promise.resolve());

  useEffect(() => {
    if (error) return;
    // Fast Refresh reruns this effect, and expo-sqlite would reuse the connection that is closing.
    const opening = closingRef.current.then(() => openAccount(dependencies, uid));
    opening.then(setAccount, setError);
    return () => {
      setAccount(undefined);
      closingRef.current = opening.then((opened) => closeOpenedAccount(opened), setError);
    };
  }, [dependencies, uid, error]);

  useEffect(() => {
    if (!account) return;
    const unsubscribeDatabase = account.database.subscribe((scope) => {
      // User queries join content tables, so a content change invalidates both scopes.
      const filters: QueryFilters =
        scope === 'user'
          ? { queryKey: ['user'] }
          : { predicate: ({ queryKey }) => queryKey[0] !== 'server' };
      // A first load that is still running may have read the database before this write.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    });
    return () => {
      unsubscribeDatabase();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return { data: account, error, refetch: () => setError(null) };
}
