import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import type { QueryState } from '@/domain/query-state';
import { getErrorMessage } from '@/locales/error-message';

/** Shows the error of a load that fills only a part of the screen. */
export function RetryNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Notice
      icon="alert-circle"
      text={getErrorMessage(t, query.error)}
      action={<Button variant="text" label={t('common.retry')} onPress={() => query.refetch()} />}
    />
  );
}
