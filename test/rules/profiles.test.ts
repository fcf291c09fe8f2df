import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { setUpRulesProject } from '@/test/support/rules';

const { createUser, getClient } = setUpRulesProject();

describe('users/{uid}', () => {
  it('lets the owner read the profile', async () => {
    const { uid, client } = await createUser();

    await assertSucceeds(getDoc(doc(client, 'users', uid)));
  });

  it.each(['another-user', null])('denies a read and an update by %s', async (callerUid) => {
    const { uid } = await createUser();
    const reference = doc(getClient(callerUid), 'users', uid);

    await assertFails(getDoc(reference));
    await assertFails(updateDoc(reference, { displayName: 'Mei' }));
  });

  it('denies listing profiles', async () => {
    const { client } = await createUser();

    await assertFails(getDocs(collection(client, 'users')));
  });

  it.each([
    { displayName: '李明', stage: 'junior_secondary', goal: 'workplace' },
    { displayName: 'x'.repeat(30) },
    { displayName: '😀'.repeat(30) },
    { stage: 'adult' },
  ])('lets the owner update %j', async (changes) => {
    const { uid, client } = await createUser();

    await assertSucceeds(updateDoc(doc(client, 'users', uid), changes));
  });

  it.each([
    { role: 'tutor' },
    { role: deleteField() },
    { createdAt: 2 },
    { memberUntil: 4_000_000_000_000 },
    { displayName: 'x'.repeat(31) },
    { displayName: ' ' },
    { displayName: 7 },
    { stage: 'university' },
    { goal: 'travel' },
    { goal: deleteField() },
  ])('denies the owner the update %j', async (changes) => {
    const { uid, client } = await createUser();

    await assertFails(updateDoc(doc(client, 'users', uid), changes));
  });

  it('denies the owner deleting the profile', async () => {
    const { uid, client } = await createUser();

    await assertFails(deleteDoc(doc(client, 'users', uid)));
  });

  it('shows a deleted user that the profile is missing', async () => {
    const snapshot = await getDoc(doc(getClient('deleted-user'), 'users/deleted-user'));

    expect(snapshot.exists()).toBe(false);
  });

  it('denies a deleted user creating the profile again', async () => {
    const profile = { role: 'learner', displayName: 'Mei', stage: null, goal: null, createdAt: 1 };

    await assertFails(setDoc(doc(getClient('deleted-user'), 'users/deleted-user'), profile));
  });
});
