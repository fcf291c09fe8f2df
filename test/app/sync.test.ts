import { hoursToMilliseconds } from 'date-fns';
import fc from 'fast-check';

import type { Grade } from '@/domain/review';
import type { Account } from '@/services/account';
import { getNumber } from '@/services/database/database';
import { getRecord } from '@/services/database/records';
import { countUnsyncedRows } from '@/services/sync/local-versions';
import { pullCollections } from '@/services/sync/pull';
import { pushPendingWrites } from '@/services/sync/push';
import { answerWord, undoAnswer } from '@/services/words/answer-service';
import { starWords, unstarWord } from '@/services/words/starred-word-service';
import { readDocument } from '@/test/support/admin';
import { TestDevice } from '@/test/support/device';
import { createLearner, type LearnerOptions } from '@/test/support/learners';

const HOUR = hoursToMilliseconds(1);
const DAY = 24 * HOUR;
const COLLECTIONS = ['wordProgress', 'starredWords', 'writingDrafts'] as const;

/** Both phones start 30 days in the past, so that their clocks can advance without passing the server's. */
async function openTwoPhones(options?: LearnerOptions) {
  const user = await createLearner(options);
  const [first, second] = await Promise.all([
    new TestDevice().openAccount(user),
    new TestDevice().openAccount(user),
  ]);
  first.clock.instant = second.clock.instant = Date.now() - 30 * DAY;
  return { uid: user.uid, first, second };
}

async function syncRecords(...accounts: Account[]) {
  for (const account of accounts) {
    await pullCollections(account, [...COLLECTIONS]);
    await pushPendingWrites(account);
  }
}

function saveDraft(account: Account, text: string) {
  return account.editRecords((editor) =>
    editor.put('writingDrafts', 'task', { text, wordCount: 1, conflictText: null }),
  );
}

function listRows({ database }: Account) {
  return Promise.all(
    COLLECTIONS.map(async (name) => {
      const rows = await database.getAll(
        `SELECT id, data, updatedAt, isDeleted, syncState FROM ${name} ORDER BY id`,
      );
      return rows.map((row) => ({ ...row, data: JSON.parse(row.data) }));
    }),
  );
}

it("delivers an answer that was made before, but uploaded after, the other phone's last pull", async () => {
  const { first, second } = await openTwoPhones();
  await answerWord(first, 'early', 'know');
  second.clock.advance(2 * HOUR);
  await answerWord(second, 'late', 'know');
  await syncRecords(second, second);

  await syncRecords(first, second);

  expect(await getRecord(second.database, 'wordProgress', 'early')).toMatchObject({ stage: 1 });
});

it('keeps the later of two edits, although the earlier is uploaded last', async () => {
  const { uid, first, second } = await openTwoPhones();
  await answerWord(first, 'word', 'know');
  second.clock.advance(1000);
  await answerWord(second, 'word', 'vague');
  await pushPendingWrites(second);

  await pushPendingWrites(first);

  expect(await readDocument(`users/${uid}/wordProgress/word`)).toMatchObject({ stage: 0 });
});

describe('a stale phone that offers a learned word as new', () => {
  async function answerOnStalePhone() {
    const phones = await openTwoPhones();
    await answerWord(phones.first, 'word', 'know');
    phones.first.clock.advance(HOUR);
    await answerWord(phones.first, 'word', 'know');
    await syncRecords(phones.first);
    phones.second.clock.advance(3 * DAY);
    await answerWord(phones.second, 'word', 'forgot');
    return phones;
  }

  it('takes the learned stage instead of erasing it', async () => {
    const { second } = await answerOnStalePhone();

    await pushPendingWrites(second);

    expect(await getRecord(second.database, 'wordProgress', 'word')).toMatchObject({
      stage: 2,
      lapses: 0,
    });
  });

  it('does not erase the word by undoing its answer', async () => {
    const { uid, second } = await answerOnStalePhone();
    await undoAnswer(second, 'word', null);

    await pushPendingWrites(second);

    expect(await readDocument(`users/${uid}/wordProgress/word`)).toMatchObject({
      stage: 2,
      isDeleted: false,
    });
  });
});

