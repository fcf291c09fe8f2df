import { FirebaseError } from 'firebase/app';
import { signOut } from 'firebase/auth';

import { adminFirestore } from '@/test/support/admin';
import { TestDevice } from '@/test/support/device';
import { dropNextReply } from '@/test/support/lost-reply';
import { createUser } from '@/test/support/users';

import { closeAccount, deleteAccount, resumeErasure } from './account-removal-service';

afterEach(() => jest.restoreAllMocks());

describe('deleteAccount', () => {
  async function openNewAccount() {
    return new TestDevice().openAccount(await createUser());
  }

  it('rejects and stays signed in when the ID token cannot be refreshed', async () => {
    const account = await openNewAccount();
    jest
      .spyOn(account.firebase.auth.currentUser!, 'getIdToken')
      .mockRejectedValue(new FirebaseError('auth/network-request-failed', 'No connection'));

    await expect(deleteAccount(account)).rejects.toMatchObject({ reason: 'unreachable' });

    expect(account.getSignOutReason()).toBeNull();
  });

  it('signs out when an earlier call has already deleted the profile', async () => {
    const account = await openNewAccount();
    await adminFirestore.doc(`users/${account.uid}`).delete();

    await deleteAccount(account);

    expect(account.getSignOutReason()).toBe('deleted');
  });

  it('resolves when the reply is lost after the profile listener reported the deletion', async () => {
    const account = await openNewAccount();
    jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async () => {
      await account.signOut('deleted');
      throw new TypeError('fetch failed');
    });

    await expect(deleteAccount(account)).resolves.toBeUndefined();
  });
});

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

describe('unsynced work after a deletion request without a reply', () => {
  async function requestDeletion() {
    const device = new TestDevice();
    const account = await device.openAccount(await createUser());
    await account.editRecords((editor) => editor.put('knownWords', 'a', {}));
    dropNextReply('deleteAccount');
    await expect(deleteAccount(account)).rejects.toMatchObject({ reason: 'timeout' });
    return { account, dependencies: device.dependencies };
  }

  it('is erased when Firebase Auth ends the sign-in', async () => {
    const { account, dependencies } = await requestDeletion();
    await signOut(account.firebase.auth);

    await closeAccount(account);

    expect(dependencies.databaseFiles.listFileNames()).toEqual([]);
  });

  it('is kept, also at the next start, when the user signs out', async () => {
    const { account, dependencies } = await requestDeletion();
    await account.signOut('requested');

    await closeAccount(account);
    await resumeErasure(dependencies, null);

    expect(dependencies.databaseFiles.listFileNames()).toHaveLength(1);
  });
});
