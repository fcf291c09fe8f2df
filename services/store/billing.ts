import type { PurchaseResult } from '@/domain/purchase';
import type { Product, StoreName } from '@/domain/store';

/** A purchase that the store has charged and the app has not finished. */
export interface StorePurchase {
  /** The id that was passed to `Billing.purchase`. */
  orderId: string;
  /** The App Store's transaction id, or Google Play's purchase token. */
  receipt: string;
}

/** The app store's in-app billing. Nothing that it reports grants anything: the server does. */
export interface Billing {
  store: StoreName;
  /** Shows the store's payment sheet. After `success`, `restore` lists the purchase. */
  purchase(product: Product, orderId: string): Promise<PurchaseResult>;
  /** Lists the unfinished purchases. It runs at every start, so it must show no prompt. */
  restore(): Promise<StorePurchase[]>;
  /** Calls `listener` when a purchase completes later, until the returned function is called. */
  subscribe(listener: () => void): () => void;
  /** Consumes the purchase, so that `restore` no longer lists it. */
  finish(purchase: StorePurchase): Promise<void>;
}
