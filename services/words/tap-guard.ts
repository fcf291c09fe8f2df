import type { Clock } from '../clock';

/** A second tap within this time is a bounce, not an answer to the next card. */
const DOUBLE_TAP_MS = 250;

/** Returns a function that is false when it is called within `DOUBLE_TAP_MS` of an accepted tap. */
export function createTapGuard(clock: Clock): () => boolean {
  let lastTapAt = 0;
  return () => {
    const now = clock.now();
    if (Math.abs(now - lastTapAt) < DOUBLE_TAP_MS) return false;
    lastTapAt = now;
    return true;
  };
}
