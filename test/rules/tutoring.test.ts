import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { setUpRulesProject } from '@/test/support/rules';

const { createUser, getClient, seedDocument } = setUpRulesProject();

const MINUTE_MS = 60_000;

type User = { uid: string; client: Firestore };
let users: Record<'learner' | 'tutor' | 'third user', User>;

beforeEach(async () => {
  const [learner, tutor, thirdUser] = await Promise.all([
    createUser(),
    createUser({ role: 'tutor' }),
    createUser({ role: 'tutor' }),
  ]);
  users = { learner, tutor, 'third user': thirdUser };
});

async function seedSession(changes: object = {}) {
  const id = randomUUID();
  const [learnerId, tutorId] = [users.learner.uid, users.tutor.uid];
  const session = { learnerId, tutorId, participantIds: [learnerId, tutorId], status: 'live' };
  await seedDocument(`sessions/${id}`, { ...session, startAt: Date.now(), ...changes });
  return id;
}

/** Replaces the tutor with a user who has an ID token but no profile. */
function removeTutorProfile() {
  const uid = randomUUID();
  users.tutor = { uid, client: getClient(uid) };
}

describe.each(['tutors', 'tutorSlots'])('%s', (name) => {
  it('lets a signed-in user list the documents', async () => {
    await assertSucceeds(getDocs(query(collection(users.learner.client, name), limit(20))));
  });

  it('denies a signed-out read', async () => {
    await assertFails(getDocs(collection(getClient(null), name)));
  });

  it('denies the tutor creating, changing or deleting their own document', async () => {
    const { uid, client } = users.tutor;
    await assertFails(setDoc(doc(client, name, uid), { tutorId: uid }));
    await seedDocument(`${name}/${uid}`, { tutorId: uid });

    await assertFails(updateDoc(doc(client, name, uid), { status: 'open' }));
    await assertFails(deleteDoc(doc(client, name, uid)));
  });
});

describe('sessions', () => {
  it.each(['learner', 'tutor'] as const)('lets the %s read and list them', async (party) => {
    const id = await seedSession();
    const { uid, client } = users[party];
    const constraints = [
      where('participantIds', 'array-contains', uid),
      where('status', 'in', ['booked', 'live']),
      orderBy('startAt'),
    ];

    await assertSucceeds(getDoc(doc(client, 'sessions', id)));
    expect((await getDocs(query(collection(client, 'sessions'), ...constraints))).size).toBe(1);
  });

  it('denies a third user reading or listing them', async () => {
    const id = await seedSession();
    const { client } = users['third user'];
    const filter = where('participantIds', 'array-contains', users.learner.uid);

    await assertFails(getDoc(doc(client, 'sessions', id)));
    await assertFails(getDocs(query(collection(client, 'sessions'), filter)));
  });

  it.each(['learner', 'tutor', 'third user'] as const)('denies the %s any write', async (name) => {
    const id = await seedSession();
    const { uid, client } = users[name];

    await assertFails(updateDoc(doc(client, 'sessions', id), { status: 'completed' }));
    await assertFails(deleteDoc(doc(client, 'sessions', id)));
    await assertFails(addDoc(collection(client, 'sessions'), { participantIds: [uid] }));
  });
});

describe('messages', () => {
  const getMessages = (user: User, id: string) =>
    collection(user.client, `sessions/${id}/messages`);

  function sendMessage(user: User, sessionId: string, changes: object = {}) {
    const message = { senderId: user.uid, body: 'Hello', sentAt: serverTimestamp(), ...changes };
    return addDoc(getMessages(user, sessionId), message);
  }

  it.each(['learner', 'tutor'] as const)('lets the %s send and read', async (party) => {
    const id = await seedSession();

    await sendMessage(users[party], id);

    expect((await getDocs(getMessages(users[party], id))).size).toBe(1);
  });

  it('denies a third user sending or reading', async () => {
    const id = await seedSession();

    await assertFails(sendMessage(users['third user'], id));
    await assertFails(getDocs(getMessages(users['third user'], id)));
  });

  it.each(['谢', '😀'])('accepts a body of 500 × %s', async (character) => {
    const body = character.repeat(500);

    await assertSucceeds(sendMessage(users.learner, await seedSession(), { body }));
  });

  it.each([
    ['a body of 501 characters', { body: 'a'.repeat(501) }],
    ['a blank body', { body: ' ' }],
    ["the client's own time", { sentAt: new Date() }],
    ['an unknown key', { isSystem: true }],
  ])('denies %s', async (_title, changes) => {
    await assertFails(sendMessage(users.learner, await seedSession(), changes));
  });

  it("denies the other party's senderId", async () => {
    const changes = { senderId: users.tutor.uid };

    await assertFails(sendMessage(users.learner, await seedSession(), changes));
  });

  it.each([
    ['booked', 4, assertSucceeds],
    ['booked', 6, assertFails],
    ['live', -29, assertSucceeds],
    ['live', -31, assertFails],
    ['completed', 0, assertFails],
    ['cancelled', 0, assertFails],
  ])(
    'follows the join window of a %s session that starts in %i minutes',
    async (status, minutes, assertResult) => {
      const id = await seedSession({ status, startAt: Date.now() + minutes * MINUTE_MS });

      await assertResult(sendMessage(users.learner, id));
    },
  );

  it('denies the sender changing or deleting a message', async () => {
    const message = await sendMessage(users.learner, await seedSession());

    await assertFails(updateDoc(message, { body: 'Changed', sentAt: serverTimestamp() }));
    await assertFails(deleteDoc(message));
  });

  it('denies a sender whose profile is deleted', async () => {
    removeTutorProfile();

    await assertFails(sendMessage(users.tutor, await seedSession()));
  });
});

