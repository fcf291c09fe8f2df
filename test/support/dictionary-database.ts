import type { Word } from '@/domain/content/word';
import { replaceDictionary } from '@/services/content/dictionary-download';
import { Database } from '@/services/database/database';
import { openSqliteConnection } from '@/test/fakes/database-files';

/** Opens an in-memory user database whose dictionary is `words`. */
export async function openDictionaryDatabase(words: Word[]): Promise<Database> {
  const database = await Database.open(openSqliteConnection(':memory:'));
  await database.write('content', (transaction) => replaceDictionary(transaction, [words]));
  return database;
}
