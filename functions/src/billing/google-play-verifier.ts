import type { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';

import { createEncodedJsonSchema } from './encoded-json';
import { parseStoreReply, requestStoreApi, type StoreReply } from './store-api';
import type { StoreTransaction, StoreVerifier } from './store-verifier';

export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const API_NAME = 'Google Play Developer API';
const API_ORIGIN = 'https://androidpublisher.googleapis.com';

/** The token becomes a URL path segment, so it must not be `..` or hold a `/`. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

/** An invalid token, a token of another app, and one that Google no longer holds. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const STATES = { PURCHASED: 'purchased', PENDING: 'pending', CANCELLED: 'revoked' } as const;

export interface GooglePlayOptions {
  packageName: string;
  credentials: Pick<GoogleAuth, 'getAccessToken'>;
  origin?: string;
  timeoutMs?: number;
}

const lineItemSchema = z.object({ productId: z.string() });

const purchaseSchema = z.object({
  productLineItem: z.tuple([lineItemSchema], lineItemSchema),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  testPurchaseContext: z.object({}).optional(),
  /** Google's own order number, which a promo-code purchase lacks. */
  orderId: z.string().optional(),
  obfuscatedExternalProfileId: z.string().optional(),
});

const purchaseTokenSchema = z.object({ purchaseToken: z.string() });

const voidedPageSchema = z.object({
  voidedPurchases: z.array(purchaseTokenSchema).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/** A real-time developer notification, as a Pub/Sub push subscription delivers it. */
const notificationSchema = z.object({
  message: z.object({
    data: createEncodedJsonSchema(
      (text) => JSON.parse(Buffer.from(text, 'base64').toString()),
      z.object({
        oneTimeProductNotification: purchaseTokenSchema.optional(),
        voidedPurchaseNotification: purchaseTokenSchema.optional(),
      }),
    ),
  }),
});

/** A receipt is a purchase token. The order id travels as the obfuscated profile id. */
export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const { packageName, credentials, origin = API_ORIGIN, timeoutMs } = options;

  /** The package name in the path confines every reply to this app. */
  async function requestPurchases(path: string): Promise<StoreReply> {
    const token = await credentials.getAccessToken();
    if (!token) throw new Error('The Google credentials returned no access token');
    const url = `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    return requestStoreApi(url, token, timeoutMs);
  }

  return {
    async getTransaction(receipt): Promise<StoreTransaction | null> {
      if (!PURCHASE_TOKEN_PATTERN.test(receipt)) return null;
      const reply = await requestPurchases(`productsv2/tokens/${receipt}`);
      if (UNKNOWN_PURCHASE_STATUSES.includes(reply.status)) return null;

      const purchase = purchaseSchema.parse(parseStoreReply(API_NAME, reply));
      return {
        id: receipt,
        tradeNo: purchase.orderId ?? receipt,
        productId: purchase.productLineItem[0].productId,
        orderId: purchase.obfuscatedExternalProfileId ?? null,
        state: STATES[purchase.purchaseStateContext.purchaseState],
        isSandbox: purchase.testPurchaseContext !== undefined,
      };
    },

    parseNotification(body) {
      const data = notificationSchema.safeParse(body).data?.message.data;
      const notification = data?.oneTimeProductNotification ?? data?.voidedPurchaseNotification;
      return notification?.purchaseToken ?? null;
    },

    /** Covers the last 30 days, the API's default and maximum. */
    async listVoidedTransactionIds() {
      const ids: string[] = [];
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const reply = await requestPurchases(`voidedpurchases${query}`);
        const page = voidedPageSchema.parse(parseStoreReply(API_NAME, reply));
        ids.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return ids;
    },
  };
}
