import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { countUnsyncedRows } from '@/services/sync/local-versions';

import { type Action, useAction } from './use-action';

/** Uploads what it can, asks, then signs out. The user's database stays for their next sign-in. */
export function useSignOut(): Action {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();

  return useAction(async ({ database, signOut, sync }) => {
    await sync.pushChanges();
    const { pendingCount, rejectedCount } = await countUnsyncedRows(database);
    const count = pendingCount + rejectedCount;
    const isConfirmed = await showDialog({
      title: t('auth.signOutTitle'),
      message: count > 0 ? t('auth.signOutUnsynced', { count }) : t('auth.signOutSynced'),
      confirmLabel: t('auth.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOut('requested');
  });
}
