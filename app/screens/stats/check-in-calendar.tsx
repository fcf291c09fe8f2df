import { addMonths, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Gradient } from '@/components/gradient';
import { colors, radii, spacing } from '@/constants/theme';
import { formatLocalDate, listWeekDates } from '@/domain/local-date';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Stats } from '@/services/stats/stats-service';

import { StepperRow } from './stepper-row';

const MONDAY = 1;
const DAY_SIZE = 32;
const THEME: CalendarProps['theme'] = {
  calendarBackground: colors.transparent,
  weekVerticalMargin: spacing.xs,
};

/** Returns the `YYYY-MM` of a local date. */
function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function CheckInCalendar({ today, checkInDates }: Stats): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const shownDate = formatLocalDate(addMonths(parseISO(today), monthOffset));
  const month = getMonth(shownDate);
  const monthDates = checkInDates.filter((date) => getMonth(date) === month);
  const markedDates = Object.fromEntries(
    [today, ...monthDates].map((date) => [
      date,
      { selected: monthDates.includes(date), today: date === today },
    ]),
  );

  return (
    <Card style={styles.card}>
      <StepperRow
        previousLabel={t('stats.previousMonth')}
        nextLabel={t('stats.nextMonth')}
        hasPrevious={checkInDates.some((date) => getMonth(date) < month)}
        hasNext={[today, ...checkInDates].some((date) => getMonth(date) > month)}
        onStep={(offset) => setMonthOffset(monthOffset + offset)}
      >
        <AppText role="heading" variant="label" face="bold">
          {formatDate(shownDate, 'month')}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('stats.monthCheckIns', { count: monthDates.length })}
        </AppText>
      </StepperRow>
      {/* The library's own header and month announcement follow a global locale, not the app's. */}
      <Calendar
        key={month}
        current={shownDate}
        firstDay={MONDAY}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        theme={THEME}
      />
    </Card>
  );
}

function WeekdayRow({ current }: { current: string }): ReactElement {
  const formatDate = useDateFormat();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekDates(current).map((date) => (
        <AppText
          key={date}
          variant="caption"
          color={colors.textSecondary}
          isCentered
          style={styles.weekday}
        >
          {formatDate(date, 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
}

interface CalendarDayProps {
  date?: DateData;
  marking?: { selected?: boolean; today?: boolean };
}

function CalendarDay({ date, marking }: CalendarDayProps): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  if (!date) return null;
  const isCheckedIn = marking?.selected ?? false;
  const day = formatDate(date.dateString, 'day');

  return (
    <View
      accessible
      aria-label={t(isCheckedIn ? 'words.dayCheckedIn' : 'words.dayNotCheckedIn', { day })}
      style={styles.day}
    >
      {isCheckedIn && <Gradient tone="words" style={styles.disc} />}
      {marking?.today && <View style={[styles.disc, styles.todayRing]} />}
      <AppText
        variant="caption"
        face={isCheckedIn ? 'bold' : 'regular'}
        color={isCheckedIn ? colors.textOnBright : colors.text}
        maxFontSizeMultiplier={1.2}
      >
        {date.day}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  day: { width: DAY_SIZE, height: DAY_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  todayRing: { borderWidth: 2, borderColor: colors.accent },
});
