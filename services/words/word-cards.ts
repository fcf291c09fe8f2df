import type { Word } from '@/domain/content/word';
import type { UserRecord, WordProgress } from '@/domain/user-collections';

import type { SqlParameters, SqlReader } from '../database/database';

/** A dictionary entry with what the learner has done with it. */
export interface WordCard {
  word: Word;
  /** Null for a word that has never been answered. */
  progress: WordProgress | null;
  star: UserRecord<'starredWords'> | null;
  /** Marked as already known. */
  isKnown: boolean;
}

interface WordCardRow {
  word: string;
  progress: string | null;
  star: string | null;
  isKnown: number;
}

/**
 * Returns the SQL condition that the word with id `idColumn` has a live row in `table`.
 * The planner would choose the primary key, which has to read each row to check `isDeleted`.
 */
export function matchRecord(
  table: 'wordProgress' | 'knownWords' | 'starredWords',
  idColumn: string,
): string {
  return `EXISTS (SELECT 1 FROM ${table} AS record INDEXED BY ${table}Ids WHERE record.id = ${idColumn} AND record.isDeleted = 0)`;
}

/** Loads entries. `fromClause` is the SQL after `FROM`, and must include the `words` table. */
export async function selectWords(
  reader: SqlReader,
  fromClause: string,
  parameters: SqlParameters,
): Promise<Word[]> {
  const rows = await reader.getAll<{ data: string }>(
    `SELECT words.data FROM ${fromClause}`,
    parameters,
  );
  return rows.map(({ data }) => JSON.parse(data));
}

/** Like `selectWords`, with the learner's records. */
export async function selectWordCards(
  reader: SqlReader,
  fromClause: string,
  parameters: SqlParameters,
): Promise<WordCard[]> {
  const rows = await reader.getAll<WordCardRow>(
    `SELECT words.data AS word,
       (SELECT data FROM wordProgress AS p WHERE p.id = words.id AND p.isDeleted = 0) AS progress,
       (SELECT data FROM starredWords AS s WHERE s.id = words.id AND s.isDeleted = 0) AS star,
       ${matchRecord('knownWords', 'words.id')} AS isKnown
     FROM ${fromClause}`,
    parameters,
  );
  return rows.map((row) => ({
    word: JSON.parse(row.word),
    progress: row.progress === null ? null : JSON.parse(row.progress),
    star: row.star === null ? null : JSON.parse(row.star),
    isKnown: row.isKnown === 1,
  }));
}

/** Returns the cards in the order of `wordIds`, skipping any id without a dictionary entry. */
export function listWordCards(reader: SqlReader, wordIds: string[]): Promise<WordCard[]> {
  return selectWordCards(
    reader,
    'json_each(?) AS ids JOIN words ON words.id = ids.value ORDER BY ids.key',
    [JSON.stringify(wordIds)],
  );
}

/** Returns the `limit` words with the most lapses, leaving out mastered and known words. */
export function listMostForgottenCards(reader: SqlReader, limit: number): Promise<WordCard[]> {
  return selectWordCards(
    reader,
    `wordProgress INDEXED BY wordProgressByLapses CROSS JOIN words ON words.id = wordProgress.id
     WHERE wordProgress.isDeleted = 0 AND lapses > 0 AND status != 'mastered'
       AND NOT ${matchRecord('knownWords', 'words.id')}
     ORDER BY lapses DESC, wordProgress.updatedAt DESC LIMIT ?`,
    [limit],
  );
}
