import { z } from 'zod';

/** One purchased month of membership. `endAt` is exclusive. */
export const membershipPeriodSchema = z.object({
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

export const EMPTY_WALLET: Wallet = { credits: 0, memberUntil: null, periods: [] };

/** The membership check of the app and the functions. `firestore.rules` has its twin. */
export function isMember(wallet: Pick<Wallet, 'memberUntil'>, now: number): boolean {
  return wallet.memberUntil !== null && wallet.memberUntil > now;
}
