import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { getOrderReference, parseOrder } from './orders';
import type { StoreTransaction } from './store-verifier';
import { openWallet, type WalletEditor } from './wallet';

import type { Order, StoreName } from '@/domain/store';

/**
 * `storeTransactions/{id}`: one for each payment ever granted or revoked. It names no user and
 * outlives the account, so that no receipt grants twice. `orderId` is null if nothing was granted.
 */
const ledgerEntrySchema = z.object({ orderId: z.string().nullable(), isRevoked: z.boolean() });
type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export interface Payment {
  store: StoreName;
  orderId: string;
  storeTransaction: StoreTransaction;
}

/** The id is hashed because a purchase token can exceed the length of a document id. */
function getEntryReference(firestore: Firestore, store: StoreName, id: string): DocumentReference {
  const hash = createHash('sha256').update(id).digest('hex');
  return firestore.collection('storeTransactions').doc(`${store}_${hash}`);
}

async function readEntry(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<LedgerEntry | null> {
  const snapshot = await transaction.get(reference);
  return snapshot.exists ? ledgerEntrySchema.parse(snapshot.data()) : null;
}

/** Returns null when the account of the order has been deleted. */
async function openOrder(
  firestore: Firestore,
  transaction: Transaction,
  orderId: string,
): Promise<{ order: Order; wallet: WalletEditor } | null> {
  const order = parseOrder(await transaction.get(getOrderReference(firestore, orderId)));
  const wallet = order && (await openWallet(firestore, transaction, order.userId));
  return order && wallet && { order, wallet };
}

/** Pays the order, whatever its status, and credits its user, once for each store transaction. */
export function grantPayment(
  { firestore, now }: ServerDependencies,
  payment: Payment,
): Promise<'paid' | 'revoked' | 'account-deleted'> {
  const { id, tradeNo } = payment.storeTransaction;
  const entryReference = getEntryReference(firestore, payment.store, id);

  return firestore.runTransaction(async (transaction) => {
    const entry = await readEntry(transaction, entryReference);
    if (entry) return entry.isRevoked ? 'revoked' : 'paid';
    const account = await openOrder(firestore, transaction, payment.orderId);
    if (!account) return 'account-deleted';

    // A second payment for one order gets an order of its own, so that each can be refunded alone.
    const { order, wallet } = account;
    const orderId = order.providerTradeNo === null ? payment.orderId : randomUUID();
    const paidOrder: Order = {
      ...order,
      status: 'paid',
      providerTradeNo: tradeNo,
      refundedAt: null,
    };
    transaction.set(getOrderReference(firestore, orderId), paidOrder);
    transaction.create(entryReference, { orderId, isRevoked: false } satisfies LedgerEntry);
    wallet.grantPurchase({ orderId, product: order.product }, now());
    return 'paid';
  });
}

/** Takes back, once, what is unused of a payment. A payment not yet granted never will be. */
export async function revokePayment(
  { firestore, now }: ServerDependencies,
  store: StoreName,
  transactionId: string,
): Promise<void> {
  const entryReference = getEntryReference(firestore, store, transactionId);

  await firestore.runTransaction(async (transaction) => {
    const entry = await readEntry(transaction, entryReference);
    if (entry?.isRevoked) return;
    const orderId = entry?.orderId ?? null;
    const account = orderId === null ? null : await openOrder(firestore, transaction, orderId);

    transaction.set(entryReference, { orderId, isRevoked: true } satisfies LedgerEntry);
    if (orderId === null || account === null) return;
    const refundedAt = now();
    transaction.update(getOrderReference(firestore, orderId), { status: 'closed', refundedAt });
    account.wallet.revokePurchase({ orderId, product: account.order.product }, refundedAt);
  });
}
