import { createContext } from 'react';

import type { Profile } from '@/domain/profile';
import type { StudyPlan } from '@/domain/study-plan';
import type { Wallet } from '@/domain/wallet';
import type { Account } from '@/services/account';
import type { UserState } from '@/services/profile-service';

import { useRequiredContext } from './required-context';

export const AccountContext = createContext<Account | null>(null);
export const UserStateContext = createContext<UserState | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useUserState(): UserState {
  return useRequiredContext(UserStateContext, 'UserStateContext');
}

export function useProfile(): Profile {
  return useUserState().profile;
}

export function useWallet(): Wallet {
  return useUserState().wallet;
}

/** Only for a learner's screens after onboarding. */
export function useStudyPlan(): StudyPlan {
  const { plan } = useUserState();
  if (!plan) throw new Error('useStudyPlan was called for a user who has no study plan');
  return plan;
}
