import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { createWallet } from '../billing/wallet';
import type { ServerDependencies } from '../dependencies';

import { isEmailContact } from '@/domain/contact';
import type { Profile } from '@/domain/profile';

type AccountDependencies = Pick<ServerDependencies, 'firestore' | 'auth' | 'now'>;

/** The record that exists from the start of an account's deletion until it is finished. */
export function getDeletionReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('accountDeletions').doc(uid);
}

async function findOrCreateAuthUser(
  { auth, firestore }: AccountDependencies,
  contact: string,
): Promise<string> {
  const isEmail = isEmailContact(contact);
  const identifier = isEmail ? { email: contact } : { phoneNumber: contact };
  const [existingUser] = (await auth.getUsers([identifier])).users;
  if (existingUser) {
    const deletion = await getDeletionReference(firestore, existingUser.uid).get();
    if (!deletion.exists) return existingUser.uid;
    // The deletion job still removes this uid's data, so the contact moves to a new uid.
    await auth.deleteUser(existingUser.uid);
  }
  const user = await auth.createUser({ uid: randomUUID(), ...identifier, emailVerified: isEmail });
  return user.uid;
}

/** Returns the uid of the normalized `contact`, whose Auth user, profile and wallet then exist. */
export async function findOrCreateAccount(
  dependencies: AccountDependencies,
  contact: string,
): Promise<string> {
  const { firestore, now } = dependencies;
  const uid = await findOrCreateAuthUser(dependencies, contact);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('users').doc(uid));
    if (snapshot.exists) return;
    const profile: Profile = {
      role: 'learner',
      displayName: '',
      stage: null,
      goal: null,
      createdAt: now(),
    };
    transaction.create(snapshot.ref, profile);
    createWallet(firestore, transaction, uid);
  });
  return uid;
}
