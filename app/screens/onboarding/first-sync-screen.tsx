import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Logo } from '@/components/logo';
import { ErrorState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import { useSignOut } from '@/hooks/use-sign-out';

/** Shown on a new phone until the user's progress and the dictionary have arrived. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const error = useStore(sync.activity, (activity) => activity.error);
  const signOut = useSignOut();

  const signOutButton = (
    <Button variant="text" label={t('auth.signOut')} onPress={() => signOut.mutate()} />
  );

  if (error) {
    return (
      <Screen footer={signOutButton}>
        <ErrorState error={error} onRetry={() => void sync.syncAll()} />
      </Screen>
    );
  }
  return (
    <Screen footer={signOutButton}>
      <Column isFlexible isCentered>
        <Logo size={120} />
        <AppText role="heading" variant="heading" isCentered>
          {t('auth.preparingTitle')}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t('auth.preparingHint')}
        </AppText>
        <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
      </Column>
    </Screen>
  );
}
