/** A purchase as the store itself reports it. */
export interface StoreTransaction {
  /** Unique within the store, and the same for every receipt of one payment. */
  id: string;
  /** The reference that the customer sees on the store's invoice. */
  tradeNo: string;
  productId: string;
  /** The order id that the app attached to the purchase. */
  orderId: string | null;
  /** `revoked` is a refunded or cancelled payment. */
  state: 'purchased' | 'pending' | 'revoked';
  /** A test purchase, for which no money was paid. */
  isSandbox: boolean;
}

/** One store's server API. Methods reject when the store cannot be reached or replies in error. */
export interface StoreVerifier {
  /** Returns null when the store knows no such purchase of this app. */
  getTransaction(receipt: string): Promise<StoreTransaction | null>;
  /** Returns the receipt that an unauthenticated notification `body` names, if any. */
  parseNotification(body: unknown): string | null;
  /** For a store that reports some refunds only through a list. */
  listVoidedTransactionIds?(): Promise<string[]>;
}
