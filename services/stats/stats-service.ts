import { addDays, endOfDay } from 'date-fns';

import { calculateStreak } from '@/domain/check-in';
import { addLocalDays, listWeekDates } from '@/domain/local-date';
import { FINAL_STAGE } from '@/domain/review';
import type { WordProgress } from '@/domain/user-collections';

import type { Account } from '../account';
import { getToday } from '../clock';
import type { SqlReader } from '../database/database';
import { getScoreSummary } from '../exercises/score-service';
import { sumStudyMinutes } from '../study-log-service';
import { listCheckInDates } from '../words/check-in-service';
import { countDueReviews } from '../words/study-queue-service';

export const HISTORY_DAY_COUNT = 30;
const FORECAST_DAY_COUNT = 7;

type StatsSource = Pick<Account, 'clock' | 'database'>;

export interface DailyValue {
  date: string;
  value: number;
}

interface WordCounts {
  learnedCount: number;
  masteredCount: number;
  /** The words that are not yet mastered, indexed by stage. */
  stageCounts: number[];
}

export interface Stats extends WordCounts {
  today: string;
  /** False until the learner has studied anything. */
  hasHistory: boolean;
  /** `HISTORY_DAY_COUNT` days that end today. */
  dailyMinutes: DailyValue[];
  weekMinutes: number;
  /** Null without an attempt. */
  listeningAverage: number | null;
  readingAverage: number | null;
  streak: number;
  checkInDates: string[];
  /** `FORECAST_DAY_COUNT` days that start today, which includes the overdue reviews. */
  dueReviews: DailyValue[];
}

async function listDailyMinutes(reader: SqlReader, today: string): Promise<DailyValue[]> {
  const startDate = addLocalDays(today, 1 - HISTORY_DAY_COUNT);
  const rows = await reader.getAll<DailyValue>(
    `SELECT date, sum(minutes) AS value FROM studyLogs
     WHERE isDeleted = 0 AND date BETWEEN ? AND ? GROUP BY date`,
    [startDate, today],
  );
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, dayOffset) => {
    const date = addLocalDays(startDate, dayOffset);
    return rows.find((row) => row.date === date) ?? { date, value: 0 };
  });
}

async function countWords(reader: SqlReader): Promise<WordCounts> {
  const groups = await reader.getAll<Pick<WordProgress, 'status' | 'stage'> & { count: number }>(
    'SELECT status, stage, count(*) AS count FROM wordProgress WHERE isDeleted = 0 GROUP BY status, stage',
  );
  const counts: WordCounts = {
    learnedCount: 0,
    masteredCount: 0,
    stageCounts: Array.from({ length: FINAL_STAGE + 1 }, () => 0),
  };
  for (const { status, stage, count } of groups) {
    counts.learnedCount += count;
    if (status === 'mastered') counts.masteredCount += count;
    else counts.stageCounts[stage] = (counts.stageCounts[stage] ?? 0) + count;
  }
  return counts;
}

function listDueReviews({ clock, database }: StatsSource, today: string): Promise<DailyValue[]> {
  const now = clock.toDate(clock.now());
  const getDayEnd = (dayOffset: number): number => endOfDay(addDays(now, dayOffset)).getTime();
  return Promise.all(
    Array.from({ length: FORECAST_DAY_COUNT }, async (_, dayOffset) => {
      const after = dayOffset === 0 ? 0 : getDayEnd(dayOffset - 1);
      const value = await countDueReviews(database, after, getDayEnd(dayOffset));
      return { date: addLocalDays(today, dayOffset), value };
    }),
  );
}

/** Sums the minutes from Monday to today. */
export function sumWeekMinutes({ clock, database }: StatsSource): Promise<number> {
  const today = getToday(clock);
  const [monday = today] = listWeekDates(today);
  return sumStudyMinutes(database, monday, today);
}

/** Returns every figure of the Stats screen, from the phone's database alone. */
export async function loadStats(account: StatsSource): Promise<Stats> {
  const { clock, database } = account;
  const today = getToday(clock);
  const [dailyMinutes, weekMinutes, words, listening, reading, checkInDates, dueReviews] =
    await Promise.all([
      listDailyMinutes(database, today),
      sumWeekMinutes(account),
      countWords(database),
      getScoreSummary(database, 'listening'),
      getScoreSummary(database, 'reading'),
      listCheckInDates(database),
      listDueReviews(account, today),
    ]);
  const recordCount =
    words.learnedCount + listening.attemptCount + reading.attemptCount + checkInDates.length;

  return {
    ...words,
    today,
    hasHistory: recordCount > 0 || dailyMinutes.some(({ value }) => value > 0),
    dailyMinutes,
    weekMinutes,
    listeningAverage: listening.averageScore,
    readingAverage: reading.averageScore,
    streak: calculateStreak(checkInDates, today),
    checkInDates,
    dueReviews,
  };
}
