import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { deleteAccount } from '@/services/account-removal-service';

import { type Action, useAction } from '../use-action';

/** Asks once more, then deletes the account, which returns the app to sign-in. */
export function useAccountDeletion(): Action {
  const { t } = useTranslation();
  const { showDialog, showToast } = useOverlays();

  return useAction(async (account) => {
    const isConfirmed = await showDialog({
      title: t('account.confirmTitle'),
      message: t('account.confirmMessage'),
      confirmLabel: t('account.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(account);
    showToast({ text: t('account.deleted') });
  });
}
