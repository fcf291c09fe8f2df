import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';

import {
  USER_COLLECTION_SCHEMAS,
  USER_COLLECTIONS,
  type UserCollection,
  type UserRecord,
} from '@/domain/user-collections';
import { setUpRulesProject } from '@/test/support/rules';

const { createUser, getClient, seedDocument } = setUpRulesProject();

const DATE = '2027-03-10';
const DOCUMENT_IDS: Partial<Record<UserCollection, string>> = {
  studyPlans: 'current',
  checkIns: DATE,
};

const RECORDS: { [C in UserCollection]: UserRecord<C> } = {
  studyPlans: {
    wordBookId: 'primary',
    dailyNew: 5,
    pendingDailyNew: 50,
    pendingFromDate: DATE,
    reminderTime: '23:59',
    accent: 'uk',
    speed: 0.75,
    examDate: DATE,
  },
  wordProgress: {
    stage: 8,
    lapses: 0,
    status: 'learning',
    nextReviewAt: 1_800_000_000_000,
    firstAnsweredOn: DATE,
    lastReviewedOn: DATE,
  },
  starredWords: { starredAt: 1, sentence: 'x'.repeat(500) },
  knownWords: {},
  checkIns: { date: DATE, newCount: 10, reviewCount: 0 },
  attempts: {
    exerciseId: 'at-the-zoo',
    kind: 'listening',
    answers: [0, -1, 3, 3],
    score: 100,
    durationSec: 60,
    createdAt: 1,
  },
  mistakes: { exerciseId: 'at-the-zoo', kind: 'reading', createdAt: 1 },
  writingDrafts: { text: '好'.repeat(3000), wordCount: 1, conflictText: '😀'.repeat(3000) },
  scenarioProgress: { done: true, completedAt: 1 },
  studyLogs: { date: DATE, minutes: 2, durationSec: 100 },
};

/** Values of the right type that lie outside the field's range. */
const OUT_OF_RANGE_VALUES: Record<UserCollection, Record<string, unknown[]>> = {
  studyPlans: {
    wordBookId: ['', 'x'.repeat(101)],
    dailyNew: [4, 51, 5.5],
    pendingDailyNew: [4, 51],
    pendingFromDate: ['2027-13-01'],
    reminderTime: ['24:00', '20:00:00'],
    accent: ['au'],
    speed: [2],
    examDate: ['2027-3-1'],
  },
  wordProgress: { stage: [-1, 9], lapses: [-1], status: ['known'], firstAnsweredOn: ['today'] },
  starredWords: { starredAt: [1.5], sentence: ['x'.repeat(501)] },
  knownWords: {},
  checkIns: { newCount: [-1], reviewCount: [-1] },
  attempts: {
    kind: ['writing'],
    answers: [[-2], ['A'], Array(101).fill(0)],
    score: [-1, 101],
    durationSec: [-1],
  },
  mistakes: { exerciseId: [''], kind: ['writing'] },
  writingDrafts: { text: ['x'.repeat(3001)], wordCount: [-1], conflictText: ['😀'.repeat(3001)] },
  scenarioProgress: { completedAt: [1.5] },
  studyLogs: { minutes: [-1], durationSec: [-1] },
};

let owner: { uid: string; client: Firestore };
let rowCount = 0;

beforeAll(async () => {
  owner = await createUser();
});

function createRow(name: UserCollection, changes: object = {}): Record<string, unknown> {
  const syncFields = { updatedAt: 1000, isDeleted: false, syncedAt: serverTimestamp() };
  return { ...RECORDS[name], ...syncFields, ...changes };
}

function createPath(name: UserCollection, uid = owner.uid) {
  return `users/${uid}/${name}/${DOCUMENT_IDS[name] ?? `row-${++rowCount}`}`;
}

function writeRow(name: UserCollection, changes: object = {}, path = createPath(name)) {
  return setDoc(doc(owner.client, path), createRow(name, changes));
}

async function seedRow(name: UserCollection, changes: object = {}) {
  const path = createPath(name);
  await seedDocument(path, createRow(name, changes));
  return path;
}

