import { randomUUID } from 'node:crypto';

import type { ProfileChanges } from '@/domain/profile';
import type { Product } from '@/domain/store';
import { createStudyPlan, DEFAULT_DAILY_NEW, STUDY_PLAN_ID } from '@/domain/study-plan';
import { createOrder } from '@/functions/src/billing/orders';
import { confirmPayment } from '@/functions/src/billing/payments';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createFakeReceipt } from '@/test/fakes/store-receipt';

import { writeUserRecords } from './user-records';

export async function seedOnboarding(
  dependencies: ServerDependencies,
  uid: string,
  profile: Required<ProfileChanges>,
  wordBookId: string,
): Promise<void> {
  await dependencies.firestore.doc(`users/${uid}`).update(profile);
  await writeUserRecords(dependencies.firestore, uid, {
    studyPlans: { [STUDY_PLAN_ID]: createStudyPlan(wordBookId, DEFAULT_DAILY_NEW) },
  });
}

/** Buys `product` from the fake store, so that the order history matches the wallet. */
export async function seedPurchase(
  dependencies: ServerDependencies,
  userId: string,
  product: Product,
): Promise<void> {
  const { orderId } = await createOrder(dependencies, { userId, product, store: 'app_store' });
  const receipt = createFakeReceipt({ transactionId: randomUUID(), orderId, product });
  await confirmPayment(dependencies, { orderId, receipt }, userId);
}
