import { GoogleAuth, OAuth2Client } from 'google-auth-library';

import { createGooglePlayVerifier } from './google-play-verifier';

import { setUpMockServer } from '@/test/support/mock-server';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.oriole/purchases';
const ORDER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const TOKEN = 'abc.AO-J1_x';

const google = setUpMockServer();

function createVerifier(timeoutMs?: number) {
  const authClient = new OAuth2Client({ credentials: { access_token: 'access-token' } });
  return createGooglePlayVerifier({
    packageName: 'com.example.oriole',
    credentials: new GoogleAuth({ authClient }),
    origin: google.origin,
    timeoutMs,
  });
}

function queuePurchase(changes: object = {}) {
  const body = {
    kind: 'androidpublisher#productPurchaseV2',
    productLineItem: [{ productId: 'member_month' }],
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    orderId: 'GPA.1234-5678',
    obfuscatedExternalProfileId: ORDER_ID,
    ...changes,
  };
  google.queueReplies({ status: 200, body });
}

describe('getTransaction', () => {
  it('maps a purchase', async () => {
    queuePurchase();

    expect(await createVerifier().getTransaction(TOKEN)).toEqual({
      id: TOKEN,
      tradeNo: 'GPA.1234-5678',
      productId: 'member_month',
      orderId: ORDER_ID,
      state: 'purchased',
      isSandbox: false,
    });
  });

  it("asks within the app's package, with the access token", async () => {
    queuePurchase();

    await createVerifier().getTransaction(TOKEN);

    expect(google.requests).toMatchObject([
      {
        url: `${PURCHASES_PATH}/productsv2/tokens/abc.AO-J1_x`,
        headers: { authorization: 'Bearer access-token' },
      },
    ]);
  });

  it.each([
    [{ purchaseStateContext: { purchaseState: 'PENDING' } }, { state: 'pending' }],
    [{ purchaseStateContext: { purchaseState: 'CANCELLED' } }, { state: 'revoked' }],
    [{ testPurchaseContext: { fopType: 'TEST' } }, { isSandbox: true }],
    [{ obfuscatedExternalProfileId: undefined }, { orderId: null }],
  ])('maps %j to %j', async (changes, expected) => {
    queuePurchase(changes);

    expect(await createVerifier().getTransaction(TOKEN)).toMatchObject(expected);
  });

  it.each([400, 404, 410])('returns null for a %i', async (status) => {
    google.queueReplies({ status });

    expect(await createVerifier().getTransaction(TOKEN)).toBeNull();
  });

  it.each(['..', 'a/b', 'a?b'])('returns null, without a request, for %j', async (receipt) => {
    expect(await createVerifier().getTransaction(receipt)).toBeNull();
    expect(google.requests).toEqual([]);
  });

  it.each([401, 403, 500, 503])('rejects a %i', async (status) => {
    google.queueReplies({ status });

    await expect(createVerifier().getTransaction(TOKEN)).rejects.toThrow(`replied ${status}`);
  });

  it('rejects an unspecified purchase state', async () => {
    queuePurchase({ purchaseStateContext: { purchaseState: 'PURCHASE_STATE_UNSPECIFIED' } });

    await expect(createVerifier().getTransaction(TOKEN)).rejects.toThrow('purchaseState');
  });

  it('rejects when Google does not reply within timeoutMs', async () => {
    google.queueReplies('no-reply');

    await expect(createVerifier(100).getTransaction(TOKEN)).rejects.toThrow(/timeout/);
  });
});

describe('parseNotification', () => {
  it.each([
    [{ oneTimeProductNotification: { purchaseToken: TOKEN, sku: 'credits_5' } }, TOKEN],
    [{ voidedPurchaseNotification: { purchaseToken: TOKEN } }, TOKEN],
    [{ testNotification: { version: '1.0' } }, null],
  ])('reads %j as %j', (notification, expected) => {
    const data = Buffer.from(JSON.stringify(notification)).toString('base64');

    expect(createVerifier().parseNotification({ message: { data } })).toBe(expected);
  });

  it('returns null for data that is not JSON', () => {
    expect(createVerifier().parseNotification({ message: { data: 'not JSON' } })).toBeNull();
  });
});

describe('listVoidedTransactionIds', () => {
  it('follows nextPageToken', async () => {
    const tokenPagination = { nextPageToken: 'page/2' };
    google.queueReplies(
      { status: 200, body: { voidedPurchases: [{ purchaseToken: 'a' }], tokenPagination } },
      { status: 200, body: { voidedPurchases: [{ purchaseToken: 'b' }] } },
    );

    expect(await createVerifier().listVoidedTransactionIds!()).toEqual(['a', 'b']);
    expect(google.requests[1].url).toBe(`${PURCHASES_PATH}/voidedpurchases?token=page%2F2`);
  });

  it('returns no ids for an empty reply', async () => {
    google.queueReplies({ status: 200, body: {} });

    expect(await createVerifier().listVoidedTransactionIds!()).toEqual([]);
  });
});
