import type { z } from 'zod';

import { AUTH_PORT, FUNCTIONS_ORIGIN, LOOPBACK_HOST } from '@/dev/emulator-config';
import type { CallableContract } from '@/domain/callables/contract';

export async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Calls an emulated function. A refusal rejects with an error that has `status` and `details`. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  data: z.input<Request>,
  headers: Record<string, string> = {},
): Promise<z.output<Response>> {
  const response = await postJson(`${FUNCTIONS_ORIGIN}/${contract.name}`, { data }, headers);
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error);
  return contract.responseSchema.parse(result);
}

/** Exchanges a custom token for an ID token, as `signInWithCustomToken` does. */
export async function getIdToken(customToken: string): Promise<string> {
  const path = 'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test';
  const response = await postJson(`http://${LOOPBACK_HOST}:${AUTH_PORT}/${path}`, {
    token: customToken,
    returnSecureToken: true,
  });
  if (!response.ok) throw new Error(`The Auth emulator replied: ${await response.text()}`);
  return (await response.json()).idToken;
}

/** Resolves with the `details` of the refusal that `call` rejects with. */
export async function getRefusal(call: Promise<unknown>) {
  const error = await call.then(
    (result) => new Error(`Expected a refusal, received ${JSON.stringify(result)}`),
    (reason) => reason,
  );
  if (!error.details) throw error;
  return error.details;
}
