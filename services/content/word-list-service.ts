import { z } from 'zod';

import { hasReason } from '@/domain/app-error';
import { type WordBook, wordListSchema } from '@/domain/content/word';
import { STUDY_PLAN_ID } from '@/domain/study-plan';

import type { SqlReader } from '../database/database';
import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import { getRecord } from '../database/records';
import type { UserStorage } from '../user-storage';
import { matchRecord } from '../words/word-cards';
import { fetchContentDetail, listStoredCatalog } from './content-service';

const storedWordListSchema = z.object({ publishedAt: z.number(), unitTitles: z.array(z.string()) });
export type StoredWordList = z.infer<typeof storedWordListSchema>;

function getWordListValue(bookId: string): LocalValue<StoredWordList> {
  return { key: `wordList/${bookId}`, schema: storedWordListSchema };
}

/** Returns null when the book's words are not on this phone. */
export function getStoredWordList(reader: SqlReader, bookId: string): Promise<StoredWordList | null> {
  return getLocalValue(reader, getWordListValue(bookId));
}

async function downloadWordList(storage: UserStorage, book: WordBook): Promise<StoredWordList> {
  const { units } = await fetchContentDetail(storage, `wordBooks/${book.id}/wordLists`, wordListSchema);
  const rows = units.flatMap(({ wordIds }, unitIndex) => wordIds.map((wordId) => [unitIndex, wordId]));
  const wordList = { publishedAt: book.publishedAt, unitTitles: units.map(({ title }) => title) };

  await storage.database.write('content', async (transaction) => {
    await transaction.run('DELETE FROM bookWords WHERE bookId = ?', [book.id]);
    // An id without an entry is newer than this phone's catalog; the next sync replaces the list.
    await transaction.run(
      `INSERT INTO bookWords (bookId, position, unitIndex, wordId, isCovered)
       SELECT ?, key, value ->> 0, words.id,
         ${matchRecord('wordProgress', 'words.id')} OR ${matchRecord('knownWords', 'words.id')}
       FROM json_each(?) JOIN words ON words.id = value ->> 1`,
      [book.id, JSON.stringify(rows)],
    );
    await setLocalValue(transaction, getWordListValue(book.id), wordList);
  });
  return wordList;
}

/** Returns the book's stored list, downloading it on first use. */
export async function loadWordList(storage: UserStorage, book: WordBook): Promise<StoredWordList> {
  return (await getStoredWordList(storage.database, book.id)) ?? downloadWordList(storage, book);
}

/** Downloads the active book's list if it is missing, and each stored list that has changed. */
export async function updateWordLists(storage: UserStorage): Promise<void> {
  const plan = await getRecord(storage.database, 'studyPlans', STUDY_PLAN_ID);
  for (const book of await listStoredCatalog(storage.database, 'wordBooks')) {
    const storedList = await getStoredWordList(storage.database, book.id);
    const isNeeded = storedList !== null || book.id === plan?.wordBookId;
    if (!isNeeded || storedList?.publishedAt === book.publishedAt) continue;
    try {
      await downloadWordList(storage, book);
    } catch (error) {
      // An expired membership is not a sync failure: the screens show the book as locked.
      if (!hasReason(error, 'locked')) throw error;
    }
  }
}
