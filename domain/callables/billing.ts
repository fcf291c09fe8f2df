import { z } from 'zod';

import { productSchema, storeNameSchema } from '../store';

export const MAX_RECEIPT_LENGTH = 4096;

export type BillingRefusalReason =
  /** The server has no credentials for the store, so it could not confirm a payment. */
  | 'purchases-unavailable'
  /** The store did not answer. The order is unchanged. */
  | 'store-unavailable'
  /** The store does not know the receipt, or it is not a payment for this order. */
  | 'receipt-invalid';

export const createOrderContract = {
  name: 'createOrder',
  requestSchema: z.object({ product: productSchema, store: storeNameSchema }),
  responseSchema: z.object({ orderId: z.uuid(), amountFen: z.int() }),
};

/** The app finishes the store's purchase after `paid` or `revoked`, and keeps it otherwise. */
const paymentOutcomeSchema = z.enum(['paid', 'pending', 'revoked']);
export type PaymentOutcome = z.infer<typeof paymentOutcomeSchema>;

export const confirmPaymentContract = {
  name: 'confirmPayment',
  requestSchema: z.object({
    /** StoreKit prints a UUID in upper case. */
    orderId: z.uuid().toLowerCase(),
    /** The App Store's transaction id, or Google Play's purchase token. */
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  }),
  responseSchema: z.object({ outcome: paymentOutcomeSchema }),
};
