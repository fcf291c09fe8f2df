const TIMEOUT_REPLY = { error: { status: 'DEADLINE_EXCEEDED', message: 'Deadline exceeded' } };

/** Lets the next call of the callable `functionName` complete, and reports a timeout to the app. */
export function dropNextReply(functionName: string) {
  const originalFetch = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (!String(url).endsWith(`/${functionName}`)) return originalFetch(url, options);
    fetchSpy.mockRestore();
    await (await originalFetch(url, options)).arrayBuffer();
    return new Response(JSON.stringify(TIMEOUT_REPLY), { status: 504 });
  });
}
