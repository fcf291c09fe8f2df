import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRulesProject } from '@/test/support/rules';

const { createUser, getClient, seedDocument } = setUpRulesProject();

async function createCustomer() {
  const { uid, client } = await createUser();
  const paths = { wallets: `wallets/${uid}`, orders: `orders/order-of-${uid}` };
  await seedDocument(paths.wallets, { credits: 0, memberUntil: null, periods: [] });
  await seedDocument(paths.orders, { userId: uid, status: 'pending', createdAt: 1 });
  return { uid, client, paths };
}

describe.each(['wallets', 'orders'] as const)('%s', (name) => {
  it('lets the owner read the document', async () => {
    const { client, paths } = await createCustomer();

    await assertSucceeds(getDoc(doc(client, paths[name])));
  });

  it.each(['another-user', null])('denies a read by %s', async (callerUid) => {
    const { paths } = await createCustomer();

    await assertFails(getDoc(doc(getClient(callerUid), paths[name])));
  });

  it('denies listing the whole collection', async () => {
    const { client } = await createCustomer();

    await assertFails(getDocs(collection(client, name)));
  });

  it('denies creating a document', async () => {
    const { uid, client } = await createUser();

    await assertFails(setDoc(doc(client, name, uid), { userId: uid }));
  });

  it('denies the owner deleting the document', async () => {
    const { client, paths } = await createCustomer();

    await assertFails(deleteDoc(doc(client, paths[name])));
  });
});

it.each([
  ['wallets', { credits: 5 }],
  ['wallets', { memberUntil: 4_000_000_000_000 }],
  ['wallets', { periods: [{ usedSessionCount: 0 }] }],
  ['orders', { status: 'paid' }],
  ['orders', { amountFen: 1 }],
] as const)('denies the owner the %s update %j', async (name, changes) => {
  const { client, paths } = await createCustomer();

  await assertFails(updateDoc(doc(client, paths[name]), changes));
});

it('lets the owner list their order history', async () => {
  const { uid, client } = await createCustomer();
  const constraints = [where('userId', '==', uid), orderBy('createdAt', 'desc')];

  const history = await getDocs(query(collection(client, 'orders'), ...constraints));

  expect(history.size).toBe(1);
});

it.each(['signInCodes', 'signInAddresses', 'storeTransactions', 'accountDeletions', 'unknown'])(
  'denies reading and writing %s',
  async (name) => {
    const { uid, client } = await createUser();
    await seedDocument(`${name}/${uid}`, { userId: uid });

    await assertFails(getDoc(doc(client, name, uid)));
    await assertFails(getDocs(collection(client, name)));
    await assertFails(setDoc(doc(client, name, uid), { userId: uid }));
  },
);
