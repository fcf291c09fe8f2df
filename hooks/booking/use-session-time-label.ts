import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/dependencies-context';
import { countDaysBetween, formatLocalDate } from '@/domain/local-date';

import { useDateFormat } from '../use-date-format';
import { useToday } from '../use-today';

/** Returns a function that names the day of an instant: today, tomorrow, a weekday or a date. */
export function useDayLabel(): (instant: number) => string {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const formatDate = useDateFormat();
  const today = useToday();

  return (instant) => {
    const date = formatLocalDate(clock.toDate(instant));
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('booking.days.yesterday');
    if (dayOffset === 0) return t('booking.days.today');
    if (dayOffset === 1) return t('booking.days.tomorrow');
    if (dayOffset > 0 && dayOffset < daysInWeek) return formatDate(date, 'weekday');
    const isInEarlierYear = date.slice(0, 4) < today.slice(0, 4);
    return formatDate(date, isInEarlierYear ? 'date' : 'day');
  };
}

/** Returns a function that labels a start time in the phone's time zone, as in "Today 20:30". */
export function useSessionTimeLabel(): (startAt: number) => string {
  const getDayLabel = useDayLabel();
  const formatDate = useDateFormat();
  return (startAt) => `${getDayLabel(startAt)} ${formatDate(startAt, 'time')}`;
}
