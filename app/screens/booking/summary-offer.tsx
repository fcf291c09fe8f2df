import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card, Divider } from '@/components/card';
import { CheckboxMark } from '@/components/checkbox-mark';
import { Column, Row } from '@/components/layout';
import { Skeleton } from '@/components/query-view';
import { Touchable } from '@/components/touchable';
import { colors, sizes } from '@/constants/theme';
import type { BookingForm } from '@/hooks/booking/use-booking-form';

import { RetryNotice } from './retry-notice';
import { SummaryDetails } from './summary-details';

/** The offer to share the learner's summary, above what it would share. */
export function SummaryOffer({ form }: { form: BookingForm }): ReactElement {
  const { t } = useTranslation();
  const { summaryQuery, isSummaryShared, setIsSummaryShared, isLocked } = form;
  if (!summaryQuery.data) {
    return summaryQuery.error ? <RetryNotice query={summaryQuery} /> : <Skeleton heights={[140]} />;
  }
  return (
    <Card isHighlighted={isSummaryShared}>
      <Touchable
        role="checkbox"
        aria-checked={isSummaryShared}
        disabled={isLocked}
        onPress={() => setIsSummaryShared(!isSummaryShared)}
      >
        <Row style={{ minHeight: sizes.touchTarget }}>
          <CheckboxMark isChecked={isSummaryShared} />
          <Column gap="xs" isFlexible>
            <AppText variant="label">{t('booking.summary.share')}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('booking.summary.shareHint')}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <Divider />
      <SummaryDetails summary={summaryQuery.data} />
    </Card>
  );
}
