const IDLE_TIMEOUT_MS = 60_000;

/** Measures study time, which pauses `IDLE_TIMEOUT_MS` after the last activity. */
export class StudyTimer {
  private lastActivityAt: number;
  private elapsedMs = 0;
  private measuredUntil: number;

  constructor(startAt: number) {
    this.lastActivityAt = startAt;
    this.measuredUntil = startAt;
  }

  recordActivity(now: number): void {
    this.measureUntil(now);
    this.lastActivityAt = now;
  }

  /** Returns the whole seconds studied since the previous call. */
  takeElapsedSeconds(now: number): number {
    this.measureUntil(now);
    const seconds = Math.floor(this.elapsedMs / 1000);
    this.elapsedMs -= seconds * 1000;
    return seconds;
  }

  private measureUntil(now: number): void {
    const activeUntil = Math.min(now, this.lastActivityAt + IDLE_TIMEOUT_MS);
    this.elapsedMs += Math.max(0, activeUntil - this.measuredUntil);
    this.measuredUntil = now;
  }
}
