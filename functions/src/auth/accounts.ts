import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';

import { createWallet } from '../billing/wallet';
import type { ServerDependencies } from '../dependencies';

import { isEmailContact } from '@/domain/contact';
import type { Profile } from '@/domain/profile';

type AccountDependencies = Pick<ServerDependencies, 'firestore' | 'auth' | 'now'>;

/** Succeeds for a missing user, because a sign-in and an account deletion can both delete it. */
export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
  }
}

async function createProfileAndWallet(
  { firestore, now }: AccountDependencies,
  uid: string,
): Promise<void> {
  const profile: Profile = {
    role: 'learner',
    displayName: '',
    stage: null,
    goal: null,
    createdAt: now(),
  };
  await firestore.runTransaction(async (transaction) => {
    transaction.create(firestore.collection('users').doc(uid), profile);
    createWallet(firestore, transaction, uid);
  });
}

/**
 * Returns the uid of the normalized `contact`, whose Auth user, profile and wallet then exist.
 * It writes documents only under a new uid, so it cannot restore any that a deletion removed.
 */
export async function findOrCreateAccount(
  dependencies: AccountDependencies,
  contact: string,
): Promise<string> {
  const { auth, firestore } = dependencies;
  const isEmail = isEmailContact(contact);
  const identifier = isEmail ? { email: contact } : { phoneNumber: contact };
  const [existingUser] = (await auth.getUsers([identifier])).users;
  if (existingUser) {
    const profile = await firestore.collection('users').doc(existingUser.uid).get();
    if (profile.exists) return existingUser.uid;
    // The account is being deleted, or its creation was interrupted.
    await deleteAuthUser(auth, existingUser.uid);
  }
  const uid = randomUUID();
  await auth.createUser({ uid, ...identifier, emailVerified: isEmail });
  await createProfileAndWallet(dependencies, uid);
  return uid;
}
