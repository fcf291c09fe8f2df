import { HEADWORD_SEPARATOR } from '@/domain/exercise-coverage';
import { normalizeSearchText } from '@/domain/text';

import type { SqlReader } from '../database/database';
import { selectWordCards, type WordCard } from '../words/word-cards';

/** Returns the headwords that are learned or marked as already known. */
export async function getFamiliarHeadwords(reader: SqlReader): Promise<Set<string>> {
  // One string crosses from SQLite to JavaScript much faster than thousands of rows.
  const [row] = await reader.getAll<{ headwords: string | null }>(
    `SELECT group_concat(data ->> 'headword', ?) AS headwords FROM words WHERE id IN (
       SELECT id FROM wordProgress WHERE isDeleted = 0
       UNION SELECT id FROM knownWords WHERE isDeleted = 0)`,
    [HEADWORD_SEPARATOR],
  );
  return new Set(row?.headwords?.split(HEADWORD_SEPARATOR));
}

/** Returns the cards in the order of the case-sensitive `headwords`. */
export function listCardsByHeadword(reader: SqlReader, headwords: string[]): Promise<WordCard[]> {
  return selectWordCards(
    reader,
    `json_each(?) AS entry CROSS JOIN words
     WHERE words.searchHeadword = entry.value ->> 0 AND words.data ->> 'headword' = entry.value ->> 1
     ORDER BY entry.key`,
    [JSON.stringify(headwords.map((headword) => [normalizeSearchText(headword), headword]))],
  );
}
