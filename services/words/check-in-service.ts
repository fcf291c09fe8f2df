import { calculateStreak } from '@/domain/check-in';
import { listWeekDates } from '@/domain/local-date';

import type { Account } from '../account';
import { getToday } from '../clock';
import { getNumber, type SqlReader } from '../database/database';
import { sumStudyMinutes } from '../study-log-service';
import { countWordsLearnedOn } from './study-queue-service';

export interface CheckInStatus {
  today: string;
  isCheckedIn: boolean;
  streak: number;
  /** Monday to Sunday of the current week. */
  week: { date: string; isCheckedIn: boolean }[];
}

export interface DayTotals {
  newCount: number;
  reviewCount: number;
  minutes: number;
}

export async function listCheckInDates(reader: SqlReader): Promise<string[]> {
  // One JSON value crosses the native boundary faster than a row for each date.
  const [row] = await reader.getAll<{ dates: string }>(
    'SELECT json_group_array(id) AS dates FROM checkIns WHERE isDeleted = 0',
  );
  return JSON.parse(row?.dates ?? '[]');
}

export async function getCheckInStatus({ clock, database }: Account): Promise<CheckInStatus> {
  const today = getToday(clock);
  const dates = await listCheckInDates(database);
  return {
    today,
    isCheckedIn: dates.includes(today),
    streak: calculateStreak(dates, today),
    week: listWeekDates(today).map((date) => ({ date, isCheckedIn: dates.includes(date) })),
  };
}

export async function getDayTotals(reader: SqlReader, date: string): Promise<DayTotals> {
  return {
    newCount: await countWordsLearnedOn(reader, date),
    reviewCount: await getNumber(
      reader,
      'SELECT count(*) FROM wordProgress WHERE isDeleted = 0 AND lastReviewedOn = ?',
      [date],
    ),
    minutes: await sumStudyMinutes(reader, date, date),
  };
}

/** Stores the check-in for `date`, whose round has ended. A second call changes nothing. */
export function createCheckIn(account: Account, date: string): Promise<void> {
  return account.editRecords(async (editor) => {
    if (await editor.get('checkIns', date)) return;
    const { newCount, reviewCount } = await getDayTotals(editor.transaction, date);
    await editor.put('checkIns', date, { date, newCount, reviewCount });
  });
}
