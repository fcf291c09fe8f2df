import { formatLocalDate } from '@/domain/local-date';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  /** Returns a `Date` whose local getters read in the phone's time zone. */
  toDate(instant: number): Date;
}

export function getToday(clock: Clock): string {
  return formatLocalDate(clock.toDate(clock.now()));
}
