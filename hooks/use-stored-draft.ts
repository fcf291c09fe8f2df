import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import type { QueryState } from '@/domain/query-state';
import { getLocalValue, type LocalValue } from '@/services/database/local-values';
import { saveDraft } from '@/services/tutoring/draft-service';

import { useErrorToast } from './use-action';

/** Loads the draft that a form starts from, which is null when none is stored. */
export function useStoredDraft<Draft>(localValue: LocalValue<Draft>): QueryState<Draft | null> {
  const { database } = useAccount();
  // Not cached: a form must never start from a draft older than the stored one.
  return useQuery({
    queryKey: ['draft', localValue.key],
    queryFn: () => getLocalValue(database, localValue),
    gcTime: 0,
  });
}

/** Returns a function that stores a draft, or deletes it for null. A failure shows in a toast. */
export function useDraftSaver<Draft>(localValue: LocalValue<Draft>): (draft: Draft | null) => void {
  const account = useAccount();
  const showErrorToast = useErrorToast();
  return (draft) => void saveDraft(account, localValue, draft).catch(showErrorToast);
}
