import { z } from 'zod';

export const ORDER_LIFETIME_MINUTES = 15;

/** Each value is also the product's id in App Store Connect and in the Play Console. */
export const productSchema = z.enum(['member_month', 'member_year', 'credits_5']);
export type Product = z.infer<typeof productSchema>;

export interface ProductTerms {
  priceFen: number;
  /** Calendar months of membership. */
  monthCount: number;
  /** Tutor-session credits. */
  creditCount: number;
}

export const PRODUCTS: Record<Product, ProductTerms> = {
  member_month: { priceFen: 19_800, monthCount: 1, creditCount: 0 },
  member_year: { priceFen: 188_800, monthCount: 12, creditCount: 0 },
  credits_5: { priceFen: 29_800, monthCount: 0, creditCount: 5 },
};

export const storeNameSchema = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof storeNameSchema>;

const orderStatusSchema = z.enum(['pending', 'paid', 'failed', 'closed']);

/** `orders/{id}`, written only by the server. The id is a UUID, as the App Store requires. */
export const orderSchema = z.object({
  userId: z.string(),
  product: productSchema,
  store: storeNameSchema,
  amountFen: z.int(),
  status: orderStatusSchema,
  /** The store's reference for the payment; null until the order is paid. */
  providerTradeNo: z.string().nullable(),
  createdAt: z.number(),
  /** Set, with the status `closed`, when the store refunds the payment. */
  refundedAt: z.number().nullable(),
});
export type Order = z.infer<typeof orderSchema>;
