import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import { getUserState, type UserState } from '@/services/profile-service';

/** Loads the value of `UserStateContext`. The data is null until this phone's first sync. */
export function useUserStateQuery(): UseQueryResult<UserState | null> {
  const account = useAccount();
  return useQuery({ queryKey: ['user', 'state'], queryFn: () => getUserState(account) });
}
