import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useIsOnline } from '@/contexts/dependencies-context';

/** For screens that keep working offline. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice icon="cloud-offline" text={t('common.offlineNotice')} />;
}
