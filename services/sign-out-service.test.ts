import { TestDevice } from '@/test/support/device';
import { createUser } from '@/test/support/users';

import { pushBeforeSignOut } from './sign-out-service';

afterEach(() => jest.useRealTimers());

it('returns the unsynced row count after 5 seconds when the push does not settle', async () => {
  const account = await new TestDevice().openAccount(await createUser());
  await account.editRecords((editor) => editor.put('knownWords', 'a', {}));
  jest.spyOn(account.sync, 'pushChanges').mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  const unsyncedCount = pushBeforeSignOut(account);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await unsyncedCount).toBe(1);
});
