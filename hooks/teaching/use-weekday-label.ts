import { addLocalDays } from '@/domain/local-date';

import { useDateFormat } from '../use-date-format';

const REFERENCE_SUNDAY = '2025-01-05';

/** Returns a function that names a weekday, of which 1 is Monday. */
export function useWeekdayLabel(): (weekday: number) => string {
  const formatDate = useDateFormat();
  return (weekday) => formatDate(addLocalDays(REFERENCE_SUNDAY, weekday), 'weekday');
}
