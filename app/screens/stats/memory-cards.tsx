import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FINAL_STAGE } from '@/domain/review';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Stats } from '@/services/stats/stats-service';

import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';

export function StageCard({ stageCounts }: Stats): ReactElement {
  const { t } = useTranslation();
  const bars = stageCounts.map((count, stage) => ({
    value: count,
    axisLabel: String(stage),
    description: t('stats.stageWords', { stage, count }),
  }));
  return (
    <ChartCard title={t('stats.stages')} hint={t('stats.stagesHint', { stage: FINAL_STAGE })}>
      <BarChart bars={bars} tone="words" />
    </ChartCard>
  );
}

export function DueReviewsCard({ today, dueReviews }: Stats): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const bars = dueReviews.map(({ date, value }) => ({
    value,
    axisLabel: date === today ? t('stats.today') : formatDate(date, 'weekday'),
    description: t('stats.dayReviews', { day: formatDate(date, 'day'), count: value }),
  }));
  return (
    <ChartCard
      title={t('stats.dueReviews', { count: bars.length })}
      hint={t('stats.dueReviewsHint')}
    >
      <BarChart bars={bars} tone="listening" highlightedIndex={0} />
    </ChartCard>
  );
}
