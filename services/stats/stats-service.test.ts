import type { UserRecords } from '@/dev/seed/user-records';
import { USER_COLLECTIONS } from '@/domain/user-collections';
import { TestDevice } from '@/test/support/device';
import { createProgress } from '@/test/support/learners';

import { openAccount } from '../account';
import { logStudyTime } from '../study-log-service';
import { loadStats } from './stats-service';

const parseShanghaiTime = (localTime: string) => Date.parse(`${localTime}+08:00`);

/** Opens an account that holds `records`, at 00:10 on Tuesday 2 March 2027 in Shanghai. */
async function openHistory(records: UserRecords = {}) {
  const device = new TestDevice();
  Object.assign(device.clock, {
    timeZone: 'Asia/Shanghai',
    instant: parseShanghaiTime('2027-03-02T00:10'),
  });
  const account = await openAccount(device.dependencies, 'learner');
  device.cleanups.push(account.close);
  await account.editRecords(async (editor) => {
    for (const name of USER_COLLECTIONS)
      await editor.putMany(name, Object.entries(records[name] ?? {}));
    await editor.transaction.run("INSERT INTO words SELECT id, id, '', '{}' FROM wordProgress");
  });
  return account;
}

function createLogs(minutesByDate: Record<string, number>): UserRecords {
  const logs = Object.entries(minutesByDate).map(([date, minutes]) => [
    `${date}_phone`,
    { date, minutes, durationSec: minutes * 60 },
  ]);
  return { studyLogs: Object.fromEntries(logs) };
}

function createCheckIns(dates: string[]): UserRecords {
  return {
    checkIns: Object.fromEntries(
      dates.map((date) => [date, { date, newCount: 5, reviewCount: 0 }]),
    ),
  };
}

function createAttempt(kind: 'listening' | 'reading', score: number) {
  return { kind, score, exerciseId: kind, answers: [], durationSec: 60, createdAt: 1 };
}

function createDueAt(localTime: string) {
  return createProgress({ nextReviewAt: parseShanghaiTime(localTime) });
}

it('reports no history for a new learner', async () => {
  expect(await loadStats(await openHistory())).toMatchObject({
    hasHistory: false,
    learnedCount: 0,
    streak: 0,
    listeningAverage: null,
    readingAverage: null,
  });
});

it('reports history for study minutes alone', async () => {
  expect(await loadStats(await openHistory(createLogs({ '2027-03-01': 3 })))).toMatchObject({
    hasHistory: true,
  });
});

it('lists 30 days of minutes across month boundaries, with 0 for a day without study', async () => {
  const account = await openHistory(
    createLogs({ '2027-01-31': 99, '2027-02-01': 7, '2027-02-28': 12, '2027-03-02': 5 }),
  );

  const { dailyMinutes } = await loadStats(account);

  expect([dailyMinutes[0], ...dailyMinutes.slice(27)]).toEqual([
    { date: '2027-02-01', value: 7 },
    { date: '2027-02-28', value: 12 },
    { date: '2027-03-01', value: 0 },
    { date: '2027-03-02', value: 5 },
  ]);
});

it('splits study across midnight between both dates', async () => {
  const account = await openHistory();
  await logStudyTime(account, 'phone', 25 * 60);

  expect((await loadStats(account)).dailyMinutes.slice(-2)).toEqual([
    { date: '2027-03-01', value: 15 },
    { date: '2027-03-02', value: 10 },
  ]);
});

it('sums two devices on one day', async () => {
  const account = await openHistory();
  await logStudyTime(account, 'phone', 4 * 60);
  await logStudyTime(account, 'tablet', 9 * 60);

  expect((await loadStats(account)).dailyMinutes[29]).toEqual({ date: '2027-03-02', value: 13 });
});

it("counts the week's minutes from Monday", async () => {
  const account = await openHistory(
    createLogs({ '2027-02-28': 30, '2027-03-01': 12, '2027-03-02': 5 }),
  );

  expect((await loadStats(account)).weekMinutes).toBe(17);
});

it('counts learned, mastered and per-stage words, without already-known or removed ones', async () => {
  const account = await openHistory({
    wordProgress: {
      vague: createProgress({ stage: 0 }),
      first: createProgress({ stage: 3 }),
      second: createProgress({ stage: 3 }),
      final: createProgress({ stage: 8 }),
      mastered: createProgress({ stage: 8, status: 'mastered', nextReviewAt: null }),
      undone: createProgress(),
    },
    knownWords: { known: {} },
  });
  await account.editRecords((editor) => editor.remove('wordProgress', ['undone']));

  expect(await loadStats(account)).toMatchObject({
    learnedCount: 5,
    masteredCount: 1,
    stageCounts: [1, 0, 0, 2, 0, 0, 0, 0, 1],
  });
});

it('averages every attempt of each kind', async () => {
  const account = await openHistory({
    attempts: {
      a: createAttempt('listening', 80),
      b: createAttempt('listening', 67),
      c: createAttempt('reading', 0),
    },
  });

  expect(await loadStats(account)).toMatchObject({ listeningAverage: 74, readingAverage: 0 });
});

it('continues the streak across a month boundary and lists every check-in', async () => {
  const checkInDates = ['2027-02-25', '2027-02-27', '2027-02-28', '2027-03-01'];

  expect(await loadStats(await openHistory(createCheckIns(checkInDates)))).toMatchObject({
    streak: 3,
    checkInDates,
  });
});

it('counts reviews by local date, with overdue ones today and already-known words left out', async () => {
  const account = await openHistory({
    wordProgress: {
      overdue: createDueAt('2027-02-01T12:00'),
      tonight: createDueAt('2027-03-02T23:59:59.999'),
      midnight: createDueAt('2027-03-03T00:00'),
      known: createDueAt('2027-03-04T12:00'),
      lastDay: createDueAt('2027-03-08T23:00'),
      later: createDueAt('2027-03-09T00:00'),
    },
    knownWords: { known: {} },
  });

  expect((await loadStats(account)).dueReviews.map(({ value }) => value)).toEqual([
    2, 1, 0, 0, 0, 0, 1,
  ]);
});
