import { jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';

import { createAppStoreVerifier } from './app-store-verifier';

import { setUpMockServer } from '@/test/support/mock-server';

const ORDER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const NOT_FOUND = { status: 404, body: { errorCode: 4040010 } };
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const apple = setUpMockServer();

function createVerifier(timeoutMs?: number) {
  return createAppStoreVerifier({
    bundleId: 'com.example.oriole',
    issuerId: 'issuer',
    keyId: 'KEY',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    productionOrigin: `${apple.origin}/production`,
    sandboxOrigin: `${apple.origin}/sandbox`,
    timeoutMs,
  });
}

function signPayload(payload: Record<string, unknown>) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

async function createTransactionReply(changes: object = {}) {
  const signedTransactionInfo = await signPayload({
    transactionId: '2000000123',
    bundleId: 'com.example.oriole',
    productId: 'credits_5',
    environment: 'Production',
    appAccountToken: ORDER_ID.toUpperCase(),
    ...changes,
  });
  return { status: 200, body: { signedTransactionInfo } };
}

describe('getTransaction', () => {
  it('maps a production purchase', async () => {
    apple.queueReplies(await createTransactionReply());

    expect(await createVerifier().getTransaction('2000000123')).toEqual({
      id: '2000000123',
      tradeNo: '2000000123',
      productId: 'credits_5',
      orderId: ORDER_ID,
      state: 'purchased',
      isSandbox: false,
    });
  });

  it('authorizes with an ES256 token for the bundle id', async () => {
    apple.queueReplies(await createTransactionReply());

    await createVerifier().getTransaction('2000000123');

    const token = apple.requests[0].headers.authorization!.replace('Bearer ', '');
    expect(await jwtVerify(token, publicKey, { requiredClaims: ['iat', 'exp'] })).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY', typ: 'JWT' },
      payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'com.example.oriole' },
    });
  });

  it.each([
    [{ revocationDate: 1_800_000_000_000 }, { state: 'revoked' }],
    [{ appAccountToken: undefined }, { orderId: null }],
  ])('maps %j to %j', async (changes, expected) => {
    apple.queueReplies(await createTransactionReply(changes));

    expect(await createVerifier().getTransaction('2000000123')).toMatchObject(expected);
  });

  it.each([404, 401])('asks the sandbox after a %i from production', async (status) => {
    apple.queueReplies({ status }, await createTransactionReply({ environment: 'Sandbox' }));

    expect(await createVerifier().getTransaction('2000000123')).toMatchObject({ isSandbox: true });
    expect(apple.requests.map(({ url }) => url)).toEqual([
      '/production/inApps/v1/transactions/2000000123',
      '/sandbox/inApps/v1/transactions/2000000123',
    ]);
  });

  it("returns null for another app's transaction", async () => {
    apple.queueReplies(await createTransactionReply({ bundleId: 'com.example.other' }));

    expect(await createVerifier().getTransaction('2000000123')).toBeNull();
  });

  it('returns null when neither environment holds the transaction', async () => {
    apple.queueReplies(NOT_FOUND, NOT_FOUND);

    expect(await createVerifier().getTransaction('2000000123')).toBeNull();
  });

  it('returns null, without a request, for a receipt that is not a transaction id', async () => {
    expect(await createVerifier().getTransaction('../history/1')).toBeNull();
    expect(apple.requests).toEqual([]);
  });

  it.each([401, 429, 500, 503])('rejects a %i from production', async (status) => {
    apple.queueReplies({ status }, NOT_FOUND);

    await expect(createVerifier().getTransaction('1')).rejects.toThrow(`replied ${status}`);
  });

  it('rejects a reply that is not a signed transaction', async () => {
    apple.queueReplies({ status: 200, body: { signedTransactionInfo: 'not a JWS' } });

    await expect(createVerifier().getTransaction('1')).rejects.toThrow('Cannot decode');
  });

  it('rejects when Apple does not reply within timeoutMs', async () => {
    apple.queueReplies('no-reply');

    await expect(createVerifier(100).getTransaction('1')).rejects.toThrow(/timeout/);
  });
});

describe('parseNotification', () => {
  it('returns the transaction id', async () => {
    const data = (await createTransactionReply()).body;
    const signedPayload = await signPayload({ notificationType: 'REFUND', data });

    expect(createVerifier().parseNotification({ signedPayload })).toBe('2000000123');
  });

  it('returns null for a test notification', async () => {
    const signedPayload = await signPayload({ notificationType: 'TEST', data: {} });

    expect(createVerifier().parseNotification({ signedPayload })).toBeNull();
  });

  it.each([undefined, {}, { signedPayload: 'not a JWS' }])('returns null for %j', (body) => {
    expect(createVerifier().parseNotification(body)).toBeNull();
  });
});
