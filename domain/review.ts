import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

export type Grade = 'know' | 'vague' | 'forgot';

export interface ReviewState {
  /** 0 is unlearned; 1 to `FINAL_STAGE` each have an interval. */
  stage: number;
  lapses: number;
  status: 'new' | 'learning' | 'mastered';
}

export interface ReviewSchedule extends ReviewState {
  nextReviewAt: number | null;
}

const STAGE_INTERVALS_MS = [
  minutesToMilliseconds(5),
  minutesToMilliseconds(30),
  hoursToMilliseconds(12),
  ...[1, 2, 4, 7, 15].map((dayCount) => hoursToMilliseconds(24 * dayCount)),
];
const VAGUE_INTERVAL_MS = hoursToMilliseconds(12);

export const FINAL_STAGE = STAGE_INTERVALS_MS.length;
export const UNSEEN_WORD: ReviewState = { stage: 0, lapses: 0, status: 'new' };

function enterStage(stage: number, lapses: number, now: number): ReviewSchedule {
  const intervalMs = STAGE_INTERVALS_MS[stage - 1];
  if (intervalMs === undefined) {
    throw new RangeError(`stage must be from 1 to ${FINAL_STAGE}, received ${stage}`);
  }
  return { stage, lapses, status: 'learning', nextReviewAt: now + intervalMs };
}

/** Returns the schedule of a word that is answered with `grade` at `now`. */
export function scheduleReview(state: ReviewState, grade: Grade, now: number): ReviewSchedule {
  const { stage, lapses, status } = state;
  if (grade === 'forgot') return enterStage(1, lapses + 1, now);
  if (grade === 'vague' && status !== 'mastered') {
    return { stage, lapses, status: 'learning', nextReviewAt: now + VAGUE_INTERVAL_MS };
  }
  if (stage === FINAL_STAGE) return { stage, lapses, status: 'mastered', nextReviewAt: null };
  return enterStage(stage + 1, lapses, now);
}

/**
 * Like `scheduleReview`, for a word that may be unseen (`schedule` is null) or not yet due.
 * Returns null when the answer changes nothing: practice ahead of time never postpones a review.
 */
export function scheduleAnswer(
  schedule: ReviewSchedule | null,
  grade: Grade,
  now: number,
): ReviewSchedule | null {
  if (schedule === null) return scheduleReview(UNSEEN_WORD, grade, now);

  const next = scheduleReview(schedule, grade, now);
  if (grade === 'forgot') return next;
  if (schedule.nextReviewAt === null) return null;
  if (schedule.nextReviewAt <= now) return next;
  return grade === 'vague' && now + VAGUE_INTERVAL_MS < schedule.nextReviewAt ? next : null;
}
