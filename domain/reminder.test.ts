import { getSessionReminderTime, selectSessionsToRemind } from './reminder';

const MINUTE_MS = 60_000;
const createSession = (minutes: number, status: 'booked' | 'live' = 'booked') => ({
  status,
  startAt: minutes * MINUTE_MS,
});

it('reminds 10 minutes before startAt', () => {
  expect(getSessionReminderTime(Date.parse('2027-03-10T12:00Z'))).toBe(
    Date.parse('2027-03-10T11:50Z'),
  );
});

it.each([
  { minutes: 11, status: 'booked', expectedCount: 1 },
  { minutes: 10, status: 'booked', expectedCount: 0 },
  { minutes: -5, status: 'booked', expectedCount: 0 },
  { minutes: 60, status: 'live', expectedCount: 0 },
] as const)(
  'selects $expectedCount for a $status session in $minutes minutes',
  ({ minutes, status, expectedCount }) => {
    expect(selectSessionsToRemind([createSession(minutes, status)], 0)).toHaveLength(expectedCount);
  },
);

it('keeps the earliest 60 of 100 sessions', () => {
  const sessions = Array.from({ length: 100 }, (_, index) => createSession(30 * (100 - index)));

  const selected = selectSessionsToRemind(sessions, 0);

  expect([selected.length, selected[0], selected[59]]).toEqual([
    60,
    createSession(30),
    createSession(1800),
  ]);
});
