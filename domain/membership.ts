// Server only: @date-fns/tz does not run on Hermes. The app's wallet rules are in wallet.ts.
import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns';

import { PRODUCTS, type Product } from './store';
import {
  findPeriod,
  type MembershipPeriod,
  type SessionCharge,
  SESSIONS_PER_PERIOD,
  type Wallet,
} from './wallet';

export interface Purchase {
  orderId: string;
  product: Product;
}

function addUtcMonths(instant: number, monthCount: number): number {
  return addMonths(instant, monthCount, { in: tz('UTC') }).getTime();
}

function getExtensionStart(memberUntil: number | null, now: number): number {
  return Math.max(now, memberUntil ?? now);
}

function listOrderPeriods(wallet: Wallet, orderId: string): MembershipPeriod[] {
  return wallet.periods.filter((period) => period.orderId === orderId);
}

function addUsedSessions(wallet: Wallet, target: MembershipPeriod, count: number): Wallet {
  const changed = { ...target, usedSessionCount: target.usedSessionCount + count };
  return {
    ...wallet,
    periods: wallet.periods.map((period) => (period === target ? changed : period)),
  };
}

/** Returns `memberUntil` after the membership `product` is bought at `now`. */
export function extendMembership(
  memberUntil: number | null,
  product: Product,
  now: number,
): number {
  return addUtcMonths(getExtensionStart(memberUntil, now), PRODUCTS[product].monthCount);
}

export function grantPurchase(wallet: Wallet, { orderId, product }: Purchase, now: number): Wallet {
  const { monthCount, creditCount } = PRODUCTS[product];
  // Every boundary counts from one start, so that a short month does not shorten the later ones.
  const startAt = getExtensionStart(wallet.memberUntil, now);
  const newPeriods = Array.from({ length: monthCount }, (_, index) => ({
    orderId,
    startAt: addUtcMonths(startAt, index),
    endAt: addUtcMonths(startAt, index + 1),
    usedSessionCount: 0,
  }));
  return {
    credits: wallet.credits + creditCount,
    memberUntil:
      monthCount > 0 ? extendMembership(wallet.memberUntil, product, now) : wallet.memberUntil,
    periods: [...wallet.periods, ...newPeriods],
  };
}

/** Takes back what is unused at `now`. Periods that were bought later move up to close the gap. */
export function revokePurchase(wallet: Wallet, purchase: Purchase, now: number): Wallet {
  const periods: MembershipPeriod[] = [];
  let removedMs = 0;
  for (const period of wallet.periods) {
    const { orderId, startAt, endAt } = period;
    if (orderId !== purchase.orderId || endAt <= now) {
      periods.push({ ...period, startAt: startAt - removedMs, endAt: endAt - removedMs });
      continue;
    }
    removedMs += endAt - Math.max(startAt, now);
    if (startAt < now) periods.push({ ...period, endAt: now });
  }
  return {
    credits: Math.max(0, wallet.credits - PRODUCTS[purchase.product].creditCount),
    memberUntil: wallet.memberUntil === null ? null : wallet.memberUntil - removedMs,
    periods,
  };
}

/** Charges the period that contains `startAt`, otherwise a credit. Null when neither can pay. */
export function chargeSession(
  wallet: Wallet,
  startAt: number,
): { wallet: Wallet; charge: SessionCharge } | null {
  const period = findPeriod(wallet, startAt);
  if (period && period.usedSessionCount < SESSIONS_PER_PERIOD) {
    const { orderId } = period;
    const periodIndex = listOrderPeriods(wallet, orderId).indexOf(period);
    return {
      wallet: addUsedSessions(wallet, period, 1),
      charge: { source: 'membership', orderId, periodIndex },
    };
  }
  if (wallet.credits < 1) return null;
  return { wallet: { ...wallet, credits: wallet.credits - 1 }, charge: { source: 'credit' } };
}

/** Returns `charge` to its source, or as a credit when its period has ended at `now`. */
export function refundSession(wallet: Wallet, charge: SessionCharge, now: number): Wallet {
  if (charge.source === 'membership') {
    const period = listOrderPeriods(wallet, charge.orderId)[charge.periodIndex];
    if (period && now < period.endAt) return addUsedSessions(wallet, period, -1);
  }
  return { ...wallet, credits: wallet.credits + 1 };
}
