import type { PurchaseResult } from '@/domain/purchase';
import type { Product } from '@/domain/store';
import type { Billing, StorePurchase } from '@/services/store/billing';

import { createFakeReceipt } from './store-receipt';

/**
 * The last two report `success`, with a receipt that the server's fake store does not know
 * (`unknown-receipt`) or cannot look up (`store-outage`).
 */
export type FakeOutcome = PurchaseResult | 'unknown-receipt' | 'store-outage';

const TRANSACTION_ID_LENGTH = 16;

type PaymentSheet = (product: Product) => Promise<FakeOutcome>;

/** A store in memory. The dev entry also uses it, so it must not depend on Jest. */
export class FakeBilling implements Billing {
  readonly store = 'app_store';
  unfinishedPurchases: StorePurchase[] = [];
  private showPaymentSheet: PaymentSheet = async () => 'success';
  private readonly pendingPurchases: StorePurchase[] = [];
  private readonly listeners = new Set<() => void>();

  async purchase(product: Product, orderId: string): Promise<PurchaseResult> {
    const outcome = await this.showPaymentSheet(product);
    if (outcome === 'cancelled' || outcome === 'failed') return outcome;

    const transactionId = orderId.replaceAll('-', '').slice(0, TRANSACTION_ID_LENGTH);
    const state = outcome === 'store-outage' ? 'unavailable' : 'purchased';
    const receipt =
      outcome === 'unknown-receipt'
        ? transactionId
        : createFakeReceipt({ transactionId, orderId, product, state });
    if (outcome === 'pending') {
      this.pendingPurchases.push({ orderId, receipt });
      return 'pending';
    }
    this.unfinishedPurchases.push({ orderId, receipt });
    return 'success';
  }

  async restore(): Promise<StorePurchase[]> {
    return [...this.unfinishedPurchases];
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async finish({ receipt }: StorePurchase): Promise<void> {
    this.unfinishedPurchases = this.unfinishedPurchases.filter((item) => item.receipt !== receipt);
  }

  /** Decides the outcome of later purchases. The default is `success`. */
  setPaymentSheet(showPaymentSheet: PaymentSheet): void {
    this.showPaymentSheet = showPaymentSheet;
  }

  /** Completes every `pending` purchase, as a parent's approval does. */
  approvePendingPurchases(): void {
    this.unfinishedPurchases.push(...this.pendingPurchases.splice(0));
    this.listeners.forEach((listener) => listener());
  }
}
