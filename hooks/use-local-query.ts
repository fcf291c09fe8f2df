import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import type { Account } from '@/services/account';

interface LocalQueryOptions {
  /** For data that changes with the clock. */
  refetchIntervalMs?: number;
  /** Keeps showing the previous key's data while a new key loads, as in a search. */
  keepsPreviousData?: boolean;
}

/**
 * Loads from the user's database, and again after every write to it. A screen that is out of
 * focus does not reload until it returns, so an answer re-renders only the study screen.
 */
export function useLocalQuery<Data>(
  key: unknown[],
  loadData: (account: Account) => Promise<Data>,
  { refetchIntervalMs, keepsPreviousData }: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const account = useAccount();
  return useQuery({
    queryKey: ['user', ...key],
    queryFn: () => loadData(account),
    subscribed: useIsFocused(),
    refetchInterval: refetchIntervalMs,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Returns what `useLocalQuery` has cached under `key`, unless a write has followed. Loads nothing. */
export function useCachedLocalData<Data>(key: unknown[]): Data | undefined {
  const state = useQueryClient().getQueryState<Data>(['user', ...key]);
  return state?.isInvalidated ? undefined : state?.data;
}

/** Loads content that depends on no user record, and again only after content is downloaded. */
export function useContentQuery<Data>(
  key: unknown[],
  loadData: (account: Account) => Promise<Data>,
): UseQueryResult<Data> {
  const account = useAccount();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => loadData(account),
    staleTime: Infinity,
  });
}
