import { addLocalDays, countDaysBetween } from './local-date';
import { calculateFinishDate, MAX_DAILY_NEW } from './study-plan';

export interface PlanPace {
  today: string;
  /** The words of the active book that are neither learned nor already known. */
  unseenCount: number;
  /** The part of `unseenCount` that today's quota still allows. */
  newWordsLeft: number;
  /** The quota from tomorrow on. */
  dailyNew: number;
}

export type ExamForecast =
  | { status: 'past' | 'today' }
  | { status: 'finished' | 'unreachable'; dayCount: number }
  /** `requiredQuota`, from tomorrow on, finishes the book on the day before the exam. */
  | { status: 'onTrack' | 'behind'; dayCount: number; requiredQuota: number };

/** Returns the date of the book's last new word, or null if none is left. */
export function forecastFinishDate(pace: PlanPace): string | null {
  const { today, unseenCount, newWordsLeft, dailyNew } = pace;
  if (unseenCount === 0) return null;
  return calculateFinishDate(unseenCount - newWordsLeft, dailyNew, addLocalDays(today, 1));
}

export function forecastExam(pace: PlanPace, examDate: string): ExamForecast {
  const dayCount = countDaysBetween(pace.today, examDate);
  if (dayCount <= 0) return { status: dayCount === 0 ? 'today' : 'past' };

  const laterWordCount = pace.unseenCount - pace.newWordsLeft;
  if (laterWordCount === 0) return { status: 'finished', dayCount };

  // Neither today nor the exam day is among the later study days.
  const studyDayCount = dayCount - 1;
  if (laterWordCount > studyDayCount * MAX_DAILY_NEW) return { status: 'unreachable', dayCount };

  const requiredQuota = Math.ceil(laterWordCount / studyDayCount);
  return { status: requiredQuota <= pace.dailyNew ? 'onTrack' : 'behind', dayCount, requiredQuota };
}
