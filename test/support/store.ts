import { minutesToMilliseconds } from 'date-fns';

import { closeExpiredOrders } from '@/functions/src/billing/orders';
import type { FakeOutcome } from '@/test/fakes/billing';

import { adminFirestore, serverDependencies } from './admin';
import type { RunningApp } from './app';

/** Opens the Store from the locked workplace word book. */
export async function openStoreFromLockedBook(app: RunningApp) {
  await app.pressTab('Words');
  await app.pressButton(/Word books/);
  await app.pressButton(/^职场英语/);
}

/** Pays for the credit pack in the open Store, with a payment sheet that ends in `outcome`. */
export async function payForCredits(app: RunningApp, outcome: FakeOutcome) {
  app.device.dependencies.billing.setPaymentSheet(async () => outcome);
  await app.pressRadio(/5 tutor sessions/);
  await app.pressButton('Pay ¥298');
}

/** Returns the snapshot of the user's only order. */
export async function getOnlyOrder(uid: string) {
  const { docs } = await adminFirestore.collection('orders').where('userId', '==', uid).get();
  if (!docs[0] || docs.length > 1) throw new Error(`Expected 1 order, found ${docs.length}`);
  return docs[0];
}

/** Makes the user's only order `ageMinutes` old, and runs the job that closes expired orders. */
export async function runClosingJobAfter(uid: string, ageMinutes: number) {
  const order = await getOnlyOrder(uid);
  await order.ref.update({ createdAt: Date.now() - minutesToMilliseconds(ageMinutes) });
  await closeExpiredOrders(serverDependencies, Date.now());
}
