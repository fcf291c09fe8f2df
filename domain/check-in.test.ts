import { calculateStreak } from './check-in';

it.each([
  ['is 0 without check-ins', [], '2027-03-10', 0],
  [
    'counts consecutive dates up to today',
    ['2027-03-08', '2027-03-09', '2027-03-10'],
    '2027-03-10',
    3,
  ],
  ["keeps yesterday's streak until today ends", ['2027-03-08', '2027-03-09'], '2027-03-10', 2],
  ['is 0 after a missed day', ['2027-03-07', '2027-03-08'], '2027-03-10', 0],
  ['restarts after a gap', ['2027-03-08', '2027-03-10'], '2027-03-10', 1],
  ['crosses a year boundary', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['ignores order and repeats', ['2027-03-10', '2027-03-09', '2027-03-10'], '2027-03-10', 2],
  ["includes tomorrow's date after travelling west", ['2027-03-09', '2027-03-10'], '2027-03-09', 2],
  ['ignores a date far in the future', ['2027-03-09', '2027-03-10', '2030-01-01'], '2027-03-10', 2],
])('the streak %s', (_title, dates, today, expectedStreak) => {
  expect(calculateStreak(dates, today)).toBe(expectedStreak);
});
