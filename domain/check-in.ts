import { millisecondsInDay } from 'date-fns/constants';

/** A `YYYY-MM-DD` string parses as UTC midnight, so consecutive dates differ by exactly 1. */
function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}

/**
 * Counts the consecutive dates that end today or yesterday. They may also end tomorrow,
 * because a learner who checks in and then travels west returns to the previous date.
 */
export function calculateStreak(checkInDates: string[], today: string): number {
  const days = new Set(checkInDates.map(toDayNumber));
  const lastDay = [1, 0, -1]
    .map((dayOffset) => toDayNumber(today) + dayOffset)
    .find((day) => days.has(day));
  if (lastDay === undefined) return 0;

  let streak = 1;
  while (days.has(lastDay - streak)) streak += 1;
  return streak;
}
