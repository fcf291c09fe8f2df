/** For one request. A confirmation makes up to two, and the app stops waiting after 15 s. */
const STORE_TIMEOUT_MS = 6000;

export interface StoreReply {
  status: number;
  text: string;
}

export async function requestStoreApi(
  url: string,
  bearerToken: string,
  timeoutMs: number = STORE_TIMEOUT_MS,
): Promise<StoreReply> {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(timeoutMs),
  });
  return { status: response.status, text: await response.text() };
}

/** Returns the JSON of a successful `reply`, and throws for any other status. */
export function parseStoreReply(apiName: string, { status, text }: StoreReply): unknown {
  if (status !== 200) throw new Error(`The ${apiName} replied ${status}: ${text}`);
  return JSON.parse(text);
}
