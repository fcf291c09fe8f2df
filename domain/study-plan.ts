import { z } from 'zod';

import { addLocalDays, localDateSchema } from './local-date';
import type { Goal, LearnerStage } from './profile';

export const MIN_DAILY_NEW = 5;
export const MAX_DAILY_NEW = 50;
export const DEFAULT_DAILY_NEW = 20;
export const PLAYBACK_SPEEDS = [0.75, 1, 1.25] as const;

/** The id of a learner's only document in `studyPlans`. */
export const STUDY_PLAN_ID = 'current';

export const accentSchema = z.enum(['us', 'uk']);
export type Accent = z.infer<typeof accentSchema>;

const dailyNewSchema = z.int().min(MIN_DAILY_NEW).max(MAX_DAILY_NEW);

export const studyPlanSchema = z.object({
  wordBookId: z.string().min(1).max(100),
  dailyNew: dailyNewSchema,
  /** Replaces `dailyNew` from `pendingFromDate` on. */
  pendingDailyNew: dailyNewSchema.nullable(),
  pendingFromDate: localDateSchema.nullable(),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  accent: accentSchema,
  speed: z.literal(PLAYBACK_SPEEDS),
  examDate: localDateSchema.nullable(),
});
export type StudyPlan = z.infer<typeof studyPlanSchema>;

export function createStudyPlan(wordBookId: string, dailyNew: number): StudyPlan {
  return {
    wordBookId,
    dailyNew,
    pendingDailyNew: null,
    pendingFromDate: null,
    reminderTime: null,
    accent: 'us',
    speed: 1,
    examDate: null,
  };
}

/** Returns the new-word quota that applies on `date`. */
export function getDailyQuota(plan: StudyPlan, date: string): number {
  const { dailyNew, pendingDailyNew, pendingFromDate } = plan;
  if (pendingDailyNew === null || pendingFromDate === null) return dailyNew;
  return date >= pendingFromDate ? pendingDailyNew : dailyNew;
}

/** Returns `plan` with `dailyNew` taking effect on the day after `today`. */
export function changeDailyQuota(plan: StudyPlan, dailyNew: number, today: string): StudyPlan {
  const currentQuota = getDailyQuota(plan, today);
  const isUnchanged = dailyNew === currentQuota;
  return {
    ...plan,
    dailyNew: currentQuota,
    pendingDailyNew: isUnchanged ? null : dailyNew,
    pendingFromDate: isUnchanged ? null : addLocalDays(today, 1),
  };
}

/** Rounds down, so that only a finished book shows 100%. */
export function formatPlanProgress(coveredCount: number, wordCount: number): string {
  return `${Math.floor((coveredCount * 100) / wordCount)}%`;
}

export function countStudyDays(wordCount: number, dailyNew: number): number {
  return Math.ceil(wordCount / dailyNew);
}

/** Returns the date of the last new word when `wordCount` words begin on `startDate`. */
export function calculateFinishDate(
  wordCount: number,
  dailyNew: number,
  startDate: string,
): string {
  return addLocalDays(startDate, countStudyDays(wordCount, dailyNew) - 1);
}

/** Returns the ids of the bundled word books that suit a learner, best first. */
export function recommendWordBookIds(stage: LearnerStage, goal: Goal): string[] {
  if (stage === 'primary') return ['primary'];
  if (stage === 'junior_secondary') return goal === 'exam' ? ['zhongkao'] : ['everyday'];
  return { exam: ['cet4', 'zhongkao'], daily: ['everyday'], workplace: ['workplace', 'everyday'] }[
    goal
  ];
}
