import { differenceInSeconds, startOfDay } from 'date-fns';

import { addLocalDays, formatLocalDate } from '@/domain/local-date';

import type { Account } from './account';
import { getNumber, type SqlReader } from './database/database';

/** Logs the `durationSec` that end now, splitting them at local midnight. */
export async function logStudyTime(
  account: Account,
  deviceId: string,
  durationSec: number,
): Promise<void> {
  if (durationSec === 0) return;
  const now = account.clock.toDate(account.clock.now());
  const today = formatLocalDate(now);
  const todaySec = Math.min(durationSec, differenceInSeconds(now, startOfDay(now)));
  const portions = [
    { date: today, addedSec: todaySec },
    { date: addLocalDays(today, -1), addedSec: durationSec - todaySec },
  ].filter(({ addedSec }) => addedSec > 0);

  await account.editRecords(async (editor) => {
    for (const { date, addedSec } of portions) {
      const id = `${date}_${deviceId}`;
      const totalSec = ((await editor.get('studyLogs', id))?.durationSec ?? 0) + addedSec;
      await editor.put('studyLogs', id, {
        date,
        durationSec: totalSec,
        minutes: Math.round(totalSec / 60),
      });
    }
  });
}

/** Sums the minutes of all devices from `startDate` to `endDate`, inclusive. */
export function sumStudyMinutes(
  reader: SqlReader,
  startDate: string,
  endDate: string,
): Promise<number> {
  return getNumber(
    reader,
    'SELECT sum(minutes) FROM studyLogs WHERE isDeleted = 0 AND date BETWEEN ? AND ?',
    [startDate, endDate],
  );
}
