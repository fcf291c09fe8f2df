import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { colors } from '@/constants/theme';
import type { ExamForecast } from '@/domain/plan-forecast';
import { MAX_DAILY_NEW } from '@/domain/study-plan';
import { useQuotaChange } from '@/hooks/use-study-plan-actions';

interface ExamCardProps {
  forecast: ExamForecast;
  /** A locked book gives no new words, so no quota would finish it. */
  isBookLocked: boolean;
}

export function ExamCard({ forecast, isBookLocked }: ExamCardProps): ReactElement {
  const { t } = useTranslation();
  const quotaChange = useQuotaChange();
  if (!('dayCount' in forecast)) {
    return <Notice icon="calendar" text={t(`plan.exam.${forecast.status}`)} />;
  }
  const { status, dayCount } = forecast;
  const quota = 'requiredQuota' in forecast ? forecast.requiredQuota : MAX_DAILY_NEW;
  const isInTime = status === 'onTrack' || status === 'finished';

  return (
    <Card>
      <Row accessible aria-label={`${dayCount} ${t('plan.exam.countdown', { count: dayCount })}`}>
        <AppText variant="display" color={isInTime ? colors.accent : colors.warning}>
          {dayCount}
        </AppText>
        <Column isFlexible>
          <AppText variant="subheading">{t('plan.exam.countdown', { count: dayCount })}</AppText>
        </Column>
      </Row>
      {!isBookLocked && (
        <AppText color={colors.textSecondary}>{t(`plan.exam.${status}`, { quota })}</AppText>
      )}
      {!isBookLocked && status === 'behind' && (
        <Button
          isCompact
          label={t('plan.exam.applyQuota', { quota })}
          onPress={() => quotaChange.mutate(quota)}
        />
      )}
    </Card>
  );
}
