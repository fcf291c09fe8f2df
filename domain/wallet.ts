import { z } from 'zod';

export const SESSIONS_PER_PERIOD = 4;

/** One purchased month of membership. `endAt` is exclusive. */
const membershipPeriodSchema = z.object({
  orderId: z.string(),
  startAt: z.number(),
  endAt: z.number(),
  usedSessionCount: z.int(),
});
export type MembershipPeriod = z.infer<typeof membershipPeriodSchema>;

/** `wallets/{uid}`, written only by the server. */
export const walletSchema = z.object({
  credits: z.int(),
  memberUntil: z.number().nullable(),
  periods: z.array(membershipPeriodSchema).default([]),
});
export type Wallet = z.infer<typeof walletSchema>;

/** What paid for a session. `periodIndex` counts within the periods that `orderId` bought. */
export const sessionChargeSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('credit') }),
  z.object({ source: z.literal('membership'), orderId: z.string(), periodIndex: z.int() }),
]);
export type SessionCharge = z.infer<typeof sessionChargeSchema>;

export const EMPTY_WALLET: Wallet = { credits: 0, memberUntil: null, periods: [] };

/** The membership check of the app and the functions. `firestore.rules` has its twin. */
export function isMember(wallet: Pick<Wallet, 'memberUntil'>, now: number): boolean {
  return wallet.memberUntil !== null && wallet.memberUntil > now;
}

export function isLocked(item: { premium: boolean }, wallet: Wallet, now: number): boolean {
  return item.premium && !isMember(wallet, now);
}

export function findPeriod(wallet: Wallet, instant: number): MembershipPeriod | undefined {
  return wallet.periods.find(({ startAt, endAt }) => startAt <= instant && instant < endAt);
}

/**
 * Returns the first period that has not ended at `instant`. Unlike `findPeriod`, it finds a new
 * purchase, which starts at the server's time, when the phone's clock is behind.
 */
export function findUnexpiredPeriod(wallet: Wallet, instant: number): MembershipPeriod | undefined {
  return wallet.periods.find(({ endAt }) => instant < endAt);
}

/** Returns the included sessions left at `instant`; 0 once every period has ended. */
export function countIncludedSessions(wallet: Wallet, instant: number): number {
  const period = findUnexpiredPeriod(wallet, instant);
  return period ? SESSIONS_PER_PERIOD - period.usedSessionCount : 0;
}
