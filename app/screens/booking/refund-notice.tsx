import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { colors } from '@/constants/theme';
import { isRefundable, REFUND_CUTOFF_MS } from '@/domain/session';
import { useSessionTimeLabel } from '@/hooks/booking/use-session-time-label';
import { useNow } from '@/hooks/use-now';

/** The cancellation rule, as it applies now to a session at `startAt`. */
export function RefundNotice({ startAt }: { startAt: number }): ReactElement {
  const { t } = useTranslation();
  const time = useSessionTimeLabel()(startAt - REFUND_CUTOFF_MS);
  if (!isRefundable(startAt, useNow())) {
    return <Notice icon="warning" text={t('booking.confirmation.noRefundRule')} />;
  }
  return (
    <Notice
      icon="shield-checkmark"
      iconColor={colors.accent}
      text={t('booking.confirmation.refundRule', { time })}
    />
  );
}
