import { minutesInHour } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SectionHeading } from '@/components/headers';
import { Row } from '@/components/layout';
import { spacing } from '@/constants/theme';
import { SLOT_MINUTES, type WeeklySlot } from '@/domain/tutor';
import {
  formatTimeRange,
  getDayTimes,
  includesAll,
  listStartTimes,
  setDayTimes,
  type TimeRange,
  toggleValues,
  WEEKDAYS,
} from '@/domain/weekly-hours';
import { useHoursLabel } from '@/hooks/teaching/use-hours-label';
import { useWeekdayLabel } from '@/hooks/teaching/use-weekday-label';

import { CopyDaySheet } from './copy-day-sheet';
import { CellRow, ToggleCell } from './toggle-cell';

const PRESETS: TimeRange[] = [
  { startTime: '09:00', endTime: '12:00' },
  { startTime: '13:00', endTime: '17:00' },
  { startTime: '18:00', endTime: '21:00' },
];

const PERIODS = [
  { name: 'morning', startTime: '06:00', endTime: '12:00' },
  { name: 'afternoon', startTime: '12:00', endTime: '18:00' },
  { name: 'evening', startTime: '18:00', endTime: '24:00' },
  { name: 'night', startTime: '00:00', endTime: '06:00' },
] as const;

const COLUMN_COUNT = 4;

interface WeeklyHoursEditorProps {
  weeklySlots: WeeklySlot[];
  weekday: number;
  onSelectWeekday(weekday: number): void;
  onChange(weeklySlots: WeeklySlot[]): void;
}

/** Edits the half hours of `weekday`. */
export function WeeklyHoursEditor({
  weeklySlots,
  weekday,
  onSelectWeekday,
  onChange,
}: WeeklyHoursEditorProps): ReactElement {
  const { t } = useTranslation();
  const getWeekdayLabel = useWeekdayLabel();
  const getHoursLabel = useHoursLabel();
  const [isCopying, setIsCopying] = useState(false);
  const dayTimes = getDayTimes(weeklySlots, weekday);
  const changeDay = (times: string[]): void => onChange(setDayTimes(weeklySlots, [weekday], times));

  return (
    <>
      <CellRow>
        {WEEKDAYS.map((day) => {
          const count = getDayTimes(weeklySlots, day).length;
          const hours = (count * SLOT_MINUTES) / minutesInHour;
          return (
            <ToggleCell
              key={day}
              role="tab"
              text={getWeekdayLabel(day)}
              caption={count > 0 ? t('teaching.availability.hourCount', { hours }) : '–'}
              label={t('teaching.availability.dayTab', { weekday: getWeekdayLabel(day), count })}
              isOn={day === weekday}
              onPress={() => onSelectWeekday(day)}
            />
          );
        })}
      </CellRow>
      <Card style={styles.dayCard}>
        <AppText variant="label">{`${getWeekdayLabel(weekday)} · ${getHoursLabel(dayTimes)}`}</AppText>
        <Row isWrapping style={styles.dayActions}>
          <Button
            variant="text"
            icon="copy-outline"
            label={t('teaching.availability.copyDay')}
            onPress={() => setIsCopying(true)}
          />
          <Button
            variant="text"
            label={t('teaching.availability.clearDay')}
            isDisabled={dayTimes.length === 0}
            onPress={() => changeDay([])}
          />
        </Row>
      </Card>
      <SectionHeading title={t('teaching.availability.presets')} />
      <CellRow>
        {PRESETS.map((preset) => (
          <ToggleCell
            key={preset.startTime}
            text={formatTimeRange(preset)}
            isOn={includesAll(dayTimes, listStartTimes(preset))}
            onPress={() => changeDay(toggleValues(dayTimes, listStartTimes(preset)))}
          />
        ))}
      </CellRow>
      {PERIODS.map((period) => (
        <PeriodGrid key={period.name} period={period} dayTimes={dayTimes} onChange={changeDay} />
      ))}
      {isCopying && (
        <CopyDaySheet
          weekday={weekday}
          dayTimes={dayTimes}
          onCopy={(weekdays) => onChange(setDayTimes(weeklySlots, weekdays, dayTimes))}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}

interface PeriodGridProps {
  period: (typeof PERIODS)[number];
  dayTimes: string[];
  onChange(dayTimes: string[]): void;
}

function PeriodGrid({ period, dayTimes, onChange }: PeriodGridProps): ReactElement {
  const { t } = useTranslation();
  const startTimes = listStartTimes(period);
  const rows = Array.from({ length: startTimes.length / COLUMN_COUNT }, (_, index) =>
    startTimes.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
  return (
    <>
      <SectionHeading title={t(`teaching.availability.periods.${period.name}`)} />
      <View>
        {rows.map((row) => (
          <CellRow key={row[0]}>
            {row.map((time) => (
              <ToggleCell
                key={time}
                text={time}
                isOn={dayTimes.includes(time)}
                onPress={() => onChange(toggleValues(dayTimes, [time]))}
              />
            ))}
          </CellRow>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dayCard: { gap: 0, paddingBottom: spacing.xs },
  dayActions: { gap: 0, justifyContent: 'space-between', marginHorizontal: -spacing.sm },
});
