import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { FIRESTORE_PORT, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulator-config';
import { seedOnboarding, seedPurchase } from '@/dev/seed/account-data';
import { deleteAccountContract } from '@/domain/callables/account';
import { requestCodeContract } from '@/domain/callables/auth';
import { createOrderContract } from '@/domain/callables/billing';
import { catalogNameSchema } from '@/domain/content/manifest';
import type { Party } from '@/domain/session';
import { deleteAccount, finishAccountDeletions } from '@/functions/src/account/delete-account';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import { getCodeReference } from '@/functions/src/auth/sign-in-records';
import { adminAuth, adminFirestore, readDocument, serverDependencies } from '@/test/support/admin';
import { callFunction, getRefusal, postJson } from '@/test/support/callables';
import {
  createBookedSession,
  createCompletedSession,
  createFeedback,
  createMessage,
  createSlot,
  getSession,
  getSlot,
} from '@/test/support/tutoring';
import { createSignedInUser, getWallet } from '@/test/support/users';

jest.mock('firebase-functions/logger');

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${FIRESTORE_PORT}/v1/${DOCUMENTS_PATH}`;

/** Large, and written only by the publish command. */
const CONTENT_COLLECTIONS = [...catalogNameSchema.options, 'dictionaryChunks', 'recordings'];

async function listChildDocuments(parent: Firestore | DocumentReference) {
  const collections = (await parent.listCollections()).filter(
    ({ id }) => !CONTENT_COLLECTIONS.includes(id),
  );
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

/**
 * Returns the path of each document and Auth user that holds the uid or the contact of `party`.
 * It reads every top-level collection, and the subcollections of the history's users and sessions.
 */
async function findTraces(history: History, party: Party) {
  const { uid, contact } = history[party];
  const parents = [
    `users/${history.learner.uid}`,
    `users/${history.tutor.uid}`,
    `sessions/${history.pastId}`,
    `sessions/${history.upcomingId}`,
  ].map((path) => adminFirestore.doc(path));
  const documents = await Promise.all([adminFirestore, ...parents].map(listChildDocuments));
  const pattern = new RegExp(`${uid}|${contact}`);
  const documentPaths = documents
    .flat()
    .filter((document) => pattern.test(document.ref.path + JSON.stringify(document.data())))
    .map((document) => document.ref.path);
  const { users } = await adminAuth.getUsers([{ uid }, { email: contact }]);
  return [...documentPaths, ...users.map((user) => `auth/${user.uid}`)];
}

/** A learner and a tutor with a past session, its chat and feedback, and an upcoming session. */
async function createHistory() {
  const learner = await createSignedInUser();
  const profile = { displayName: 'Mei', stage: 'primary', goal: 'exam' } as const;
  await seedOnboarding(serverDependencies, learner.uid, profile, 'primary');
  await seedPurchase(serverDependencies, learner.uid, 'credits_5');

  const { tutor, sessionId: pastId } = await createCompletedSession({ learner });
  await createMessage(pastId, learner, `Is ${tutor.contact} your address?`);
  await createMessage(pastId, tutor, `Yes. I will write to ${learner.contact}.`);
  await createFeedback(pastId);
  const { sessionId: upcomingId, slotId } = await createBookedSession({
    learner,
    tutor,
    startsInMs: 3_600_000,
    learnerSummary: { stage: 'primary', goal: 'exam', forgottenWords: [], lastFeedback: null },
  });
  await createSlot(tutor);
  return { learner, tutor, pastId, upcomingId, slotId };
}

type History = Awaited<ReturnType<typeof createHistory>>;

/** Starts a deletion that fails after the profile is gone, at the user's own collections. */
async function interruptDeletion(uid: string) {
  const spy = jest.spyOn(adminFirestore, 'recursiveDelete');
  spy.mockRejectedValueOnce(new Error('Interrupted'));
  const result = await deleteAccount(serverDependencies, uid);
  spy.mockRestore();
  return result;
}

async function resumeDeletion(uid: string) {
  await adminFirestore.doc(`accountDeletions/${uid}`).update({ startedAt: Date.now() - 120_000 });
  await finishAccountDeletions(serverDependencies, Date.now());
}

it.each(['learner', 'tutor'] as const)(
  "leaves a %s's uid and contact in no document or Auth user",
  async (party) => {
    const history = await createHistory();
    expect(await findTraces(history, party)).toEqual(
      expect.arrayContaining([expect.stringContaining(`sessions/${history.pastId}/messages/`)]),
    );

    expect(await history[party].call(deleteAccountContract, {})).toEqual({ isFinished: true });

    expect(await findTraces(history, party)).toEqual([]);
  },
);

it("deletes the sign-in record that is keyed by the contact's hash", async () => {
  const user = await createSignedInUser();
  await callFunction(requestCodeContract, { contact: user.contact });

  await user.call(deleteAccountContract, {});

  expect((await getCodeReference(serverDependencies, user.contact).get()).exists).toBe(false);
});

describe("a learner's deletion", () => {
  let history: History;
  beforeAll(async () => {
    history = await createHistory();
    await history.learner.call(deleteAccountContract, {});
  });

  it('cancels the upcoming session and reopens its slot', async () => {
    expect(await getSession(history.upcomingId)).toMatchObject({ status: 'cancelled' });
    expect(await getSlot(history.slotId)).toMatchObject({ status: 'open' });
  });

  it('leaves the tutor an anonymous history', async () => {
    expect(await getSession(history.upcomingId)).toMatchObject({
      participantIds: [history.tutor.uid],
      tutorName: 'Emma',
      learnerName: null,
      learnerStage: null,
      learnerSummary: null,
    });
  });

  it('deletes the feedback about the learner', async () => {
    expect(await readDocument(`feedback/${history.pastId}`)).toBeUndefined();
  });
});

describe("a tutor's deletion", () => {
  let history: History;
  beforeAll(async () => {
    history = await createHistory();
    await history.tutor.call(deleteAccountContract, {});
  });

  it('refunds the session that starts within 2 hours, but not the completed one', async () => {
    expect(await getWallet(history.learner.uid)).toMatchObject({ credits: 4 });
  });

  it('leaves the learner an anonymous history', async () => {
    expect(await getSession(history.pastId)).toMatchObject({
      status: 'completed',
      participantIds: [history.learner.uid],
      tutorName: null,
    });
  });

  it("keeps the learner's feedback", async () => {
    expect(await readDocument(`feedback/${history.pastId}`)).toMatchObject({ fluency: 4 });
  });
});

it('deletes a session once both parties are deleted', async () => {
  const { learner, tutor, sessionId } = await createCompletedSession();

  await tutor.call(deleteAccountContract, {});
  await learner.call(deleteAccountContract, {});

  expect(await readDocument(`sessions/${sessionId}`)).toBeUndefined();
});

describe('the old ID token', () => {
  it('cannot call a function', async () => {
    const user = await createSignedInUser();
    await user.call(deleteAccountContract, {});

    const call = user.call(createOrderContract, { product: 'credits_5', store: 'app_store' });

    expect(await getRefusal(call)).toEqual({ reason: 'signed-out' });
  });

  it('cannot repeat a write that the rules allowed before', async () => {
    const user = await createSignedInUser();
    const write = {
      update: {
        name: `${DOCUMENTS_PATH}/users/${user.uid}/knownWords/word`,
        fields: { updatedAt: { integerValue: 1 }, isDeleted: { booleanValue: false } },
      },
      updateTransforms: [{ fieldPath: 'syncedAt', setToServerValue: 'REQUEST_TIME' }],
    };
    const headers = { authorization: `Bearer ${user.idToken}` };
    const commitWrite = () => postJson(`${DOCUMENTS_URL}:commit`, { writes: [write] }, headers);
    const before = await commitWrite();

    await user.call(deleteAccountContract, {});

    expect([before.status, (await commitWrite()).status]).toEqual([200, 403]);
  });
});

it('leaves no profile or wallet when it overtakes a sign-in', async () => {
  const user = await createSignedInUser();
  const lookup = await adminAuth.getUsers([{ email: user.contact }]);
  await deleteAccount(serverDependencies, user.uid);
  jest.spyOn(adminAuth, 'getUsers').mockResolvedValueOnce(lookup);

  await findOrCreateAccount(serverDependencies, user.contact);

  expect(await readDocument(`users/${user.uid}`)).toBeUndefined();
  expect(await readDocument(`wallets/${user.uid}`)).toBeUndefined();
});

describe('an interrupted deletion', () => {
  it('is finished by the job', async () => {
    const history = await createHistory();
    expect(await interruptDeletion(history.learner.uid)).toEqual({ isFinished: false });

    await resumeDeletion(history.learner.uid);

    expect(await findTraces(history, 'learner')).toEqual([]);
  });

  it('leaves alone the account that the contact has created meanwhile', async () => {
    const user = await createSignedInUser();
    await interruptDeletion(user.uid);
    const newUid = await findOrCreateAccount(serverDependencies, user.contact);

    await resumeDeletion(user.uid);

    expect((await adminAuth.getUserByEmail(user.contact)).uid).toBe(newUid);
    expect(await readDocument(`users/${newUid}`)).toMatchObject({ role: 'learner' });
  });
});
