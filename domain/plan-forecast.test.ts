import { forecastExam, forecastFinishDate } from './plan-forecast';

const PACE = { today: '2027-01-30', unseenCount: 110, newWordsLeft: 10, dailyNew: 10 };

it.each([
  { changes: {}, expected: '2027-02-09' },
  { changes: { newWordsLeft: 0 }, expected: '2027-02-10' },
  { changes: { dailyNew: 50 }, expected: '2027-02-01' },
  { changes: { unseenCount: 10 }, expected: '2027-01-30' },
  { changes: { unseenCount: 0, newWordsLeft: 0 }, expected: null },
])('forecasts the finish date $expected with $changes', ({ changes, expected }) => {
  expect(forecastFinishDate({ ...PACE, ...changes })).toBe(expected);
});

it.each([
  ['2027-01-29', { status: 'past' }],
  ['2027-01-30', { status: 'today' }],
  ['2027-01-31', { status: 'unreachable', dayCount: 1 }],
  ['2027-02-01', { status: 'unreachable', dayCount: 2 }],
  ['2027-02-02', { status: 'behind', dayCount: 3, requiredQuota: 50 }],
  ['2027-02-09', { status: 'behind', dayCount: 10, requiredQuota: 12 }],
  ['2027-02-10', { status: 'onTrack', dayCount: 11, requiredQuota: 10 }],
])('forecasts an exam on %s as %j', (examDate, expected) => {
  expect(forecastExam(PACE, examDate)).toEqual(expected);
});

it("needs no quota when today's words end the book", () => {
  expect(forecastExam({ ...PACE, unseenCount: 10 }, '2027-01-31')).toEqual({
    status: 'finished',
    dayCount: 1,
  });
});
