import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { readDocument } from './admin';
import type { TestUser } from './users';

/** Creates a Firestore project that holds only the profile and wallet of `user`. */
export async function createSeparateProject(user: TestUser) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  for (const path of [`users/${user.uid}`, `wallets/${user.uid}`]) {
    await firestore.doc(path).set(await readDocument(path));
  }
  return { projectId, firestore };
}
