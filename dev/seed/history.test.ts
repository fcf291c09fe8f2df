import { calculateStreak } from '@/domain/check-in';
import { USER_COLLECTION_SCHEMAS, USER_COLLECTIONS } from '@/domain/user-collections';
import { adminFirestore } from '@/test/support/admin';

import { createHistoryRecords } from './history';

const recordsPromise = createHistoryRecords(adminFirestore, new Date(2027, 2, 2, 12).getTime());

it('creates records that match their schemas', async () => {
  const records = await recordsPromise;

  const invalidRecords = USER_COLLECTIONS.flatMap((name) =>
    Object.values(records[name] ?? {}).filter(
      (record) => !USER_COLLECTION_SCHEMAS[name].safeParse(record).success,
    ),
  );

  expect(invalidRecords).toEqual([]);
});

it('ends with a 12-day streak and today still open', async () => {
  const { checkIns = {} } = await recordsPromise;

  expect([calculateStreak(Object.keys(checkIns), '2027-03-02'), checkIns['2027-03-02']]).toEqual([
    12,
    undefined,
  ]);
});

it('includes mastered words', async () => {
  const { wordProgress = {} } = await recordsPromise;

  expect(Object.values(wordProgress)).toContainEqual(
    expect.objectContaining({ status: 'mastered' }),
  );
});
