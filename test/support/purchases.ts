import { randomUUID } from 'node:crypto';

import { adminFirestore, readDocument } from './admin';
import { createSignedInUser, type SignedInUser } from './users';

import { confirmPaymentContract, createOrderContract } from '@/domain/callables/billing';
import { orderSchema, type Product } from '@/domain/store';
import { createFakeReceipt, type FakeReceipt } from '@/test/fakes/store-receipt';

/** Creates a pending App Store order, and helpers for one fake store transaction that names it. */
export async function startPurchase(product: Product = 'credits_5', buyer?: SignedInUser) {
  const user = buyer ?? (await createSignedInUser());
  const { orderId } = await user.call(createOrderContract, { product, store: 'app_store' });
  const transactionId = randomUUID();

  function createReceipt(changes: Partial<FakeReceipt> = {}) {
    return createFakeReceipt({ transactionId, orderId, product, ...changes });
  }

  return {
    user,
    orderId,
    transactionId,
    createReceipt,
    confirmPayment: (receipt = createReceipt(), caller = user) =>
      caller.call(confirmPaymentContract, { orderId, receipt }),
    getOrder: async () => orderSchema.parse(await readDocument(`orders/${orderId}`)),
    backdateOrder: (minutes: number) =>
      adminFirestore.doc(`orders/${orderId}`).update({ createdAt: Date.now() - minutes * 60_000 }),
  };
}
