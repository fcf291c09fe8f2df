import { addLocalDays } from './local-date';
import { SLOT_MINUTES, type TutorHours, type WeeklySlot } from './tutor';

const MINUTES_PER_HOUR = 60;
const SLOTS_PER_DAY = (24 * MINUTES_PER_HOUR) / SLOT_MINUTES;
/** The date in the card's time zone can be this many days behind the phone's. */
const MAX_DATE_LAG_DAYS = 2;

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Wall-clock `HH:mm`. `endTime` is exclusive, and is `24:00` at the end of the day. */
export interface TimeRange {
  startTime: string;
  endTime: string;
}

function formatSlotTime(slotIndex: number): string {
  const minuteCount = slotIndex * SLOT_MINUTES;
  return [Math.floor(minuteCount / MINUTES_PER_HOUR), minuteCount % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

const START_TIMES = Array.from({ length: SLOTS_PER_DAY }, (_, index) => formatSlotTime(index));

export function listStartTimes({ startTime, endTime }: TimeRange): string[] {
  return START_TIMES.filter((time) => startTime <= time && time < endTime);
}

export function formatTimeRange({ startTime, endTime }: TimeRange): string {
  return `${startTime}–${endTime}`;
}

/** Merges consecutive `startTimes` into ascending ranges. */
export function listTimeRanges(startTimes: string[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const [index, startTime] of START_TIMES.entries()) {
    if (!startTimes.includes(startTime)) continue;
    const endTime = formatSlotTime(index + 1);
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.endTime === startTime) lastRange.endTime = endTime;
    else ranges.push({ startTime, endTime });
  }
  return ranges;
}

export function getDayTimes(weeklySlots: WeeklySlot[], weekday: number): string[] {
  return weeklySlots.filter((slot) => slot.weekday === weekday).map((slot) => slot.startTime);
}

/** Replaces the times of each of `weekdays`. The result is sorted, so equal weeks serialize equally. */
export function setDayTimes(
  weeklySlots: WeeklySlot[],
  weekdays: number[],
  startTimes: string[],
): WeeklySlot[] {
  return WEEKDAYS.flatMap((weekday) => {
    const dayTimes = weekdays.includes(weekday) ? startTimes : getDayTimes(weeklySlots, weekday);
    return [...new Set(dayTimes)].sort().map((startTime) => ({ weekday, startTime }));
  });
}

export function includesAll<Value>(values: Value[], subset: Value[]): boolean {
  return subset.every((value) => values.includes(value));
}

/** Removes `group` from `values` when all of it is present, and otherwise adds what is missing. */
export function toggleValues<Value>(values: Value[], group: Value[]): Value[] {
  if (includesAll(values, group)) return values.filter((value) => !group.includes(value));
  return [...new Set([...values, ...group])];
}

/** Sorts both lists, and drops the days off that have ended in every time zone by `today`. */
export function normalizeHours({ weeklySlots, daysOff }: TutorHours, today: string): TutorHours {
  const earliestDate = addLocalDays(today, -MAX_DATE_LAG_DAYS);
  return {
    weeklySlots: setDayTimes(weeklySlots, [], []),
    daysOff: daysOff.filter((date) => date >= earliestDate).sort(),
  };
}
