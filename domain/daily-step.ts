export type DailyStep = 'start' | 'resume' | 'checkIn' | 'review' | 'done';

interface DayState {
  newWordsLeft: number;
  dueReviewCount: number;
  learnedTodayCount: number;
  isCheckedIn: boolean;
}

/** Returns what the learner should do next today. */
export function getDailyStep(day: DayState): DailyStep {
  const hasWordsLeft = day.newWordsLeft + day.dueReviewCount > 0;
  if (day.isCheckedIn) return hasWordsLeft ? 'review' : 'done';
  if (!hasWordsLeft) return 'checkIn';
  return day.learnedTodayCount > 0 ? 'resume' : 'start';
}
