import { AppError, hasReason } from '@/domain/app-error';
import { deleteAccountContract } from '@/domain/callables/account';

import { type Account, getDatabaseFileName, openAccount } from './account';
import type { AppDependencies } from './dependencies';
import { deleteDownloads } from './exercises/download-service';
import { callFunction, requestServer } from './firebase/requests';
import { countUnsyncedRows } from './sync/local-versions';

/**
 * In `settingsStorage`: the uid whose local data must go once its sign-in ends. It is stored before
 * the deletion request and removed after the erasure, so the app can be killed at any point between.
 */
const ERASURE_UID_KEY = 'erasureUid';

async function isMarkedForErasure({ settingsStorage, uid }: Account): Promise<boolean> {
  return (await settingsStorage.getItem(ERASURE_UID_KEY)) === uid;
}

async function markForErasure({ settingsStorage, uid }: Account): Promise<void> {
  await settingsStorage.setItem(ERASURE_UID_KEY, uid);
}

async function unmarkForErasure(account: Account): Promise<void> {
  if (await isMarkedForErasure(account)) await account.settingsStorage.removeItem(ERASURE_UID_KEY);
}

/** Deletes the account on the server and signs out. `closeAccount` then erases the local data. */
export async function deleteAccount(account: Account): Promise<void> {
  const user = account.firebase.auth.currentUser;
  if (!user) throw new AppError('signed-out');
  // The Functions SDK omits an ID token that it fails to refresh. The server would then reply
  // `signed-out`, as it does for an account that an earlier call has deleted.
  await requestServer(account, () => user.getIdToken());
  await markForErasure(account);
  try {
    await callFunction(account, deleteAccountContract, {});
  } catch (error) {
    // The profile listener can report the deletion although the call's reply is lost.
    const isDeleted = hasReason(error, 'signed-out') || account.getSignOutReason() === 'deleted';
    if (!isDeleted) throw error;
  }
  await account.signOut('deleted');
}

/**
 * A phone whose ID token expired before it saw the profile disappear is signed out by Firebase
 * Auth, which gives no cause. The user may only be disabled, so unsynced work is then kept.
 */
async function isLocalDataObsolete(account: Account): Promise<boolean> {
  const reason = account.getSignOutReason();
  if (reason !== null) return reason === 'deleted';

  const { auth } = account.firebase;
  await auth.authStateReady();
  if (auth.currentUser?.uid === account.uid) return false;
  if (await isMarkedForErasure(account)) return true;
  const { pendingCount, rejectedCount } = await countUnsyncedRows(account.database);
  return pendingCount + rejectedCount === 0;
}

/** Closes the user's database. If the account was deleted, also erases it and the downloads. */
export async function closeAccount(account: Account): Promise<void> {
  account.sync.stop();
  // A deletion request that got no reply may have failed, and a sign-out must keep unsynced work.
  if (account.getSignOutReason() === 'requested') await unmarkForErasure(account);
  if (!(await isLocalDataObsolete(account))) return account.close();

  await markForErasure(account);
  await account.close();
  await deleteDownloads(account);
  await account.databaseFiles.delete(getDatabaseFileName(account.uid));
  await unmarkForErasure(account);
}

/** Finishes, at launch, an erasure that the end of the app interrupted. */
export async function resumeErasure(
  dependencies: AppDependencies,
  signedInUid: string | null,
): Promise<void> {
  const uid = await dependencies.settingsStorage.getItem(ERASURE_UID_KEY);
  // The app opens the database of `signedInUid`, and closes it when that sign-in ends.
  if (uid === null || uid === signedInUid) return;
  // expo-sqlite rejects for a missing file and leaves the WAL. Opening and closing prevents both.
  await closeAccount(await openAccount(dependencies, uid));
}
