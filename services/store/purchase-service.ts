import { AppError, hasReason } from '@/domain/app-error';
import {
  confirmPaymentContract,
  createOrderContract,
  type PaymentOutcome,
} from '@/domain/callables/billing';
import type { PurchaseResult } from '@/domain/purchase';
import type { Product } from '@/domain/store';

import type { Account } from '../account';
import { callFunction, REQUEST_TIMEOUT_MS } from '../firebase/requests';
import { withTimeout } from '../timeout';
import type { Billing, StorePurchase } from './billing';

export interface Checkout {
  orderId: string;
  result: PurchaseResult;
}

export interface Confirmation {
  orderId: string;
  /** `refused` means that the store or the order does not match the receipt. */
  outcome: PaymentOutcome | 'refused';
}

function requireBilling({ billing }: Account): Billing {
  if (!billing) throw new AppError('purchases-unavailable');
  return billing;
}

/** Confirmations run in series, so a `storeRequest` that never settles would block all later ones. */
function withStoreTimeout<T>(storeRequest: Promise<T>): Promise<T> {
  return withTimeout(storeRequest, REQUEST_TIMEOUT_MS, 'store-unavailable');
}

/** Creates an order and shows the store's payment sheet for it. This alone grants nothing. */
export async function buyProduct(account: Account, product: Product): Promise<Checkout> {
  const billing = requireBilling(account);
  const { orderId } = await callFunction(account, createOrderContract, {
    product,
    store: billing.store,
  });
  return { orderId, result: await billing.purchase(product, orderId) };
}

async function confirmPurchase(account: Account, purchase: StorePurchase): Promise<Confirmation> {
  // StoreKit prints a UUID in upper case.
  const orderId = purchase.orderId.toLowerCase();
  try {
    const { outcome } = await callFunction(account, confirmPaymentContract, purchase);
    if (outcome !== 'pending') await withStoreTimeout(requireBilling(account).finish(purchase));
    return { orderId, outcome };
  } catch (error) {
    if (!hasReason(error, 'receipt-invalid') && !hasReason(error, 'not-found')) throw error;
    return { orderId, outcome: 'refused' };
  }
}

/**
 * Sends every unfinished purchase to the server, and finishes those that it settles.
 * Rejects if any got no answer, but only after the others have had theirs.
 */
export async function confirmUnfinishedPurchases(account: Account): Promise<Confirmation[]> {
  const purchases = await withStoreTimeout(requireBilling(account).restore());
  const confirmations = purchases.map((purchase) => confirmPurchase(account, purchase));
  await Promise.allSettled(confirmations);
  return Promise.all(confirmations);
}

export function hasPaidOutcome(confirmations: Confirmation[]): boolean {
  return confirmations.some(({ outcome }) => outcome === 'paid');
}
