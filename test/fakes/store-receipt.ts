import { z } from 'zod';

/**
 * The fake store keeps no state: a receipt is the JSON of what the store would report about it.
 * Any other string is a receipt that the store does not know.
 */
const fakeReceiptSchema = z.object({
  transactionId: z.string().min(1),
  orderId: z.string(),
  product: z.string(),
  /** `unavailable` makes the fake store fail as it would in an outage. */
  state: z.enum(['purchased', 'pending', 'revoked', 'unavailable']).default('purchased'),
  isSandbox: z.boolean().default(false),
});
export type FakeReceipt = z.output<typeof fakeReceiptSchema>;

const RECEIPT_PREFIX = 'fake-receipt:';

export function createFakeReceipt(fields: z.input<typeof fakeReceiptSchema>): string {
  return RECEIPT_PREFIX + JSON.stringify(fakeReceiptSchema.parse(fields));
}

export function parseFakeReceipt(receipt: string): FakeReceipt | null {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  return fakeReceiptSchema.parse(JSON.parse(receipt.slice(RECEIPT_PREFIX.length)));
}
