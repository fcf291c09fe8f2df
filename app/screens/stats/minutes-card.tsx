import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { SegmentedControl } from '@/components/segmented-control';
import { colors } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { HISTORY_DAY_COUNT, type Stats } from '@/services/stats/stats-service';

import { BarChart } from './bar-chart';
import { StepperRow } from './stepper-row';

const WEEK_DAY_COUNT = 7;
/** Away from the edges and each other, so that the dates fit on a narrow phone. */
const MONTH_LABEL_INDEXES = [4, 14, 24];

export function MinutesCard({ today, dailyMinutes }: Stats): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const days = dailyMinutes.slice(-dayCount);
  const isWeek = dayCount === WEEK_DAY_COUNT;
  const total = days.reduce((sum, { value }) => sum + value, 0);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const highlightedIndex = selectedIndex === -1 ? dayCount - 1 : selectedIndex;
  const selectDay = (index: number): void => setSelectedDate(days[index]?.date ?? null);

  const getAxisLabel = (date: string, index: number): string | null => {
    if (isWeek) return date === today ? t('stats.today') : formatDate(date, 'weekday');
    return MONTH_LABEL_INDEXES.includes(index) ? formatDate(date, 'day') : null;
  };
  const bars = days.map(({ date, value }, index) => ({
    value,
    axisLabel: getAxisLabel(date, index),
    description: t('stats.dayMinutes', { day: formatDate(date, 'day'), count: value }),
  }));

  return (
    <Card>
      <Row gap="sm" isWrapping>
        <AppText role="heading" variant="label" face="bold" style={styles.title}>
          {t('stats.dailyMinutes')}
        </AppText>
        <View style={styles.ranges}>
          <SegmentedControl
            tone="stats"
            choices={[WEEK_DAY_COUNT, HISTORY_DAY_COUNT].map((count) => ({
              value: count,
              label: t('stats.range', { count }),
            }))}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
      </Row>
      <BarChart bars={bars} tone="stats" highlightedIndex={highlightedIndex} onSelect={selectDay} />
      {!isWeek && (
        // A month's bars are narrower than a finger, so these buttons reach each of them.
        <StepperRow
          previousLabel={t('stats.previousDay')}
          nextLabel={t('stats.nextDay')}
          hasPrevious={highlightedIndex > 0}
          hasNext={highlightedIndex < dayCount - 1}
          onStep={(offset) => selectDay(highlightedIndex + offset)}
        >
          <AppText variant="label">{bars[highlightedIndex]?.description}</AppText>
        </StepperRow>
      )}
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('stats.rangeSummary', { total, average: Math.round(total / dayCount) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  ranges: { flexGrow: 1, flexBasis: 168 },
});
