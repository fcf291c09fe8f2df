import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';

import { dictionaryChunkSchema, type Word, wordSchema } from '@/domain/content/word';
import { normalizeSearchText } from '@/domain/text';

import type { Transaction } from '../database/database';
import { requestServer } from '../firebase/requests';
import type { UserStorage } from '../user-storage';

/** The whole dictionary is a few megabytes, which a slow mobile connection needs time for. */
const DOWNLOAD_TIMEOUT_MS = 90_000;
const entriesSchema = z.array(wordSchema);

export async function fetchDictionary(storage: UserStorage, chunkIds: string[]): Promise<Word[][]> {
  const fetchChunk = async (chunkId: string): Promise<Word[]> => {
    const reference = doc(storage.firebase.firestore, 'dictionaryChunks', chunkId);
    const { entriesJson } = dictionaryChunkSchema.parse((await getDocFromServer(reference)).data());
    return entriesSchema.parse(JSON.parse(entriesJson));
  };
  return requestServer(storage, () => Promise.all(chunkIds.map(fetchChunk)), DOWNLOAD_TIMEOUT_MS);
}

export async function replaceDictionary(transaction: Transaction, chunks: Word[][]): Promise<void> {
  await transaction.run('DELETE FROM words');
  await transaction.run('DELETE FROM irregularForms');
  for (const words of chunks) {
    const wordRows = words.map((word) => [word.id, normalizeSearchText(word.headword), word.meaningZh, word]);
    await transaction.run(
      `INSERT INTO words (id, searchHeadword, meaningZh, data)
       SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
      [JSON.stringify(wordRows)],
    );
  }
  const formRows = chunks
    .flat()
    .flatMap(({ id, inflections }) => inflections.map((form) => [normalizeSearchText(form), id]));
  await transaction.run(
    'INSERT OR IGNORE INTO irregularForms (form, wordId) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(formRows)],
  );
}
