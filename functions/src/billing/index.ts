import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { createCallable, type FunctionMap } from '../callable';
import type { ServerDependencies } from '../dependencies';
import type { Job } from '../job';
import { BillingRefusalError, closeExpiredOrders, createOrder } from './orders';
import { confirmPayment, handleStoreNotification, revokeVoidedPayments } from './payments';

import { confirmPaymentContract, createOrderContract } from '@/domain/callables/billing';
import type { StoreName } from '@/domain/store';

export const BILLING_JOBS: Job[] = [
  { name: 'closeExpiredOrders', intervalMinutes: 1, run: closeExpiredOrders },
  { name: 'revokeVoidedPayments', intervalMinutes: 60, run: revokeVoidedPayments },
];

function createNotificationFunction(
  dependencies: ServerDependencies,
  store: StoreName,
): HttpsFunction {
  return onRequest(async (request, response) => {
    try {
      await handleStoreNotification(dependencies, store, request.body);
      response.sendStatus(200);
    } catch (error) {
      if (!(error instanceof BillingRefusalError)) throw error;
      // Both stores deliver a notification again after an error status.
      response.sendStatus(503);
    }
  });
}

export function createBillingFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createCallable(dependencies, createOrderContract, (request, caller) =>
      createOrder(dependencies, { ...request, userId: caller.uid }),
    ),
    ...createCallable(dependencies, confirmPaymentContract, (request, caller) =>
      confirmPayment(dependencies, request, caller.uid),
    ),
    appStoreNotification: createNotificationFunction(dependencies, 'app_store'),
    googlePlayNotification: createNotificationFunction(dependencies, 'google_play'),
  };
}
