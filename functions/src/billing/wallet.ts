import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import {
  chargeSession,
  grantPurchase,
  type Purchase,
  refundSession,
  revokePurchase,
} from '@/domain/membership';
import { EMPTY_WALLET, type SessionCharge, type Wallet, walletSchema } from '@/domain/wallet';

/** The only way to change a wallet. Each method queues a write in the caller's transaction. */
export interface WalletEditor {
  grantPurchase(purchase: Purchase, now: number): void;
  revokePurchase(purchase: Purchase, now: number): void;
  /** Returns null, and writes nothing, when the wallet cannot pay for a session at `startAt`. */
  chargeSession(startAt: number): SessionCharge | null;
  refundSession(charge: SessionCharge, now: number): void;
}

export function getWalletReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('wallets').doc(uid);
}

export function createWallet(firestore: Firestore, transaction: Transaction, uid: string): void {
  transaction.set(getWalletReference(firestore, uid), EMPTY_WALLET);
}

export function deleteWallet(firestore: Firestore, transaction: Transaction, uid: string): void {
  transaction.delete(getWalletReference(firestore, uid));
}

/**
 * Reads the wallet of `uid`, so call it before the first write of `transaction`.
 * Returns null for a deleted account, whose wallet must not be created again.
 */
export async function openWallet(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<WalletEditor | null> {
  const snapshot = await transaction.get(getWalletReference(firestore, uid));
  if (!snapshot.exists) return null;
  let wallet = walletSchema.parse(snapshot.data());

  function saveWallet(changedWallet: Wallet): void {
    wallet = changedWallet;
    transaction.set(snapshot.ref, wallet);
  }

  return {
    grantPurchase: (purchase, now) => saveWallet(grantPurchase(wallet, purchase, now)),
    revokePurchase: (purchase, now) => saveWallet(revokePurchase(wallet, purchase, now)),
    refundSession: (charge, now) => saveWallet(refundSession(wallet, charge, now)),
    chargeSession(startAt) {
      const result = chargeSession(wallet, startAt);
      if (result === null) return null;
      saveWallet(result.wallet);
      return result.charge;
    },
  };
}
