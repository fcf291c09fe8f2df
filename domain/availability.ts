// Server only: @date-fns/tz does not run on Hermes.
import { tzOffset } from '@date-fns/tz';
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import type { WeeklySlot } from './tutor';

/** Every UTC offset in use is a multiple of this, so every slot starts on one. */
const STEP_MS = minutesToMilliseconds(15);
/** The largest DST shift in use. */
const MAX_CLOCK_SHIFT_MS = hoursToMilliseconds(2);

export interface Availability {
  timeZone: string;
  weeklySlots: WeeklySlot[];
  daysOff?: string[];
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Returns a date whose UTC fields are the wall-clock time of `instant` in `timeZone`. */
function getWallClock(timeZone: string, instant: number): Date {
  return new Date(instant + minutesToMilliseconds(tzOffset(timeZone, new Date(instant))));
}

/**
 * Returns the ascending start instants from `rangeStart` up to, but excluding, `rangeEnd`.
 * A time that DST skips has no slot, and a time that it repeats has only the first.
 */
export function expandWeeklySlots(
  { timeZone, weeklySlots, daysOff = [] }: Availability,
  rangeStart: number,
  rangeEnd: number,
): number[] {
  const offeredTimes = new Set(weeklySlots.map((slot) => `${slot.weekday} ${slot.startTime}`));
  const visitedTimes = new Set<number>();
  const startInstants: number[] = [];

  // The scan starts early to recognize a repeated time whose first occurrence precedes the range.
  const scanStart = Math.floor((rangeStart - MAX_CLOCK_SHIFT_MS) / STEP_MS) * STEP_MS;
  for (let instant = scanStart; instant < rangeEnd; instant += STEP_MS) {
    const wallClock = getWallClock(timeZone, instant);
    if (visitedTimes.has(wallClock.getTime())) continue;
    visitedTimes.add(wallClock.getTime());

    const isoText = wallClock.toISOString();
    const isOffered = offeredTimes.has(`${wallClock.getUTCDay() || 7} ${isoText.slice(11, 16)}`);
    if (instant >= rangeStart && isOffered && !daysOff.includes(isoText.slice(0, 10))) {
      startInstants.push(instant);
    }
  }
  return startInstants;
}
