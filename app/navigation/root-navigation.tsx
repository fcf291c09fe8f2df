import { createStaticNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { AccountContext, UserStateContext } from '@/contexts/account-context';
import { useOpenedAccount } from '@/hooks/use-opened-account';
import { useSignedInUser } from '@/hooks/use-signed-in-user';
import { useUserStateQuery } from '@/hooks/use-user-state-query';

import { FirstSyncScreen } from '../screens/onboarding/first-sync-screen';
import { OnboardingScreen } from '../screens/onboarding/onboarding-screen';
import { NAVIGATION_THEME } from './options';
import { LearnerStack, SignedOutStack } from './stacks';

const SignedOutNavigation = createStaticNavigation(SignedOutStack);
const LearnerNavigation = createStaticNavigation(LearnerStack);

/** Chooses between sign-in, the first sync, onboarding and the signed-in app. */
export function RootNavigation(): ReactElement {
  const user = useSignedInUser();
  if (!user) return <SignedOutNavigation theme={NAVIGATION_THEME} />;
  return <AccountGate key={user.uid} uid={user.uid} />;
}

function AccountGate({ uid }: { uid: string }): ReactElement {
  const { data: account, error, refetch } = useOpenedAccount(uid);
  if (!account) return <OpeningScreen error={error} onRetry={refetch} />;
  return (
    <AccountContext value={account}>
      <UserStateGate />
    </AccountContext>
  );
}

function UserStateGate(): ReactElement {
  const { data: userState, error, refetch } = useUserStateQuery();
  if (userState === undefined) return <OpeningScreen error={error} onRetry={refetch} />;
  if (userState === null) return <FirstSyncScreen />;
  return (
    <UserStateContext value={userState}>
      {userState.plan ? <LearnerNavigation theme={NAVIGATION_THEME} /> : <OnboardingScreen />}
    </UserStateContext>
  );
}

function OpeningScreen({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement {
  return <Screen>{error && <ErrorState error={error} onRetry={() => onRetry()} />}</Screen>;
}
