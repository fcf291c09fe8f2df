import { useTranslation } from 'react-i18next';

import { formatTimeRange, listTimeRanges } from '@/domain/weekly-hours';

/** Returns a function that describes a day's start times, as in "09:00–12:00, 19:00–20:30". */
export function useHoursLabel(): (startTimes: string[]) => string {
  const { t } = useTranslation();
  return (startTimes) =>
    listTimeRanges(startTimes).map(formatTimeRange).join(', ') ||
    t('teaching.availability.unavailable');
}
