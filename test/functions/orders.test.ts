import { createOrderContract } from '@/domain/callables/billing';
import { deleteAccount } from '@/functions/src/account/delete-account';
import { closeExpiredOrders, createOrder } from '@/functions/src/billing/orders';
import { adminFirestore, readDocument, serverDependencies } from '@/test/support/admin';
import { callFunction, getRefusal } from '@/test/support/callables';
import { startPurchase } from '@/test/support/purchases';
import { createSignedInUser, getWallet } from '@/test/support/users';

const REQUEST = { product: 'credits_5', store: 'google_play' } as const;

describe('createOrder', () => {
  it.each([
    ['member_month', 19_800],
    ['member_year', 188_800],
    ['credits_5', 29_800],
  ] as const)('prices %s at %i fen, whatever the client sends', async (product, amountFen) => {
    const user = await createSignedInUser();
    const request = { ...REQUEST, product, amountFen: 1, status: 'paid' };

    const { orderId } = await user.call(createOrderContract, request);

    expect(await readDocument(`orders/${orderId}`)).toEqual({
      userId: user.uid,
      product,
      store: 'google_play',
      amountFen,
      status: 'pending',
      providerTradeNo: null,
      createdAt: expect.any(Number),
      refundedAt: null,
    });
  });

  it('refuses an unknown product', async () => {
    const user = await createSignedInUser();

    const call = user.call(createOrderContract, { ...REQUEST, product: 'credits_500' });

    expect(await getRefusal(call)).toEqual({ reason: 'invalid-request' });
  });

  it('refuses a signed-out caller', async () => {
    expect(await getRefusal(callFunction(createOrderContract, REQUEST))).toEqual({
      reason: 'signed-out',
    });
  });

  it('refuses a valid ID token whose profile is deleted', async () => {
    const user = await createSignedInUser();
    await adminFirestore.doc(`users/${user.uid}`).delete();

    expect(await getRefusal(user.call(createOrderContract, REQUEST))).toEqual({
      reason: 'signed-out',
    });
  });

  it('refuses a request that was authorized before the account was deleted', async () => {
    const { uid } = await createSignedInUser();
    await deleteAccount(serverDependencies, uid);

    const call = createOrder(serverDependencies, { ...REQUEST, userId: uid });

    expect(await getRefusal(call)).toEqual({ reason: 'signed-out' });
  });

  it('refuses a store that has no verifier', async () => {
    const dependencies = { ...serverDependencies, billing: { verifiers: {}, sandboxUserIds: [] } };

    const call = createOrder(dependencies, { ...REQUEST, userId: 'learner' });

    expect(await getRefusal(call)).toEqual({ reason: 'purchases-unavailable' });
  });
});

describe('closeExpiredOrders', () => {
  it.each([
    [14, 'pending'],
    [15, 'closed'],
  ])('leaves an order that is %i minutes old %s', async (minutes, status) => {
    const purchase = await startPurchase();
    await purchase.backdateOrder(minutes);

    await closeExpiredOrders(serverDependencies, Date.now());

    expect(await purchase.getOrder()).toMatchObject({ status });
  });

  it('leaves a paid order paid', async () => {
    const purchase = await startPurchase();
    await purchase.confirmPayment();
    await purchase.backdateOrder(20);

    await closeExpiredOrders(serverDependencies, Date.now());

    expect(await purchase.getOrder()).toMatchObject({ status: 'paid' });
  });

  it('lets a closed order become paid when a parent approves after 40 minutes', async () => {
    const purchase = await startPurchase();
    await purchase.backdateOrder(40);
    await closeExpiredOrders(serverDependencies, Date.now());
    expect(await purchase.getOrder()).toMatchObject({ status: 'closed' });

    await purchase.confirmPayment();

    expect(await purchase.getOrder()).toMatchObject({ status: 'paid' });
    expect(await getWallet(purchase.user.uid)).toMatchObject({ credits: 5 });
  });
});
