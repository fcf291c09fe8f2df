import { act, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds, secondsToMilliseconds } from 'date-fns';

import type { FakeOutcome } from '@/test/fakes/billing';
import { createFakeReceipt } from '@/test/fakes/store-receipt';
import { launchApp, launchAsLearner } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import type { LearnerOptions } from '@/test/support/learners';
import { dropNextReply } from '@/test/support/lost-reply';
import {
  getOnlyOrder,
  openStoreFromLockedBook,
  payForCredits,
  runClosingJobAfter,
} from '@/test/support/store';
import { getWallet } from '@/test/support/users';

async function openStore(options?: LearnerOptions) {
  const app = await launchAsLearner(options);
  await openStoreFromLockedBook(app);
  return { ...app, billing: app.device.dependencies.billing };
}

async function buyCredits(outcome: FakeOutcome, expectedTitle: string) {
  const app = await openStore();
  await payForCredits(app, outcome);
  await app.findByRole('heading', { name: expectedTitle });
  return app;
}

type OpenStore = Awaited<ReturnType<typeof openStore>>;

async function expectCredits({ user }: OpenStore, credits: number) {
  await waitFor(async () => expect(await getWallet(user.uid)).toMatchObject({ credits }));
}

async function waitUntilFinished({ billing }: OpenStore) {
  await waitFor(() => expect(billing.unfinishedPurchases).toEqual([]));
}

/** Leaves a valid receipt for the user's only order unfinished, without a store update. */
async function deliverValidReceipt({ billing, user }: OpenStore) {
  const { id: orderId } = await getOnlyOrder(user.uid);
  const receipt = createFakeReceipt({ transactionId: orderId, orderId, product: 'credits_5' });
  billing.unfinishedPurchases = [{ orderId, receipt }];
}

