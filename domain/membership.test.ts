import {
  chargeSession,
  extendMembership,
  grantPurchase,
  refundSession,
  revokePurchase,
} from './membership';
import { EMPTY_WALLET, type Wallet } from './wallet';

const parseDate = (date: string) => Date.parse(`2027-${date}T00:00Z`);
const MONTH = { orderId: 'month', product: 'member_month' } as const;
const YEAR = { orderId: 'year', product: 'member_year' } as const;
const CREDITS = { orderId: 'credits', product: 'credits_5' } as const;

/** A member from 1 March to 1 April. */
function createMemberWallet(usedSessionCount = 0, credits = 0): Wallet {
  const [startAt, endAt] = [parseDate('03-01'), parseDate('04-01')];
  const period = { orderId: 'month', startAt, endAt, usedSessionCount };
  return { credits, memberUntil: endAt, periods: [period] };
}

describe('extendMembership', () => {
  it.each([
    [null, 'member_month', '2027-03-10T08:00Z', '2027-04-10T08:00Z'],
    ['2027-03-20T00:00Z', 'member_month', '2027-03-10T08:00Z', '2027-04-20T00:00Z'],
    ['2027-01-01T00:00Z', 'member_month', '2027-03-10T08:00Z', '2027-04-10T08:00Z'],
    [null, 'member_month', '2027-01-31T23:30Z', '2027-02-28T23:30Z'],
    [null, 'member_year', '2028-02-29T00:00Z', '2029-02-28T00:00Z'],
  ] as const)('extends %s by %s at %s to %s', (memberUntil, product, now, expected) => {
    const current = memberUntil === null ? null : Date.parse(memberUntil);

    expect(extendMembership(current, product, Date.parse(now))).toBe(Date.parse(expected));
  });
});

describe('grantPurchase', () => {
  it('adds 5 credits and no membership for credits_5', () => {
    expect(grantPurchase(EMPTY_WALLET, CREDITS, parseDate('03-01'))).toEqual({
      credits: 5,
      memberUntil: null,
      periods: [],
    });
  });

  it('adds one period for member_month', () => {
    expect(grantPurchase(EMPTY_WALLET, MONTH, parseDate('03-01'))).toEqual(createMemberWallet());
  });

  it('returns to the 31st after February in a year that starts on 31 January', () => {
    const { periods } = grantPurchase(EMPTY_WALLET, YEAR, parseDate('01-31'));

    expect(periods).toHaveLength(12);
    expect(periods[1]).toMatchObject({ startAt: parseDate('02-28'), endAt: parseDate('03-31') });
  });

  it('starts after the current membership', () => {
    const wallet = grantPurchase(createMemberWallet(), YEAR, parseDate('03-10'));

    expect(wallet.periods[1].startAt).toBe(parseDate('04-01'));
    expect(wallet.memberUntil).toBe(Date.parse('2028-04-01T00:00Z'));
  });
});

describe('revokePurchase', () => {
  it.each([
    [7, 2],
    [3, 0],
  ])('takes %i credits down to %i', (credits, expected) => {
    const wallet = revokePurchase({ ...EMPTY_WALLET, credits }, CREDITS, parseDate('03-01'));

    expect(wallet.credits).toBe(expected);
  });

  it('ends a running membership at now and drops its future periods', () => {
    const bought = grantPurchase(EMPTY_WALLET, YEAR, parseDate('01-01'));

    const wallet = revokePurchase(bought, YEAR, parseDate('02-10'));

    expect(wallet.memberUntil).toBe(parseDate('02-10'));
    expect(wallet.periods.map(({ endAt }) => endAt)).toEqual(['02-01', '02-10'].map(parseDate));
  });

  it('keeps the earlier purchase when a later one is refunded', () => {
    const bought = grantPurchase(createMemberWallet(), YEAR, parseDate('03-05'));

    expect(revokePurchase(bought, YEAR, parseDate('03-10'))).toEqual(createMemberWallet());
  });

  it('moves a later purchase up, at its full length, when an earlier one is refunded', () => {
    const bought = grantPurchase(createMemberWallet(), { ...MONTH, orderId: 'april' }, 0);

    const wallet = revokePurchase(bought, MONTH, parseDate('03-10'));

    expect(wallet.memberUntil).toBe(parseDate('04-09'));
    expect(wallet.periods[1]).toMatchObject({ orderId: 'april', startAt: parseDate('03-10') });
  });

  it('changes nothing when the membership has already ended', () => {
    expect(revokePurchase(createMemberWallet(), MONTH, parseDate('04-01'))).toEqual(
      createMemberWallet(),
    );
  });
});

describe('chargeSession', () => {
  it('charges the period that contains the slot before a credit', () => {
    expect(chargeSession(createMemberWallet(3, 1), parseDate('03-01'))).toEqual({
      wallet: createMemberWallet(4, 1),
      charge: { source: 'membership', orderId: 'month', periodIndex: 0 },
    });
  });

  it.each([
    ['the period has no session left', 4, '03-10'],
    ['the slot starts at the end of the period', 0, '04-01'],
  ])('charges a credit when %s', (_case, usedSessionCount, date) => {
    expect(chargeSession(createMemberWallet(usedSessionCount, 1), parseDate(date))).toEqual({
      wallet: createMemberWallet(usedSessionCount, 0),
      charge: { source: 'credit' },
    });
  });

  it('returns null with neither a session nor a credit', () => {
    expect(chargeSession(createMemberWallet(4, 0), parseDate('03-10'))).toBeNull();
  });
});

describe('refundSession', () => {
  const charge = { source: 'membership', orderId: 'month', periodIndex: 0 } as const;

  it('returns a credit as a credit', () => {
    expect(refundSession(createMemberWallet(2), { source: 'credit' }, parseDate('03-10'))).toEqual(
      createMemberWallet(2, 1),
    );
  });

  it('returns an included session to the period that was charged', () => {
    const bought = grantPurchase(createMemberWallet(), YEAR, parseDate('03-05'));
    const charged = chargeSession(bought, parseDate('05-15'))!;

    expect(refundSession(charged.wallet, charged.charge, parseDate('03-10'))).toEqual(bought);
  });

  it('returns a credit once the period has ended', () => {
    expect(refundSession(createMemberWallet(2), charge, parseDate('04-01'))).toEqual(
      createMemberWallet(2, 1),
    );
  });
});