describe.each(USER_COLLECTIONS)('users/{uid}/%s', (name) => {
  const schema = USER_COLLECTION_SCHEMAS[name];
  const fields = Object.keys(schema.shape);

  it('lets the owner create, update and list rows', async () => {
    const path = createPath(name);

    await assertSucceeds(writeRow(name, {}, path));
    await assertSucceeds(writeRow(name, { isDeleted: true }, path));
    await assertSucceeds(getDocs(collection(owner.client, `users/${owner.uid}/${name}`)));
  });

  it('denies another user reading and writing', async () => {
    const { client } = await createUser();

    await assertFails(getDocs(collection(client, `users/${owner.uid}/${name}`)));
    await assertFails(setDoc(doc(client, createPath(name)), createRow(name)));
  });

  it('denies a write by a user whose profile is deleted', async () => {
    const reference = doc(getClient('deleted-user'), createPath(name, 'deleted-user'));

    await assertFails(setDoc(reference, createRow(name)));
  });

  it('denies deleting a document', async () => {
    await assertFails(deleteDoc(doc(owner.client, await seedRow(name))));
  });

  it('denies an unknown field', async () => {
    await assertFails(writeRow(name, { premium: true }));
  });

  for (const field of fields) {
    it(`denies a map as ${field}`, async () => {
      await assertFails(writeRow(name, { [field]: { nested: 1 } }));
    });

    it(`accepts null as ${field} only if the schema does`, async () => {
      const isNullable = schema.safeParse({ ...RECORDS[name], [field]: null }).success;
      const assertOutcome = isNullable ? assertSucceeds : assertFails;

      await assertOutcome(writeRow(name, { [field]: null }));
    });
  }

  for (const [field, values] of Object.entries(OUT_OF_RANGE_VALUES[name])) {
    it(`denies ${field} outside the schema's range`, async () => {
      for (const value of values) {
        expect(schema.safeParse({ ...RECORDS[name], [field]: value }).success).toBe(false);
        await assertFails(writeRow(name, { [field]: value }));
      }
    });
  }
});

describe('document ids', () => {
  it.each([
    ['studyPlans', 'second'],
    ['checkIns', '2027-03-11'],
    ['knownWords', 'x'.repeat(201)],
  ] as const)('denies a %s row under an invalid id', async (name, id) => {
    await assertFails(writeRow(name, {}, `users/${owner.uid}/${name}/${id}`));
  });

  it('denies an unknown collection', async () => {
    await assertFails(writeRow('knownWords', {}, `users/${owner.uid}/notes/1`));
  });
});

describe('sync fields', () => {
  it.each(['updatedAt', 'isDeleted', 'syncedAt', 'sentence'])(
    'denies a row without %s',
    async (field) => {
      const row = createRow('starredWords');
      delete row[field];

      await assertFails(setDoc(doc(owner.client, createPath('starredWords')), row));
    },
  );

  it.each([{ syncedAt: Timestamp.fromMillis(1) }, { updatedAt: 1000.5 }, { isDeleted: 1 }])(
    'denies %j',
    async (changes) => {
      await assertFails(writeRow('knownWords', changes));
    },
  );

  it('accepts an updatedAt 4 minutes ahead', async () => {
    await assertSucceeds(writeRow('knownWords', { updatedAt: Date.now() + 240_000 }));
  });

  it('denies an updatedAt 6 minutes ahead', async () => {
    await assertFails(writeRow('knownWords', { updatedAt: Date.now() + 360_000 }));
  });

  it('denies an updatedAt lower than the stored one', async () => {
    const path = await seedRow('knownWords', { updatedAt: 1000 });

    await assertFails(writeRow('knownWords', { updatedAt: 999 }, path));
  });

  it('accepts a batch of 400 rows', async () => {
    const batch = writeBatch(owner.client);
    const names = ['wordProgress', 'starredWords', 'attempts', 'studyLogs'] as const;
    for (const name of names.flatMap((name) => Array(100).fill(name))) {
      batch.set(doc(owner.client, createPath(name)), createRow(name));
    }

    await assertSucceeds(batch.commit());
  });
});

describe('wordProgress.firstAnsweredOn', () => {
  it('denies a later date than the stored one', async () => {
    const path = await seedRow('wordProgress');

    await assertFails(writeRow('wordProgress', { firstAnsweredOn: '2027-03-11' }, path));
  });

  it('accepts an earlier date than the stored one', async () => {
    const path = await seedRow('wordProgress');

    await assertSucceeds(writeRow('wordProgress', { firstAnsweredOn: '2027-03-09' }, path));
  });

  it('accepts a later date when the stored row isDeleted', async () => {
    const path = await seedRow('wordProgress', { isDeleted: true });

    await assertSucceeds(writeRow('wordProgress', { firstAnsweredOn: '2027-03-11' }, path));
  });
});
