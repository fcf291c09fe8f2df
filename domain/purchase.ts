import { type Order, type Product, PRODUCTS } from './store';

const FEN_PER_YUAN = 100;

/** How the store's payment sheet ended. `pending` awaits a parent's approval or a slow payment. */
export type PurchaseResult = 'success' | 'cancelled' | 'failed' | 'pending';

/** What only this phone knows of a payment. `unconfirmed` means that confirmation got no answer. */
export type PaymentProgress = 'confirming' | 'unconfirmed' | 'pending' | 'failed';

export type OrderState = PaymentProgress | 'paid' | 'closed' | 'refunded';

/** Returns the state to show for `order`. No `progress` can make it `paid`. */
export function getOrderState(
  { status, refundedAt }: Pick<Order, 'status' | 'refundedAt'>,
  progress: PaymentProgress = 'pending',
): OrderState {
  if (refundedAt !== null) return 'refunded';
  if (status === 'paid' || status === 'failed') return status;
  // A payment that is under way can still pay a closed order.
  return progress === 'pending' ? status : progress;
}

export function formatPrice(amountFen: number): string {
  const fractionDigits = amountFen % FEN_PER_YUAN === 0 ? 0 : 2;
  const yuan = amountFen / FEN_PER_YUAN;
  return `¥${yuan.toLocaleString('en-US', { minimumFractionDigits: fractionDigits })}`;
}

/** Returns the price of one month of the membership `product`, rounded to a whole yuan. */
export function getMonthlyPriceFen(product: Product): number {
  const { priceFen, monthCount } = PRODUCTS[product];
  return Math.round(priceFen / monthCount / FEN_PER_YUAN) * FEN_PER_YUAN;
}

/** Returns the saving of the membership `product` over buying month by month, rounded down. */
export function getSavingPercent(product: Product): number {
  const { priceFen, monthCount } = PRODUCTS[product];
  return Math.floor(100 * (1 - priceFen / (PRODUCTS.member_month.priceFen * monthCount)));
}
