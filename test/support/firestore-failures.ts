const METHODS = { query: ':runQuery', get: ':batchGet', commit: ':commit' };

/** With `lost-reply` the server completes the request, as when the app is killed while it waits. */
type Failure = 'disconnected' | 'server-error' | 'lost-reply';

interface FailureOptions {
  method: keyof typeof METHODS;
  /** Selects the requests whose body contains this text. */
  bodyText?: string;
  /** How many of the selected requests succeed first. */
  successCount?: number;
}

/** Makes one request of Firestore Lite fail. */
export function failRequest(
  failure: Failure,
  { method, bodyText = '', successCount = 0 }: FailureOptions,
): void {
  const originalFetch = globalThis.fetch;
  let remainingCount = successCount;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const isSelected = String(url).includes(METHODS[method]) && options.body.includes(bodyText);
    if (!isSelected || remainingCount-- > 0) return originalFetch(url, options);
    fetchSpy.mockRestore();
    if (failure === 'lost-reply') await (await originalFetch(url, options)).arrayBuffer();
    if (failure === 'server-error') return new Response('{}', { status: 503 });
    throw new TypeError('fetch failed');
  });
}
