import { doc, getDoc } from 'firebase/firestore/lite';
import { z } from 'zod';

import { dictionaryChunkSchema, type Word, wordSchema } from '@/domain/content/word';
import { normalizeSearchText } from '@/domain/text';

import type { Transaction } from '../database/database';
import { DOWNLOAD_TIMEOUT_MS, requestServer } from '../firebase/requests';
import type { UserStorage } from '../user-storage';

/** Few enough that each request ends within its timeout, whatever the dictionary's size. */
const PARALLEL_CHUNK_COUNT = 4;
const entriesSchema = z.array(wordSchema);

async function fetchChunk(storage: UserStorage, chunkId: string): Promise<Word[]> {
  const reference = doc(storage.firebase.firestoreLite, 'dictionaryChunks', chunkId);
  const snapshot = await requestServer(storage, () => getDoc(reference), DOWNLOAD_TIMEOUT_MS);
  const { entriesJson } = dictionaryChunkSchema.parse(snapshot.data());
  return entriesSchema.parse(JSON.parse(entriesJson));
}

export async function fetchDictionary(storage: UserStorage, chunkIds: string[]): Promise<Word[][]> {
  const chunks: Word[][] = [];
  for (let offset = 0; offset < chunkIds.length; offset += PARALLEL_CHUNK_COUNT) {
    const groupIds = chunkIds.slice(offset, offset + PARALLEL_CHUNK_COUNT);
    chunks.push(...(await Promise.all(groupIds.map((chunkId) => fetchChunk(storage, chunkId)))));
  }
  return chunks;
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
