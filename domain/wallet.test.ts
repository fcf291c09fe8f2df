import { countIncludedSessions, type Wallet } from './wallet';

const WALLET: Wallet = {
  credits: 0,
  memberUntil: 500,
  periods: [
    { orderId: 'expired', startAt: 0, endAt: 100, usedSessionCount: 4 },
    { orderId: 'new', startAt: 300, endAt: 400, usedSessionCount: 1 },
    { orderId: 'new', startAt: 400, endAt: 500, usedSessionCount: 0 },
  ],
};

it.each([
  [399, 3],
  [400, 4],
  [500, 0],
])('counts the included sessions at instant %i as %i', (instant, expectedCount) => {
  expect(countIncludedSessions(WALLET, instant)).toBe(expectedCount);
});

it("counts a new purchase's sessions when the clock is behind its startAt", () => {
  expect(countIncludedSessions(WALLET, 299)).toBe(3);
});
