import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { setUpRulesProject } from '@/test/support/rules';

const { createUser, getClient, seedDocument } = setUpRulesProject();

async function createClientWithMembership(memberUntil: number | null) {
  const { uid, client } = await createUser();
  await seedDocument(`wallets/${uid}`, { credits: 5, memberUntil, periods: [] });
  return client;
}

describe.each([
  'contentManifests',
  'dictionaryChunks',
  'wordBooks',
  'exercises',
  'writingTasks',
  'scenarios',
  'topicCards',
])('%s', (name) => {
  it('lets a signed-in user get and list documents', async () => {
    const client = getClient('learner');

    await assertSucceeds(getDoc(doc(client, name, 'item')));
    await assertSucceeds(getDocs(collection(client, name)));
  });

  it('denies a signed-out read', async () => {
    await assertFails(getDoc(doc(getClient(null), name, 'item')));
  });

  it('denies a write', async () => {
    const { client } = await createUser();

    await assertFails(setDoc(doc(client, name, 'item'), { premium: false }));
  });
});

describe.each([
  ['wordBooks', 'wordLists'],
  ['exercises', 'questionSets'],
])('%s/{id}/%s', (catalog, detailName) => {
  const freePath = `${catalog}/free/${detailName}/current`;
  const premiumPath = `${catalog}/premium/${detailName}/current`;

  beforeAll(async () => {
    await seedDocument(`${catalog}/free`, { premium: false });
    await seedDocument(`${catalog}/premium`, { premium: true });
    await seedDocument(freePath, {});
    await seedDocument(premiumPath, {});
  });

  it('lets a non-member read a free item', async () => {
    await assertSucceeds(getDoc(doc(await createClientWithMembership(null), freePath)));
  });

  it('denies a signed-out read of a free item', async () => {
    await assertFails(getDoc(doc(getClient(null), freePath)));
  });

  it('lets a member read a premium item', async () => {
    const client = await createClientWithMembership(Date.now() + 600_000);

    await assertSucceeds(getDoc(doc(client, premiumPath)));
  });

  it('denies a non-member getting or listing a premium item', async () => {
    const client = await createClientWithMembership(null);

    await assertFails(getDoc(doc(client, premiumPath)));
    await assertFails(getDocs(collection(client, `${catalog}/premium/${detailName}`)));
  });

  it('denies a premium item once memberUntil has passed', async () => {
    await assertFails(getDoc(doc(await createClientWithMembership(Date.now() - 1), premiumPath)));
  });

  it('denies a premium item to a user without a wallet', async () => {
    await assertFails(getDoc(doc(getClient('deleted-user'), premiumPath)));
  });

  it('denies a write by a member', async () => {
    const client = await createClientWithMembership(Date.now() + 600_000);

    await assertFails(setDoc(doc(client, premiumPath), {}));
  });
});
