import { z } from 'zod';

import type { StoreVerifier } from '@/functions/src/billing/store-verifier';
import { parseFakeReceipt } from '@/test/fakes/store-receipt';

const notificationSchema = z.object({ receipt: z.string() });

/** Stands in for both stores. Its notification body is `{ receipt }`. */
export const fakeStoreVerifier: StoreVerifier = {
  async getTransaction(receipt) {
    const fields = parseFakeReceipt(receipt);
    if (fields === null) return null;
    const { transactionId, product, orderId, state, isSandbox } = fields;
    if (state === 'unavailable') throw new Error('The fake store is unavailable');
    return {
      id: transactionId,
      tradeNo: transactionId,
      productId: product,
      orderId,
      state,
      isSandbox,
    };
  },
  parseNotification: (body) => notificationSchema.safeParse(body).data?.receipt ?? null,
};
