import { normalizeSearchText } from '@/domain/text';
import { MAX_SENTENCE_LENGTH } from '@/domain/user-collections';

import type { Account } from '../account';
import { getNumber, type SqlReader } from '../database/database';
import { selectWordCards, type WordCard } from './word-cards';

const MATCHING_STARS = `
  starredWords JOIN words ON words.id = starredWords.id
  WHERE starredWords.isDeleted = 0 AND (instr(searchHeadword, $text) OR instr(meaningZh, $text))
  ORDER BY starredAt DESC`;

/** Stars the words, so that the first of `wordIds` is listed first. */
export function starWords(
  account: Account,
  wordIds: string[],
  sentence: string | null = null,
): Promise<void> {
  const now = account.clock.now();
  const storedSentence = sentence?.slice(0, MAX_SENTENCE_LENGTH) ?? null;
  return account.editRecords((editor) =>
    editor.putMany(
      'starredWords',
      wordIds.map((id, index) => [id, { starredAt: now - index, sentence: storedSentence }]),
    ),
  );
}

export function unstarWord(account: Account, wordId: string): Promise<void> {
  return account.editRecords((editor) => editor.remove('starredWords', [wordId]));
}

/** Returns the newest `limit` starred words whose headword or meaning contains `searchText`. */
export function listStarredCards(
  reader: SqlReader,
  searchText: string,
  limit: number,
): Promise<WordCard[]> {
  return selectWordCards(reader, `${MATCHING_STARS} LIMIT $limit`, {
    $text: normalizeSearchText(searchText),
    $limit: limit,
  });
}

export async function listStarredWordIds(reader: SqlReader, searchText: string): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(`SELECT words.id FROM ${MATCHING_STARS}`, {
    $text: normalizeSearchText(searchText),
  });
  return rows.map(({ id }) => id);
}

export function countStarredWords(reader: SqlReader, searchText: string): Promise<number> {
  return getNumber(reader, `SELECT count(*) FROM ${MATCHING_STARS}`, {
    $text: normalizeSearchText(searchText),
  });
}
