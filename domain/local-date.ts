import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';
import { z } from 'zod';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export const localDateSchema = z.iso.date();

export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(localDate), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the Monday-to-Sunday dates of the week that contains `localDate`. */
export function listWeekDates(localDate: string): string[] {
  const daysSinceMonday = (parseISO(localDate).getDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addLocalDays(localDate, index - daysSinceMonday));
}
