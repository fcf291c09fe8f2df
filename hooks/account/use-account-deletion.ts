import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/contexts/overlay-context';
import { deleteAccount } from '@/services/account-removal-service';

import { useAction } from '../use-action';

/** Asks once more, then deletes the account, which returns the app to sign-in. */
export function useAccountDeletion(): { requestDeletion(): Promise<void>; isDeleting: boolean } {
  const { t } = useTranslation();
  const { showDialog, showToast } = useOverlays();
  const deletion = useAction(async (account) => {
    await deleteAccount(account);
    showToast({ text: t('account.deleted') });
  });

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('account.confirmTitle'),
      message: t('account.confirmMessage'),
      confirmLabel: t('account.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };
  return { requestDeletion, isDeleting: deletion.isPending };
}