describe('feedback', () => {
  const seedCompletedSession = () => seedSession({ status: 'completed' });

  function writeFeedback(user: User, sessionId: string, changes: object = {}) {
    return setDoc(doc(user.client, 'feedback', sessionId), {
      fluency: 1,
      pronunciation: 3,
      vocabulary: 5,
      comment: 'a'.repeat(1000),
      practiceWords: Array(10).fill('weather'),
      learnerId: users.learner.uid,
      tutorId: user.uid,
      createdAt: Date.now(),
      ...changes,
    });
  }

  it("lets the session's tutor write it, and write it again", async () => {
    const id = await seedCompletedSession();

    await assertSucceeds(writeFeedback(users.tutor, id));
    await assertSucceeds(writeFeedback(users.tutor, id, { comment: '', practiceWords: [] }));
  });

  it.each(['learner', 'third user'] as const)('denies a write by the %s', async (name) => {
    const id = await seedCompletedSession();

    await assertFails(writeFeedback(users[name], id));
    await assertFails(writeFeedback(users[name], id, { tutorId: users.tutor.uid }));
  });

  it.each(['booked', 'live', 'cancelled', 'no_show'])(
    'denies it for a %s session',
    async (status) => {
      await assertFails(writeFeedback(users.tutor, await seedSession({ status })));
    },
  );

  it.each([
    ['a rating of 0', { fluency: 0 }],
    ['a rating of 6', { vocabulary: 6 }],
    ['a fractional rating', { pronunciation: 2.5 }],
    ['a comment of 1,001 characters', { comment: 'a'.repeat(1001) }],
    ['11 words', { practiceWords: Array(11).fill('word') }],
    ['a tenth word of 41 characters', { practiceWords: [...Array(9).fill('a'), 'a'.repeat(41)] }],
    ['a word that is not text', { practiceWords: [1] }],
    ['another learnerId', { learnerId: 'another-user' }],
    ['an unknown key', { credits: 1 }],
  ])('denies %s', async (_title, changes) => {
    await assertFails(writeFeedback(users.tutor, await seedCompletedSession(), changes));
  });

  it('denies it once the learner is deleted', async () => {
    const id = await seedSession({ status: 'completed', learnerId: null });

    await assertFails(writeFeedback(users.tutor, id, { learnerId: null }));
  });

  it('denies a tutor whose profile is deleted', async () => {
    removeTutorProfile();

    await assertFails(writeFeedback(users.tutor, await seedCompletedSession()));
  });

  it('lets the learner read it as missing before it is written', async () => {
    const reference = doc(users.learner.client, 'feedback', await seedCompletedSession());

    expect((await getDoc(reference)).exists()).toBe(false);
  });

  it.each(['learner', 'tutor'] as const)('lets the %s list their own', async (party) => {
    await writeFeedback(users.tutor, await seedCompletedSession());
    const { uid, client } = users[party];
    const constraints = [where(`${party}Id`, '==', uid), orderBy('createdAt', 'desc')];

    expect((await getDocs(query(collection(client, 'feedback'), ...constraints))).size).toBe(1);
  });

  it('denies a third user reading or listing it', async () => {
    const id = await seedCompletedSession();
    await writeFeedback(users.tutor, id);
    const { client } = users['third user'];
    const filter = where('learnerId', '==', users.learner.uid);

    await assertFails(getDoc(doc(client, 'feedback', id)));
    await assertFails(getDocs(query(collection(client, 'feedback'), filter)));
  });
});

describe("a learner's own data, during a session", () => {
  beforeEach(() => seedSession());

  it.each(['users', 'wallets'])('denies the tutor reading %s', async (name) => {
    await assertFails(getDoc(doc(users.tutor.client, name, users.learner.uid)));
  });

  it.each(['wordProgress', 'starredWords', 'mistakes', 'attempts', 'writingDrafts'])(
    'denies the tutor listing %s',
    async (name) => {
      await assertFails(getDocs(collection(users.tutor.client, 'users', users.learner.uid, name)));
    },
  );

  it('denies the tutor a star that the learner may write', async () => {
    const path = `users/${users.learner.uid}/starredWords/word`;
    const syncFields = { updatedAt: 1, isDeleted: false, syncedAt: serverTimestamp() };
    const star = { starredAt: 1, sentence: null, ...syncFields };

    await assertFails(setDoc(doc(users.tutor.client, path), star));
    await assertSucceeds(setDoc(doc(users.learner.client, path), star));
  });
});
