import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { colors } from '@/constants/theme';
import { countDaysBetween } from '@/domain/local-date';
import { forecastFinishDate, type PlanPace } from '@/domain/plan-forecast';
import { formatPlanProgress } from '@/domain/study-plan';
import { useDateFormat } from '@/hooks/use-date-format';
import type { DailyStatus } from '@/hooks/words/use-daily-status';

import { BookCover } from '../words/book-cover';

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
    <Card>
      <Row>
        <BookCover book={book} />
        <Column gap="sm" isFlexible>
          <AppText variant="subheading">{book.title}</AppText>
          <ProgressBar tone="words" value={coveredCount} max={book.wordCount} label={book.title} />
          <AppText variant="caption" color={colors.textSecondary}>
            {t('words.learnedOf', { learned: coveredCount, total: book.wordCount })}
          </AppText>
        </Column>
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
