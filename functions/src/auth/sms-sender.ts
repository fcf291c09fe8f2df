import { randomUUID } from 'node:crypto';

import { type CodeSender, DELIVERY_TIMEOUT_MS } from './code-sender';

import { CODE_LIFETIME_MINUTES } from '@/domain/callables/auth';

export interface SmsGatewayOptions {
  url: string;
  token: string;
  timeoutMs?: number;
}

/** Never retries: a request that timed out may still have sent, and billed, a message. */
export function createSmsSender(options: SmsGatewayOptions): CodeSender {
  const { url, token, timeoutMs = DELIVERY_TIMEOUT_MS } = options;
  return async ({ to, code }) => {
    const requestId = randomUUID();
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ to, code, expiresInMinutes: CODE_LIFETIME_MINUTES, requestId }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`The SMS gateway replied ${response.status} to requestId ${requestId}`);
    }
  };
}
