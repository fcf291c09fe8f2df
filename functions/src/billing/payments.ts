import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { grantPayment, type Payment, revokePayment } from './ledger';
import {
  BillingRefusalError,
  endPendingOrder,
  getOrderReference,
  parseOrder,
  requireVerifier,
} from './orders';
import type { StoreTransaction, StoreVerifier } from './store-verifier';

import { MAX_RECEIPT_LENGTH, type PaymentOutcome } from '@/domain/callables/billing';
import { type Order, type StoreName, storeNameSchema } from '@/domain/store';

async function getOrder({ firestore }: ServerDependencies, orderId: string): Promise<Order | null> {
  return parseOrder(await getOrderReference(firestore, orderId).get());
}

async function fetchStoreTransaction(
  verifier: StoreVerifier,
  receipt: string,
): Promise<StoreTransaction | null> {
  try {
    return await verifier.getTransaction(receipt);
  } catch (error) {
    logger.error('The store did not answer a transaction lookup', error);
    throw new BillingRefusalError('store-unavailable');
  }
}

function isPaymentForOrder(
  { billing }: ServerDependencies,
  { store, orderId, storeTransaction }: Payment,
  order: Order,
): boolean {
  return (
    store === order.store &&
    storeTransaction.orderId === orderId &&
    storeTransaction.productId === order.product &&
    (!storeTransaction.isSandbox || billing.sandboxUserIds.includes(order.userId))
  );
}

/** Brings the order and the wallet in line with what the store reports. */
async function settlePayment(
  dependencies: ServerDependencies,
  payment: Payment,
): Promise<PaymentOutcome | 'account-deleted'> {
  const { state, id } = payment.storeTransaction;
  if (state === 'pending') return 'pending';
  if (state === 'purchased') return grantPayment(dependencies, payment);
  await revokePayment(dependencies, payment.store, id);
  await endPendingOrder(dependencies.firestore, payment.orderId, 'failed');
  return 'revoked';
}

/**
 * Any user may deliver a receipt, because a store replays unfinished purchases to whoever is
 * signed in on the phone. The grant always goes to the user of the order.
 */
export async function confirmPayment(
  dependencies: ServerDependencies,
  { orderId, receipt }: { orderId: string; receipt: string },
  callerUid: string,
): Promise<{ outcome: PaymentOutcome }> {
  const order = await getOrder(dependencies, orderId);
  if (!order) throw new BillingRefusalError('not-found');

  const verifier = requireVerifier(dependencies, order.store);
  const storeTransaction = await fetchStoreTransaction(verifier, receipt);
  const payment = storeTransaction && { store: order.store, orderId, storeTransaction };
  if (!payment || !isPaymentForOrder(dependencies, payment, order)) {
    if (callerUid === order.userId) {
      await endPendingOrder(dependencies.firestore, orderId, 'failed');
    }
    throw new BillingRefusalError('receipt-invalid');
  }

  const outcome = await settlePayment(dependencies, payment);
  if (outcome === 'account-deleted') throw new BillingRefusalError('not-found');
  return { outcome };
}

/** Anyone can post a notification, so `body` only selects the purchase to ask the store about. */
export async function handleStoreNotification(
  dependencies: ServerDependencies,
  store: StoreName,
  body: unknown,
): Promise<void> {
  const verifier = requireVerifier(dependencies, store);
  const receipt = verifier.parseNotification(body);
  if (receipt === null || receipt.length > MAX_RECEIPT_LENGTH) return;

  const storeTransaction = await fetchStoreTransaction(verifier, receipt);
  const orderId = z.uuid().safeParse(storeTransaction?.orderId).data;
  if (!storeTransaction || !orderId) return;

  const order = await getOrder(dependencies, orderId);
  const payment = { store, orderId, storeTransaction };
  if (order && isPaymentForOrder(dependencies, payment, order)) {
    await settlePayment(dependencies, payment);
  }
}

export async function revokeVoidedPayments(dependencies: ServerDependencies): Promise<void> {
  for (const store of storeNameSchema.options) {
    const voidedIds = await dependencies.billing.verifiers[store]?.listVoidedTransactionIds?.();
    for (const id of voidedIds ?? []) await revokePayment(dependencies, store, id);
  }
}
