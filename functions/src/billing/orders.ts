import { minutesToMilliseconds } from 'date-fns';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { RefusalError } from '../callable';
import type { ServerDependencies } from '../dependencies';
import type { StoreVerifier } from './store-verifier';
import { openWallet } from './wallet';

import type { BillingRefusalReason } from '@/domain/callables/billing';
import {
  type Order,
  ORDER_LIFETIME_MINUTES,
  orderSchema,
  PRODUCTS,
  type StoreName,
} from '@/domain/store';

/** Bounds one run of the closing job. The next run takes the rest. */
const MAX_CLOSED_ORDER_COUNT = 500;

export class BillingRefusalError extends RefusalError<BillingRefusalReason> {}

export function getOrderReference(firestore: Firestore, orderId: string): DocumentReference {
  return firestore.collection('orders').doc(orderId);
}

export function parseOrder(snapshot: DocumentSnapshot): Order | null {
  return snapshot.exists ? orderSchema.parse(snapshot.data()) : null;
}

export function requireVerifier({ billing }: ServerDependencies, store: StoreName): StoreVerifier {
  const verifier = billing.verifiers[store];
  if (!verifier) throw new BillingRefusalError('purchases-unavailable');
  return verifier;
}

export async function createOrder(
  dependencies: ServerDependencies,
  fields: Pick<Order, 'userId' | 'product' | 'store'>,
): Promise<{ orderId: string; amountFen: number }> {
  requireVerifier(dependencies, fields.store);
  const orderId = randomUUID();
  const order: Order = {
    ...fields,
    amountFen: PRODUCTS[fields.product].priceFen,
    status: 'pending',
    providerTradeNo: null,
    createdAt: dependencies.now(),
    refundedAt: null,
  };
  const { firestore } = dependencies;
  await firestore.runTransaction(async (transaction) => {
    // A deletion removes the wallet before the orders, so no order is written after its clean-up.
    const wallet = await openWallet(firestore, transaction, fields.userId);
    if (!wallet) throw new BillingRefusalError('signed-out');
    transaction.create(getOrderReference(firestore, orderId), order);
  });
  return { orderId, amountFen: order.amountFen };
}

/** Sets `status` unless the order has meanwhile left `pending`, as when it was paid. */
export async function endPendingOrder(
  firestore: Firestore,
  orderId: string,
  status: 'failed' | 'closed',
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getOrderReference(firestore, orderId));
    if (snapshot.get('status') === 'pending') transaction.update(snapshot.ref, { status });
  });
}

export async function closeExpiredOrders(
  { firestore }: ServerDependencies,
  now: number,
): Promise<void> {
  const expiredOrders = await firestore
    .collection('orders')
    .where('status', '==', 'pending')
    .where('createdAt', '<=', now - minutesToMilliseconds(ORDER_LIFETIME_MINUTES))
    .limit(MAX_CLOSED_ORDER_COUNT)
    .get();
  await Promise.all(expiredOrders.docs.map(({ id }) => endPendingOrder(firestore, id, 'closed')));
}
