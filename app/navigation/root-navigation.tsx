import { createStaticNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { AccountContext, UserStateContext, useUserState } from '@/contexts/account-context';
import { useReminderRemoval } from '@/hooks/reminders/use-reminder-removal';
import { usePurchaseRecovery } from '@/hooks/store/use-purchase-confirmation';
import { useOpenedAccount } from '@/hooks/use-opened-account';
import { useServerSync } from '@/hooks/use-server-sync';
import { useSignedInUser } from '@/hooks/use-signed-in-user';
import { useUserStateQuery } from '@/hooks/use-user-state-query';

import { FirstSyncScreen } from '../screens/onboarding/first-sync-screen';
import { OnboardingScreen } from '../screens/onboarding/onboarding-screen';
import { NAVIGATION_THEME } from './options';
import { LearnerStack, SignedOutStack, TutorStack } from './stacks';

const SignedOutNavigation = createStaticNavigation(SignedOutStack);
const LearnerNavigation = createStaticNavigation(LearnerStack);
const TutorNavigation = createStaticNavigation(TutorStack);

/** Chooses between sign-in, the first sync, onboarding and the signed-in app. */
export function RootNavigation(): ReactElement {
  const user = useSignedInUser();
  useReminderRemoval(user === null);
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
  usePurchaseRecovery();
  const { data: userState, error, refetch } = useUserStateQuery();
  // The first sync, and a tutor's schedule, have nothing to show without the server.
  useServerSync(userState === null || userState?.profile.role === 'tutor');
  if (userState === undefined) return <OpeningScreen error={error} onRetry={refetch} />;
  if (userState === null) return <FirstSyncScreen />;
  return (
    <UserStateContext value={userState}>
      <RoleNavigation />
    </UserStateContext>
  );
}

/** The profile is live, so a change of role takes effect while the app is open. */
function RoleNavigation(): ReactElement {
  const { profile, plan } = useUserState();
  if (profile.role === 'tutor') return <TutorNavigation theme={NAVIGATION_THEME} />;
  return plan ? <LearnerNavigation theme={NAVIGATION_THEME} /> : <OnboardingScreen />;
}

function OpeningScreen({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactElement {
  return <Screen>{error && <ErrorState error={error} onRetry={() => onRetry()} />}</Screen>;
}
