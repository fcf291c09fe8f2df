import { signOut } from 'firebase/auth';

import { TestDevice } from '@/test/support/device';
import { createUser } from '@/test/support/users';

import { closeAccount } from './account-removal-service';

it.each([
  { exit: 'app exit', hasUnsyncedEdit: false, expectedFileCount: 1 },
  { exit: 'requested', hasUnsyncedEdit: false, expectedFileCount: 1 },
  { exit: 'deleted', hasUnsyncedEdit: true, expectedFileCount: 0 },
  { exit: 'Auth sign-out', hasUnsyncedEdit: false, expectedFileCount: 0 },
  { exit: 'Auth sign-out', hasUnsyncedEdit: true, expectedFileCount: 1 },
] as const)(
  'leaves a database file count of $expectedFileCount after "$exit" with hasUnsyncedEdit $hasUnsyncedEdit',
  async ({ exit, hasUnsyncedEdit, expectedFileCount }) => {
    const device = new TestDevice();
    const account = await device.openAccount(await createUser());
    if (hasUnsyncedEdit) await account.editRecords((editor) => editor.put('knownWords', 'a', {}));
    if (exit === 'Auth sign-out') await signOut(account.firebase.auth);
    else if (exit !== 'app exit') await account.signOut(exit);

    await closeAccount(account);

    expect(device.dependencies.databaseFiles.listFileNames()).toHaveLength(expectedFileCount);
  },
);
