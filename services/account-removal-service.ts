import { AppError, hasReason } from '@/domain/app-error';
import { deleteAccountContract } from '@/domain/callables/account';

import { type Account, getDatabaseFileName } from './account';
import { deleteDownloads } from './exercises/download-service';
import { callFunction, requestServer } from './firebase/requests';
import { countUnsyncedRows } from './sync/local-versions';

/** Deletes the account on the server and signs out. `closeAccount` then erases the local data. */
export async function deleteAccount(account: Account): Promise<void> {
  const user = account.firebase.auth.currentUser;
  if (!user) throw new AppError('signed-out');
  // The Functions SDK omits an ID token that it fails to refresh. The server would then reply
  // `signed-out`, as it does for an account that an earlier call has deleted.
  await requestServer(account, () => user.getIdToken());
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
  if (auth.currentUser) return false;
  const { pendingCount, rejectedCount } = await countUnsyncedRows(account.database);
  return pendingCount + rejectedCount === 0;
}

/** Closes the user's database. If the account was deleted, also erases it and the downloads. */
export async function closeAccount(account: Account): Promise<void> {
  account.sync.stop();
  const isObsolete = await isLocalDataObsolete(account);
  await account.close();
  if (!isObsolete) return;
  await Promise.all([
    account.databaseFiles.delete(getDatabaseFileName(account.uid)),
    deleteDownloads(account),
  ]);
}
