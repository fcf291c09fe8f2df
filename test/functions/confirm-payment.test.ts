import { randomUUID } from 'node:crypto';

import { confirmPaymentContract } from '@/domain/callables/billing';
import { EMPTY_WALLET } from '@/domain/wallet';
import { confirmPayment } from '@/functions/src/billing/payments';
import { adminFirestore, readDocument, serverDependencies } from '@/test/support/admin';
import { getRefusal } from '@/test/support/callables';
import { startPurchase } from '@/test/support/purchases';
import { createSignedInUser, getWallet } from '@/test/support/users';

describe('a payment that the store confirms', () => {
  it('marks the order paid', async () => {
    const purchase = await startPurchase();

    expect(await purchase.confirmPayment()).toEqual({ outcome: 'paid' });
    expect(await purchase.getOrder()).toMatchObject({
      status: 'paid',
      providerTradeNo: purchase.transactionId,
    });
  });

  it('starts a membership', async () => {
    const { user, orderId, confirmPayment } = await startPurchase('member_month');

    await confirmPayment();

    const wallet = await getWallet(user.uid);
    expect(wallet.memberUntil).toBeGreaterThan(Date.now() + 27 * 86_400_000);
    expect(wallet.periods).toMatchObject([{ orderId, usedSessionCount: 0 }]);
  });

  it('adds 5 credits when one credits_5 transaction is delivered twice', async () => {
    const purchase = await startPurchase();

    await purchase.confirmPayment();

    expect(await purchase.confirmPayment()).toEqual({ outcome: 'paid' });
    expect(await getWallet(purchase.user.uid)).toMatchObject({ credits: 5 });
  });

  it('grants once for ten concurrent confirmations', async () => {
    const purchase = await startPurchase();

    const replies = await Promise.all(Array.from({ length: 10 }, () => purchase.confirmPayment()));

    expect(replies).toEqual(Array(10).fill({ outcome: 'paid' }));
    expect(await getWallet(purchase.user.uid)).toMatchObject({ credits: 5 });
  });

  it('goes to the user of the order when another user delivers it', async () => {
    const purchase = await startPurchase();
    const sibling = await createSignedInUser();

    await purchase.confirmPayment(purchase.createReceipt(), sibling);

    expect(await getWallet(purchase.user.uid)).toMatchObject({ credits: 5 });
    expect(await getWallet(sibling.uid)).toEqual(EMPTY_WALLET);
  });

  it('gets an order of its own when the order is already paid', async () => {
    const { user, confirmPayment, createReceipt } = await startPurchase();
    await confirmPayment();

    await confirmPayment(createReceipt({ transactionId: randomUUID() }));

    const orders = await adminFirestore.collection('orders').where('userId', '==', user.uid).get();
    expect(orders.docs.map((order) => order.get('status'))).toEqual(['paid', 'paid']);
    expect(await getWallet(user.uid)).toMatchObject({ credits: 10 });
  });

  it('pays an order that an earlier receipt failed', async () => {
    const purchase = await startPurchase();
    await getRefusal(purchase.confirmPayment('unknown'));

    await purchase.confirmPayment();

    expect(await purchase.getOrder()).toMatchObject({ status: 'paid' });
  });

  it('accepts the order id in upper case', async () => {
    const { user, orderId, createReceipt } = await startPurchase();
    const request = { orderId: orderId.toUpperCase(), receipt: createReceipt() };

    expect(await user.call(confirmPaymentContract, request)).toEqual({ outcome: 'paid' });
  });

  it('accepts a sandbox purchase by one of sandboxUserIds', async () => {
    const { user, orderId, createReceipt } = await startPurchase();
    const billing = { ...serverDependencies.billing, sandboxUserIds: [user.uid] };
    const request = { orderId, receipt: createReceipt({ isSandbox: true }) };

    const reply = await confirmPayment({ ...serverDependencies, billing }, request, user.uid);

    expect(reply).toEqual({ outcome: 'paid' });
  });

  it('does not create the wallet of a deleted account again', async () => {
    const { user, confirmPayment, createReceipt } = await startPurchase();
    await adminFirestore.doc(`wallets/${user.uid}`).delete();

    const refusal = await getRefusal(confirmPayment(createReceipt(), await createSignedInUser()));

    expect(refusal).toEqual({ reason: 'not-found' });
    expect(await readDocument(`wallets/${user.uid}`)).toBeUndefined();
  });
});

describe('nothing is granted', () => {
  it('for a client success that the store does not know', async () => {
    const purchase = await startPurchase();

    const refusal = await getRefusal(purchase.confirmPayment('success'));

    expect(refusal).toEqual({ reason: 'receipt-invalid' });
    expect(await purchase.getOrder()).toMatchObject({ status: 'failed' });
    expect(await getWallet(purchase.user.uid)).toEqual(EMPTY_WALLET);
  });

  it.each([
    ['another order', { orderId: randomUUID() }],
    ['a cheaper product', { product: 'member_month' }],
    ['a sandbox purchase', { isSandbox: true }],
  ])('for the receipt of %s', async (_case, changes) => {
    const { user, confirmPayment, createReceipt } = await startPurchase('member_year');

    const refusal = await getRefusal(confirmPayment(createReceipt(changes)));

    expect(refusal).toEqual({ reason: 'receipt-invalid' });
    expect(await getWallet(user.uid)).toEqual(EMPTY_WALLET);
  });

  it.each([
    ['pending', 'pending'],
    ['revoked', 'failed'],
  ] as const)('for a %s purchase, whose order is then %s', async (state, status) => {
    const { user, confirmPayment, createReceipt, getOrder } = await startPurchase();

    expect(await confirmPayment(createReceipt({ state }))).toEqual({ outcome: state });
    expect(await getOrder()).toMatchObject({ status });
    expect(await getWallet(user.uid)).toEqual(EMPTY_WALLET);
  });

  it('while the store is unavailable, and the order stays pending', async () => {
    const { user, confirmPayment, createReceipt, getOrder } = await startPurchase();

    const refusal = await getRefusal(confirmPayment(createReceipt({ state: 'unavailable' })));

    expect(refusal).toEqual({ reason: 'store-unavailable' });
    expect(await getOrder()).toMatchObject({ status: 'pending' });
    expect(await getWallet(user.uid)).toEqual(EMPTY_WALLET);
  });

  it('for an order that does not exist', async () => {
    const user = await createSignedInUser();

    const call = user.call(confirmPaymentContract, { orderId: randomUUID(), receipt: 'success' });

    expect(await getRefusal(call)).toEqual({ reason: 'not-found' });
  });
});

it("does not let an invalid receipt fail another user's order", async () => {
  const purchase = await startPurchase();

  await getRefusal(purchase.confirmPayment('unknown', await createSignedInUser()));

  expect(await purchase.getOrder()).toMatchObject({ status: 'pending' });
});