it('restores the pulled stage when the answer to an outdated card is undone', async () => {
  const { first, second } = await openTwoPhones();
  await answerWord(first, 'word', 'know');
  await syncRecords(first, second);

  await undoAnswer(second, 'word', await answerWord(second, 'word', 'forgot'));

  expect(await getRecord(second.database, 'wordProgress', 'word')).toMatchObject({
    stage: 1,
    lapses: 0,
  });
});

it('syncs the removal of a star', async () => {
  const { first, second } = await openTwoPhones();
  await starWords(first, ['word']);
  await syncRecords(first, second);

  await unstarWord(second, 'word');
  await syncRecords(second, first);

  expect(await getRecord(first.database, 'starredWords', 'word')).toBeNull();
});

it('uploads an edit from a phone whose clock is a year ahead, with the time of the server', async () => {
  const { uid, first } = await openTwoPhones();
  first.clock.advance(400 * DAY);
  await starWords(first, ['word']);

  await pushPendingWrites(first);

  const { updatedAt } = await readDocument(`users/${uid}/starredWords/word`);
  expect(Math.abs(updatedAt - Date.now())).toBeLessThan(60_000);
});

it('sets one invalid row aside and uploads the others', async () => {
  const { first } = await openTwoPhones();
  await starWords(first, ['valid', 'invalid']);
  await first.database.write('user', (transaction) =>
    transaction.run(`UPDATE starredWords SET data = '{"starredAt":"text"}' WHERE id = 'invalid'`),
  );

  await pushPendingWrites(first);

  expect(await countUnsyncedRows(first.database)).toEqual({ pendingCount: 0, rejectedCount: 1 });
});

it('transfers more rows than one batch or one page holds', async () => {
  const { first, second } = await openTwoPhones();
  await starWords(
    first,
    Array.from({ length: 1100 }, (_, index) => `word-${index}`),
  );

  await syncRecords(first, second);

  expect(await getNumber(second.database, 'SELECT count(*) FROM starredWords')).toBe(1100);
});

it.each([
  ['earlier', 0, { text: 'online', conflictText: 'offline' }],
  ['later', 2 * HOUR, { text: 'offline', conflictText: 'online' }],
])(
  'keeps both texts when the offline draft is the %s one',
  async (_title, offsetMs, expectedDraft) => {
    const { first, second } = await openTwoPhones();
    first.clock.advance(offsetMs);
    await saveDraft(first, 'offline');
    second.clock.advance(HOUR);
    await saveDraft(second, 'online');
    await pushPendingWrites(second);

    await pushPendingWrites(first);
    await syncRecords(second);

    expect(await getRecord(second.database, 'writingDrafts', 'task')).toMatchObject(expectedDraft);
  },
);

it('sees no conflict between successive drafts of one phone', async () => {
  const { uid, first } = await openTwoPhones();
  await saveDraft(first, 'one');
  await pushPendingWrites(first);
  await saveDraft(first, 'two');

  await pushPendingWrites(first);

  expect(await readDocument(`users/${uid}/writingDrafts/task`)).toMatchObject({
    text: 'two',
    conflictText: null,
  });
});

it('converges on two phones after random offline edits', async () => {
  const actions = {
    answer: (account: Account, wordId: string, grade: Grade) => answerWord(account, wordId, grade),
    undo: (account: Account, wordId: string) => undoAnswer(account, wordId, null),
    star: (account: Account, wordId: string) => starWords(account, [wordId]),
    unstar: (account: Account, wordId: string) => unstarWord(account, wordId),
    draft: (account: Account, text: string) => saveDraft(account, text),
    push: (account: Account) => pushPendingWrites(account),
    sync: (account: Account) => syncRecords(account),
  };
  const stepArbitrary = fc.record({
    phone: fc.constantFrom('first', 'second'),
    action: fc.constantFrom(...Object.keys(actions), 'answer', 'answer'),
    wordId: fc.constantFrom('a', 'b'),
    grade: fc.constantFrom('know', 'vague', 'forgot'),
    elapsedMs: fc.constantFrom(0, 1, HOUR, DAY),
  });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async (steps) => {
      const phones = await openTwoPhones();
      for (const { phone, action, wordId, grade, elapsedMs } of steps) {
        phones[phone].clock.advance(elapsedMs);
        await actions[action](phones[phone], wordId, grade);
      }
      await syncRecords(phones.first, phones.second, phones.first, phones.second);

      expect(await listRows(phones.first)).toEqual(await listRows(phones.second));
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 12, endOnFailure: true });
});
