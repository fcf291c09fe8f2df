import { waitFor } from '@testing-library/react-native';

import type { Account } from '@/services/account';
import { updateContent } from '@/services/content/content-service';
import { getNumber } from '@/services/database/database';
import { getLocalValue } from '@/services/database/local-values';
import { countUnsyncedRows } from '@/services/sync/local-versions';
import { pullCollections } from '@/services/sync/pull';
import { pushPendingWrites } from '@/services/sync/push';
import { LAST_SYNCED_AT } from '@/services/sync/sync-engine';
import { starWords } from '@/services/words/starred-word-service';
import { saveDraft } from '@/services/writing/draft-service';
import { adminFirestore, readDocument } from '@/test/support/admin';
import { TestDevice } from '@/test/support/device';
import { failRequest } from '@/test/support/firestore-failures';
import { createLearner, type LearnerOptions } from '@/test/support/learners';

const UNREACHABLE = { reason: 'unreachable' };
/** More than one batch of a push and one page of a pull. */
const WORD_IDS = Array.from({ length: 510 }, (_, index) => `word-${index}`);
const STARS = Object.fromEntries(WORD_IDS.map((id) => [id, { starredAt: 1, sentence: null }]));

async function openPhone(options?: LearnerOptions) {
  return new TestDevice().openAccount(await createLearner(options));
}

function countRows({ database }: Account, table: string) {
  return getNumber(database, `SELECT count(*) FROM ${table}`);
}

it.each(['disconnected', 'server-error', 'lost-reply'] as const)(
  'uploads each row once after a push ends with "%s" at its second batch',
  async (failure) => {
    const account = await openPhone();
    await starWords(account, WORD_IDS);
    failRequest(failure, { method: 'commit', successCount: 1 });
    await expect(pushPendingWrites(account)).rejects.toMatchObject(UNREACHABLE);

    await pushPendingWrites(account);

    const stars = adminFirestore.collection(`users/${account.uid}/starredWords`);
    expect((await stars.count().get()).data()).toEqual({ count: 510 });
    expect(await countUnsyncedRows(account.database)).toEqual({
      pendingCount: 0,
      rejectedCount: 0,
    });
  },
);

it("sees no conflict with the phone's own draft whose reply was lost", async () => {
  const account = await openPhone();
  await saveDraft(account, 'task', { text: 'one', baseText: '' });
  failRequest('lost-reply', { method: 'commit' });
  await expect(pushPendingWrites(account)).rejects.toMatchObject(UNREACHABLE);
  await saveDraft(account, 'task', { text: 'one two', baseText: 'one' });

  await pushPendingWrites(account);

  expect(await readDocument(`users/${account.uid}/writingDrafts/task`)).toMatchObject({
    text: 'one two',
    conflictText: null,
  });
});

it('resumes a pull at the page that failed', async () => {
  const account = await openPhone({ records: { starredWords: STARS } });
  failRequest('disconnected', { method: 'query', successCount: 1 });
  await expect(pullCollections(account, ['starredWords'])).rejects.toMatchObject(UNREACHABLE);
  expect(await countRows(account, 'starredWords')).toBe(500);

  await pullCollections(account, ['starredWords']);

  expect(await countRows(account, 'starredWords')).toBe(510);
});

it("reports a collection's failure only after the other pulls have ended", async () => {
  const account = await openPhone({ records: { starredWords: STARS } });
  failRequest('disconnected', { method: 'query', bodyText: 'checkIns' });

  await expect(pullCollections(account, ['checkIns', 'starredWords'])).rejects.toThrow();

  expect(await countRows(account, 'starredWords')).toBe(510);
});

it('stores no part of a dictionary whose download fails', async () => {
  const account = await openPhone();
  failRequest('disconnected', { method: 'get', bodyText: 'dictionaryChunks', successCount: 5 });

  await expect(updateContent(account)).rejects.toMatchObject(UNREACHABLE);

  expect(await countRows(account, 'words')).toBe(0);
});

it('retries a failed first sync by itself', async () => {
  const account = await openPhone();
  failRequest('server-error', { method: 'get', bodyText: 'dictionaryChunks' });

  await account.sync.syncAll();
  expect(account.sync.activity.getState().error).toMatchObject(UNREACHABLE);

  await waitFor(async () =>
    expect(await getLocalValue(account.database, LAST_SYNCED_AT)).not.toBeNull(),
  );
});

it('serves the requests that wait behind a running task with one sync', async () => {
  const { sync } = await openPhone();
  let runCount = 0;
  sync.activity.subscribe((activity, previous) => {
    if (activity.isSyncing && !previous.isSyncing) runCount += 1;
  });

  await Promise.all([sync.pushChanges(), sync.syncAll(), sync.syncAll(), sync.syncAll()]);

  expect(runCount).toBe(2);
});
