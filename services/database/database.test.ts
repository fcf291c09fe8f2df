import { z } from 'zod';

import { openSqliteConnection } from '@/test/fakes/database-files';

import { Database, getNumber } from './database';
import { getLocalValue, setLocalValue } from './local-values';
import { getRecord, RecordEditor } from './records';

const NOTE = { key: 'note', schema: z.string() };
const STAR = { starredAt: 1, sentence: 'It\'s "here"\'); DROP TABLE words; --' };

let database: Database;

function editAt(now: number, task: (editor: RecordEditor) => Promise<unknown>) {
  return database.write('user', (transaction) => task(new RecordEditor(transaction, now)));
}

beforeEach(async () => {
  database = await Database.open(openSqliteConnection(':memory:'));
});

it('hides a failed transaction from a read that was made while it was open', async () => {
  const outcome = database
    .write('user', async (transaction) => {
      await setLocalValue(transaction, NOTE, 'partial');
      throw new Error('Interrupted');
    })
    .catch((error) => error.message);

  expect(await Promise.all([outcome, getLocalValue(database, NOTE)])).toEqual([
    'Interrupted',
    null,
  ]);
});

it('stores text with quotes unchanged', async () => {
  await editAt(1, (editor) => editor.put('starredWords', 'a', STAR));

  expect(await getRecord(database, 'starredWords', 'a')).toEqual(STAR);
});

it('raises updatedAt although the clock has moved back', async () => {
  await editAt(500, (editor) => editor.put('starredWords', 'a', STAR));
  await editAt(100, (editor) => editor.remove('starredWords', ['a']));

  expect(await getNumber(database, 'SELECT updatedAt FROM starredWords')).toBe(501);
});

it('refuses a record that the server would reject', async () => {
  const edit = editAt(1, (editor) =>
    editor.put('starredWords', 'a', { ...STAR, sentence: 'x'.repeat(501) }),
  );

  await expect(edit).rejects.toThrow('sentence');
});
