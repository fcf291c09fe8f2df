import { addLocalDays } from './local-date';

/**
 * Counts the consecutive dates that end today or yesterday. They may also end tomorrow,
 * because a learner who checks in and then travels west returns to the previous date.
 */
export function calculateStreak(checkInDates: string[], today: string): number {
  const dates = new Set(checkInDates);
  const lastDate = [1, 0, -1]
    .map((dayOffset) => addLocalDays(today, dayOffset))
    .find((date) => dates.has(date));
  if (lastDate === undefined) return 0;

  let streak = 1;
  while (dates.has(addLocalDays(lastDate, -streak))) streak += 1;
  return streak;
}
