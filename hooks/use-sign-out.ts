import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { pushBeforeSignOut } from '@/services/sign-out-service';

import { type Action, useAction } from './use-action';

/** Uploads what it can, asks, then signs out. The user's database stays for their next sign-in. */
export function useSignOut(): Action {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();

  return useAction(async (account) => {
    const count = await pushBeforeSignOut(account);
    const isConfirmed = await showDialog({
      title: t('auth.signOutTitle'),
      message: count > 0 ? t('auth.signOutUnsynced', { count }) : t('auth.signOutSynced'),
      confirmLabel: t('auth.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await account.signOut('requested');
  });
}
