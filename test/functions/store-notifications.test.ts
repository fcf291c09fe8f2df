import { FUNCTIONS_ORIGIN } from '@/dev/emulator-config';
import { fakeStoreVerifier } from '@/dev/functions/fake-store-verifier';
import { EMPTY_WALLET, isMember } from '@/domain/wallet';
import { revokeVoidedPayments } from '@/functions/src/billing/payments';
import { adminFirestore, serverDependencies } from '@/test/support/admin';
import { postJson } from '@/test/support/callables';
import { startPurchase } from '@/test/support/purchases';
import { getWallet } from '@/test/support/users';

async function postNotification(body: object, functionName = 'appStoreNotification') {
  return (await postJson(`${FUNCTIONS_ORIGIN}/${functionName}`, body)).status;
}

describe('a notification', () => {
  it('pays an order that the app never confirmed', async () => {
    const { user, createReceipt, getOrder } = await startPurchase();

    expect(await postNotification({ receipt: createReceipt() })).toBe(200);
    expect(await getOrder()).toMatchObject({ status: 'paid' });
    expect(await getWallet(user.uid)).toMatchObject({ credits: 5 });
  });

  it('does not grant again when the app confirms afterwards', async () => {
    const { user, createReceipt, confirmPayment } = await startPurchase();
    await postNotification({ receipt: createReceipt() });

    expect(await confirmPayment()).toEqual({ outcome: 'paid' });
    expect(await getWallet(user.uid)).toMatchObject({ credits: 5 });
  });

  it('grants nothing for an order of the other store', async () => {
    const { user, createReceipt } = await startPurchase();

    await postNotification({ receipt: createReceipt() }, 'googlePlayNotification');

    expect(await getWallet(user.uid)).toEqual(EMPTY_WALLET);
  });

  it.each([{}, { receipt: 'unknown' }])('is acknowledged when its body is %j', async (body) => {
    expect(await postNotification(body)).toBe(200);
  });

  it('is answered with 503 while the store is unavailable', async () => {
    const { createReceipt } = await startPurchase();

    expect(await postNotification({ receipt: createReceipt({ state: 'unavailable' }) })).toBe(503);
  });
});

describe('a refund', () => {
  it('closes the order and ends the membership', async () => {
    const { user, createReceipt, confirmPayment, getOrder } = await startPurchase('member_year');
    await confirmPayment();

    await postNotification({ receipt: createReceipt({ state: 'revoked' }) });

    expect(await getOrder()).toMatchObject({ status: 'closed', refundedAt: expect.any(Number) });
    expect(isMember(await getWallet(user.uid), Date.now())).toBe(false);
  });

  it('takes back only the unused credits', async () => {
    const { user, createReceipt, confirmPayment } = await startPurchase();
    await confirmPayment();
    await adminFirestore.doc(`wallets/${user.uid}`).update({ credits: 2 });

    await postNotification({ receipt: createReceipt({ state: 'revoked' }) });

    expect(await getWallet(user.uid)).toMatchObject({ credits: 0 });
  });

  it('takes back once when it is delivered twice', async () => {
    const { user, createReceipt, confirmPayment } = await startPurchase();
    await confirmPayment();
    await (await startPurchase('credits_5', user)).confirmPayment();

    await postNotification({ receipt: createReceipt({ state: 'revoked' }) });
    await postNotification({ receipt: createReceipt({ state: 'revoked' }) });

    expect(await getWallet(user.uid)).toMatchObject({ credits: 5 });
  });

  it('blocks a confirmation that it overtook', async () => {
    const { user, createReceipt, confirmPayment } = await startPurchase();
    await postNotification({ receipt: createReceipt({ state: 'revoked' }) });

    expect(await confirmPayment()).toEqual({ outcome: 'revoked' });
    expect(await getWallet(user.uid)).toEqual(EMPTY_WALLET);
  });

  it("is found in the store's list of voided purchases", async () => {
    const { user, transactionId, confirmPayment } = await startPurchase();
    await confirmPayment();
    const verifier = {
      ...fakeStoreVerifier,
      listVoidedTransactionIds: async () => [transactionId],
    };
    const billing = { verifiers: { app_store: verifier }, sandboxUserIds: [] };

    await revokeVoidedPayments({ ...serverDependencies, billing });

    expect(await getWallet(user.uid)).toEqual(EMPTY_WALLET);
  });
});
