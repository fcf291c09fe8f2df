import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { createEncodedJsonSchema } from './encoded-json';
import { parseStoreReply, requestStoreApi, type StoreReply } from './store-api';
import type { StoreTransaction, StoreVerifier } from './store-verifier';

const API_NAME = 'App Store Server API';
const PRODUCTION_ORIGIN = 'https://api.storekit.apple.com';
const SANDBOX_ORIGIN = 'https://api.storekit-sandbox.apple.com';
const TRANSACTION_ID_PATTERN = /^\d{1,30}$/;

/** 400 is an invalid transaction id, and 404 one that the environment does not hold. */
const UNKNOWN_TRANSACTION_STATUSES = [400, 404];

export interface AppStoreOptions {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The PEM text of an In-App Purchase key's `.p8` file. */
  privateKey: string;
  productionOrigin?: string;
  sandboxOrigin?: string;
  timeoutMs?: number;
}

// No JWS signature is checked. A reply comes straight from Apple over TLS, and a notification
// only names the transaction to ask about.
const transactionInfoSchema = z.object({
  signedTransactionInfo: createEncodedJsonSchema(
    decodeJwt,
    z.object({
      transactionId: z.string(),
      bundleId: z.string(),
      productId: z.string(),
      environment: z.string(),
      appAccountToken: z.string().optional(),
      revocationDate: z.number().optional(),
    }),
  ),
});

const notificationSchema = z.object({
  signedPayload: createEncodedJsonSchema(decodeJwt, z.object({ data: transactionInfoSchema })),
});

async function createApiToken(options: AppStoreOptions): Promise<string> {
  return new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(options.privateKey, 'ES256'));
}

/** Asks production, then the sandbox, where App Review and TestFlight buy. */
async function requestTransaction(options: AppStoreOptions, id: string): Promise<StoreReply> {
  const { productionOrigin = PRODUCTION_ORIGIN, sandboxOrigin = SANDBOX_ORIGIN } = options;
  const path = `/inApps/v1/transactions/${id}`;
  const token = await createApiToken(options);
  const reply = await requestStoreApi(productionOrigin + path, token, options.timeoutMs);
  // Production replies 401 until the app's first release.
  if (reply.status !== 404 && reply.status !== 401) return reply;
  const sandboxReply = await requestStoreApi(sandboxOrigin + path, token, options.timeoutMs);
  return sandboxReply.status === 404 ? reply : sandboxReply;
}

/** A receipt is a StoreKit transaction id. The order id travels as `appAccountToken`. */
export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  return {
    async getTransaction(receipt): Promise<StoreTransaction | null> {
      if (!TRANSACTION_ID_PATTERN.test(receipt)) return null;
      const reply = await requestTransaction(options, receipt);
      if (UNKNOWN_TRANSACTION_STATUSES.includes(reply.status)) return null;

      const body = transactionInfoSchema.parse(parseStoreReply(API_NAME, reply));
      const info = body.signedTransactionInfo;
      if (info.bundleId !== options.bundleId) return null;
      return {
        id: info.transactionId,
        tradeNo: info.transactionId,
        productId: info.productId,
        orderId: info.appAccountToken?.toLowerCase() ?? null,
        state: info.revocationDate === undefined ? 'purchased' : 'revoked',
        isSandbox: info.environment !== 'Production',
      };
    },

    parseNotification(body) {
      const payload = notificationSchema.safeParse(body).data?.signedPayload;
      return payload?.data.signedTransactionInfo.transactionId ?? null;
    },
  };
}
