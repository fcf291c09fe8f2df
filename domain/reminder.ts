import { minutesToMilliseconds } from 'date-fns';

import type { Session } from './session';

export const DAILY_REMINDER_ID = 'daily';
/** Followed by the session id. */
export const SESSION_REMINDER_ID_PREFIX = 'session-';
export const SESSION_REMINDER_LEAD_MINUTES = 10;
export const DEFAULT_REMINDER_TIME = '20:00';
/** iOS keeps 64 pending notifications, and the daily reminder needs one of them. */
const MAX_SESSION_REMINDER_COUNT = 60;
/** iOS rejects a trigger that is already past when the native call runs. */
const MIN_SCHEDULING_LEAD_MS = 5000;

/** Returns when the reminder for a session that starts at `startAt` is due. */
export function getSessionReminderTime(startAt: number): number {
  return startAt - minutesToMilliseconds(SESSION_REMINDER_LEAD_MINUTES);
}

/** Returns the booked sessions whose reminder is still ahead, the earliest first. */
export function selectSessionsToRemind<Item extends Pick<Session, 'status' | 'startAt'>>(
  sessions: Item[],
  now: number,
): Item[] {
  return sessions
    .filter(({ status }) => status === 'booked')
    .filter(({ startAt }) => getSessionReminderTime(startAt) - now >= MIN_SCHEDULING_LEAD_MS)
    .sort((first, second) => first.startAt - second.startAt)
    .slice(0, MAX_SESSION_REMINDER_COUNT);
}
