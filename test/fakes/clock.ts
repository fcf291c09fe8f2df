import { TZDate } from '@date-fns/tz';

/** Returns a zone in which it is now about noon, so that no test crosses midnight by chance. */
export function getMiddayTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** A clock that starts at the real time and moves only when told to. */
export class FakeClock {
  instant = Date.now();
  timeZone = getMiddayTimeZone();

  now = (): number => this.instant;
  getTimeZone = (): string => this.timeZone;
  toDate = (instant: number): Date => new TZDate(instant, this.timeZone);

  advance(durationMs: number): void {
    this.instant += durationMs;
  }
}