describe('a purchase', () => {
  it('shows the new balance and is finished once the server has confirmed it', async () => {
    const app = await buyCredits('success', 'Paid');

    expect(await app.findByText('Session credits: 5')).toBeOnTheScreen();
    await waitUntilFinished(app);
  });

  it('grants nothing and stays unfinished when the store does not know its receipt', async () => {
    const app = await buyCredits('unknown-receipt', 'Payment failed');

    await expectCredits(app, 0);
    expect(app.billing.unfinishedPurchases).toHaveLength(1);
  });

  it('returns to the Store after the card is declined', async () => {
    const app = await buyCredits('failed', 'Payment failed');

    await app.pressButton('Back to the store');

    expect(await app.findByText('Never expire · You have 0')).toBeOnTheScreen();
  });

  it('is paid on Check again after a store outage', async () => {
    const app = await buyCredits('store-outage', 'Not confirmed yet');
    await deliverValidReceipt(app);

    await app.pressButton('Check again');

    expect(await app.findByText('Session credits: 5')).toBeOnTheScreen();
  });

  it('stops confirming when the store does not list it after a success', async () => {
    const app = await openStore();
    jest.spyOn(app.billing, 'restore').mockResolvedValue([]);

    await payForCredits(app, 'success');

    expect(await app.findByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  });

  it('is granted on reconnecting when the network is lost during payment', async () => {
    const app = await openStore();
    app.billing.setPaymentSheet(async () => {
      app.device.setOnline(false);
      return 'success';
    });
    await app.pressButton('Pay ¥1,888');
    await app.findByText(/Don't pay again/);

    app.device.setOnline(true);

    expect(await app.findByRole('heading', { name: 'Paid' })).toBeOnTheScreen();
  });

  it('stops confirming after 20 seconds without an answer', async () => {
    const app = await openStore();
    await app.findByText('Oriole Plus');
    jest.spyOn(app.billing, 'restore').mockReturnValue(new Promise(() => {}));
    await payForCredits(app, 'success');
    await app.findByRole('heading', { name: 'Confirming your payment' });

    app.device.clock.advance(secondsToMilliseconds(20));

    // Shorter than the timeout of `restore`, which would show the button too.
    const timeout = secondsToMilliseconds(10);
    expect(await app.findByRole('button', { name: 'Check again' }, { timeout })).toBeOnTheScreen();
  });

  it('stays paid on screen when the network is lost afterwards', async () => {
    const app = await buyCredits('success', 'Paid');

    app.device.setOnline(false);
    await app.pressButton('Continue');

    expect(await app.findByRole('button', { name: /^职场英语/ })).toBeOnTheScreen();
  });

  it('grants once and is finished on foregrounding when the confirmation reply is lost', async () => {
    dropNextReply('confirmPayment');
    const app = await buyCredits('success', 'Paid');

    await act(async () => app.device.setForeground(false));
    app.device.setForeground(true);

    await waitUntilFinished(app);
    await expectCredits(app, 5);
  });

  it('is granted when a parent approves after 40 minutes', async () => {
    const app = await buyCredits('pending', 'Awaiting payment');
    await runClosingJobAfter(app.user.uid, 40);
    await app.findByRole('heading', { name: 'Order closed' });

    app.billing.approvePendingPurchases();

    expect(await app.findByText('Session credits: 5')).toBeOnTheScreen();
  });

  it('grants once when its transaction is delivered twice', async () => {
    const app = await buyCredits('cancelled', 'Oriole Plus');
    await app.findByText(/^Payment cancelled/);
    await deliverValidReceipt(app);
    await app.pressButton('Restore purchases');
    await waitUntilFinished(app);

    await deliverValidReceipt(app);
    await app.pressButton('Restore purchases');
    await waitUntilFinished(app);

    await expectCredits(app, 5);
  });

  it('is granted at the next start when the app is killed before confirmation', async () => {
    const app = await openStore();
    app.billing.setPaymentSheet(async () => {
      app.kill();
      return 'success';
    });
    await app.pressRadio(/5 tutor sessions/);
    await app.pressButton('Pay ¥298');
    await waitFor(() => expect(app.billing.unfinishedPurchases).toHaveLength(1));
    await expectCredits(app, 0);

    await launchApp(app.device).findByText('Purchase confirmed.');

    await expectCredits(app, 5);
  });

  it('is granted although an earlier purchase cannot be confirmed', async () => {
    const app = await buyCredits('store-outage', 'Not confirmed yet');
    await app.pressButton('Back');

    await payForCredits(app, 'success');

    expect(await app.findByText('Session credits: 5')).toBeOnTheScreen();
  });

  it('appears in the order history', async () => {
    const app = await buyCredits('success', 'Paid');
    await app.pressButton('Back');

    await app.pressButton(/Order history/);

    expect(await app.findByRole('button', { name: 'Paid' })).toHaveTextContent(
      /5 tutor sessions¥298/,
    );
  });
});

describe('the Store', () => {
  it('says that there is nothing to restore', async () => {
    const app = await openStore();

    await app.pressButton('Restore purchases');

    expect(await app.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('says that a restored payment is unconfirmed when the server refuses it', async () => {
    const app = await buyCredits('unknown-receipt', 'Payment failed');
    await app.pressButton('Back to the store');

    await app.pressButton('Restore purchases');

    expect(await app.findByText(/^The app store hasn't confirmed your payment/)).toBeOnTheScreen();
  });

  it('shows the included sessions of a membership as soon as it is bought', async () => {
    const app = await openStore();
    await app.pressButton('Pay ¥1,888');
    await app.findByRole('heading', { name: 'Paid' });

    await app.pressButton('Back');

    expect(await app.findByText(/^4 sessions left until/)).toBeOnTheScreen();
  });

  it('says that a membership has ended', async () => {
    const memberUntil = Date.now() - hoursToMilliseconds(1);

    const app = await openStore({ wallet: { memberUntil } });

    expect(await app.findByText(/^Membership ended on/)).toBeOnTheScreen();
  });

  it("shows You're offline until the connection returns", async () => {
    const app = await openStore();
    app.device.setOnline(false);
    await app.pressButton('Try again');
    expect(await app.findByText("You're offline")).toBeOnTheScreen();

    app.device.setOnline(true);

    expect(await app.findByRole('button', { name: 'Pay ¥1,888' })).toBeOnTheScreen();
  });

  it('says that purchases are unavailable when the app has no Billing', async () => {
    const device = new TestDevice();
    Object.assign(device.dependencies, { billing: null });
    const app = await launchAsLearner({}, device);

    await openStoreFromLockedBook(app);

    expect(await app.findByText(/^Purchases are unavailable right now/)).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: /^Pay|^Restore/ })).toBeNull();
  });
});
