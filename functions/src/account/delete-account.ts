import { minutesToMilliseconds } from 'date-fns';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { deleteAuthUser } from '../auth/accounts';
import { getCodeReference } from '../auth/sign-in-records';
import { deleteWallet } from '../billing/wallet';
import type { ServerDependencies } from '../dependencies';
import { drainQuery, processDocuments } from '../documents';
import { removeParticipant } from '../tutoring/remove-participant';

/** Longer than a callable can run, so that the job takes only deletions that were interrupted. */
const RESUME_DELAY_MS = minutesToMilliseconds(2);
/** Bounds one run of the job. The next run takes the rest. */
const MAX_DELETIONS_PER_RUN = 20;

/** The record that exists from the start of an account's deletion until it is finished. */
function getDeletionReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('accountDeletions').doc(uid);
}

/** Without the profile, the rules and the callables refuse the user's remaining ID tokens. */
async function startDeletion({ firestore, now }: ServerDependencies, uid: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    transaction.set(getDeletionReference(firestore, uid), { startedAt: now() });
    transaction.delete(firestore.collection('users').doc(uid));
    deleteWallet(firestore, transaction, uid);
  });
}

async function deleteIdentity(dependencies: ServerDependencies, uid: string): Promise<void> {
  const [user] = (await dependencies.auth.getUsers([{ uid }])).users;
  if (!user) return;
  const contact = user.email ?? user.phoneNumber;
  if (contact) await getCodeReference(dependencies, contact).delete();
  await deleteAuthUser(dependencies.auth, uid);
}

/** Every step can be repeated, and the deletion record goes last. */
async function finishDeletion(dependencies: ServerDependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  await removeParticipant(dependencies, uid, dependencies.now());
  await firestore.recursiveDelete(firestore.collection('users').doc(uid));
  const ordersQuery = firestore.collection('orders').where('userId', '==', uid);
  await drainQuery(ordersQuery, (order) => order.ref.delete());
  await deleteIdentity(dependencies, uid);
  await getDeletionReference(firestore, uid).delete();
}

export async function deleteAccount(
  dependencies: ServerDependencies,
  uid: string,
): Promise<{ isFinished: boolean }> {
  await startDeletion(dependencies, uid);
  try {
    await finishDeletion(dependencies, uid);
    return { isFinished: true };
  } catch (error) {
    // The account is already closed, so an error reply would wrongly suggest that it still works.
    logger.error('An account deletion was interrupted; finishAccountDeletions resumes it', error);
    return { isFinished: false };
  }
}

export async function finishAccountDeletions(
  dependencies: ServerDependencies,
  now: number,
): Promise<void> {
  const query = dependencies.firestore
    .collection('accountDeletions')
    .where('startedAt', '<=', now - RESUME_DELAY_MS)
    .limit(MAX_DELETIONS_PER_RUN);
  await processDocuments(query, ({ id }) => finishDeletion(dependencies, id));
}
