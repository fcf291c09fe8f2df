import {
  countSessionsLeft,
  getChargeSource,
  getHangUpEffect,
  getJoinWindow,
  getSessionTimer,
  isRefundable,
} from './session';

const MINUTE_MS = 60_000;

function createWallet(credits: number, usedSessionCount: number) {
  const period = { orderId: 'order', startAt: 0, endAt: 100, usedSessionCount };
  return { credits, memberUntil: 100, periods: [period] };
}

it.each([
  [7_200_000, true],
  [7_199_999, false],
])('reports a cancellation %i ms before startAt as refundable: %s', (startAt, expected) => {
  expect(isRefundable(startAt, 0)).toBe(expected);
});

it.each([
  ['booked', -5 * MINUTE_MS - 1, 'early'],
  ['booked', -5 * MINUTE_MS, 'open'],
  ['live', 30 * MINUTE_MS - 1, 'open'],
  ['live', 30 * MINUTE_MS, 'closed'],
  ['cancelled', 0, 'closed'],
] as const)('reports the room of a %s session at %i ms as %s', (status, now, expected) => {
  expect(getJoinWindow({ status, startAt: 0 }, now)).toBe(expected);
});

it.each([
  [-2, 'before-start', 120_000],
  [0, 'running', 1_500_000],
  [25, 'overtime', 300_000],
  [30, 'stopped', 0],
])('puts the timer at minute %i in the phase %s', (minute, phase, remainingMs) => {
  expect(getSessionTimer(0, minute * MINUTE_MS)).toEqual({ phase, remainingMs });
});

it.each([
  ['tutor', 10 * MINUTE_MS - 1, 'leave'],
  ['tutor', 10 * MINUTE_MS, 'learner-no-show'],
  ['learner', 10 * MINUTE_MS, 'leave'],
] as const)('treats the hang-up of a lone %s at %i ms as %s', (party, now, expected) => {
  const hasJoined = { learner: false, tutor: false, [party]: true };

  expect(getHangUpEffect({ status: 'booked', startAt: 0, hasJoined }, party, now)).toBe(expected);
});

it.each([
  { credits: 1, usedSessionCount: 3, startAt: 50, expected: 'membership' },
  { credits: 1, usedSessionCount: 4, startAt: 50, expected: 'credit' },
  { credits: 1, usedSessionCount: 0, startAt: 100, expected: 'credit' },
  { credits: 0, usedSessionCount: 4, startAt: 50, expected: null },
])('selects the charge source for %j', ({ credits, usedSessionCount, startAt, expected }) => {
  expect(getChargeSource(createWallet(credits, usedSessionCount), startAt)).toBe(expected);
});

it('counts credits and included sessions together', () => {
  expect(countSessionsLeft(createWallet(2, 1), 50)).toBe(5);
});
