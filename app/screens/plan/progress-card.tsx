import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { colors, spacing } from '@/constants/theme';
import { countDaysBetween } from '@/domain/local-date';
import { forecastFinishDate, type PlanPace } from '@/domain/plan-forecast';
import { formatPlanProgress } from '@/domain/study-plan';
import { useDateFormat } from '@/hooks/use-date-format';
import type { DailyStatus } from '@/hooks/words/use-daily-status';

import { BookSummary } from '../words/book-card';

export function ProgressCard({
  status,
  pace,
}: {
  status: DailyStatus;
  pace: PlanPace;
}): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { book, coveredCount, unseenCount, isBookLocked } = status;
  const finishDate = isBookLocked ? null : forecastFinishDate(pace);
  const todayCount = pace.newWordsLeft > 0 ? 1 : 0;

  const describeFinish = (): string => {
    if (finishDate !== null)
      return t('words.quota.finishDate', { date: formatDate(finishDate, 'date') });
    return t(isBookLocked ? 'words.bookLocked' : 'words.bookFinished');
  };

  return (
    <Card style={{ gap: spacing.lg }}>
      <Row>
        <BookSummary progress={status} />
      </Row>
      <Row gap="xs">
        <Figure
          value={formatPlanProgress(coveredCount, book.wordCount)}
          label={t('plan.progress')}
        />
        <Figure value={unseenCount} label={t('plan.wordsLeft')} color={colors.warning} />
        <Figure
          value={finishDate === null ? '–' : countDaysBetween(pace.today, finishDate) + todayCount}
          label={t('plan.daysLeft')}
          color={colors.accent}
        />
      </Row>
      <Notice icon={isBookLocked ? 'lock-closed' : 'flag'} text={describeFinish()} />
    </Card>
  );
}
