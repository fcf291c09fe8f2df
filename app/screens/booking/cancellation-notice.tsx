import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useCancellationNotice } from '@/hooks/booking/use-cancellation-notice';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';

/** Says that the other party has cancelled a future session, until the user dismisses it. */
export function CancellationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const getTimeLabel = useSessionTimeLabel();
  const { session, dismissal } = useCancellationNotice();
  if (!session?.cancelledBy) return null;

  const { cancelledBy, startAt } = session;
  const name = session[`${cancelledBy}Name`] ?? t(`live.names.${cancelledBy}`);
  return (
    <Notice
      icon="calendar"
      text={t(`booking.cancellation.notices.${cancelledBy}`, { name, time: getTimeLabel(startAt) })}
      action={
        <Button
          variant="text"
          label={t('booking.cancellation.dismiss')}
          onPress={() => dismissal.mutate(session)}
        />
      }
    />
  );
}
