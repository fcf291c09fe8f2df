import { formatPrice, getMonthlyPriceFen, getOrderState, getSavingPercent } from './purchase';

describe('getOrderState', () => {
  it.each([
    ['pending', undefined, 'pending'],
    ['pending', 'confirming', 'confirming'],
    ['pending', 'unconfirmed', 'unconfirmed'],
    ['pending', 'failed', 'failed'],
    ['paid', 'unconfirmed', 'paid'],
    ['failed', 'confirming', 'failed'],
    ['closed', 'pending', 'closed'],
    ['closed', 'confirming', 'confirming'],
  ] as const)('shows a %s order with progress %s as %s', (status, progress, expectedState) => {
    expect(getOrderState({ status, refundedAt: null }, progress)).toBe(expectedState);
  });

  it('shows a closed order with refundedAt as refunded', () => {
    expect(getOrderState({ status: 'closed', refundedAt: 1 })).toBe('refunded');
  });
});

it.each([
  [19_800, '¥198'],
  [188_800, '¥1,888'],
  [990, '¥9.90'],
])('formats %i fen as %s', (amountFen, expectedText) => {
  expect(formatPrice(amountFen)).toBe(expectedText);
});

it('prices a month of the yearly membership at 157 yuan', () => {
  expect(getMonthlyPriceFen('member_year')).toBe(15_700);
});

it.each([
  ['member_month', 0],
  ['member_year', 20],
] as const)('gives %s a saving of %i percent', (product, expectedPercent) => {
  expect(getSavingPercent(product)).toBe(expectedPercent);
});
