/**
 * Retries each failed test of the calling file once. Only for tests that use Firestore listeners,
 * whose streams the emulator occasionally corrupts; see docs/testing.md.
 */
export function retryListenerTests(): void {
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
}
