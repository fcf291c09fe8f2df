import { formatWordList, MAX_LIST_ENTRY_COUNT } from '@/domain/pasted-list';
import { normalizeSearchText } from '@/domain/text';
import { MAX_SENTENCE_LENGTH, type UserRecord } from '@/domain/user-collections';

import type { Account } from '../account';
import { getNumber, type SqlReader } from '../database/database';
import { selectWordCards, selectWords, type WordCard } from './word-cards';

const MATCHING_STARS = `
  starredWords JOIN words ON words.id = starredWords.id
  WHERE starredWords.isDeleted = 0 AND (instr(searchHeadword, $text) OR instr(meaningZh, $text))
  ORDER BY starredAt DESC`;

/** Includes removed stars, whose rows keep their data. */
async function getStoredSentences(
  reader: SqlReader,
  wordIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await reader.getAll<{ id: string; sentence: string | null }>(
    `SELECT id, data ->> 'sentence' AS sentence FROM starredWords
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(wordIds)],
  );
  return new Map(rows.map(({ id, sentence }) => [id, sentence]));
}

/**
 * Stars the words, so that the first of `wordIds` is listed first. Without `sentence`, each word
 * keeps the sentence of its previous star.
 */
export function starWords(
  account: Account,
  wordIds: string[],
  sentence: string | null = null,
): Promise<void> {
  const now = account.clock.now();
  const newSentence = sentence?.slice(0, MAX_SENTENCE_LENGTH);
  return account.editRecords(async (editor) => {
    const storedSentences = await getStoredSentences(editor.transaction, wordIds);
    await editor.putMany(
      'starredWords',
      wordIds.map((id, index) => [
        id,
        { starredAt: now - index, sentence: newSentence ?? storedSentences.get(id) ?? null },
      ]),
    );
  });
}

export function unstarWord(account: Account, wordId: string): Promise<void> {
  return account.editRecords((editor) => editor.remove('starredWords', [wordId]));
}

/** Undoes `unstarWord`. The word keeps its position in the list. */
export function restoreStar(
  account: Account,
  wordId: string,
  star: UserRecord<'starredWords'>,
): Promise<void> {
  return account.editRecords((editor) => editor.put('starredWords', wordId, star));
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

/**
 * Opens the share sheet with up to `MAX_LIST_ENTRY_COUNT` matching starred words from `offset` on.
 * The limit keeps the text below Android's 1 MB cap on what one app passes to another.
 */
export async function shareStarredWords(
  { database, shareSheet }: Account,
  { title, searchText, offset }: { title: string; searchText: string; offset: number },
): Promise<void> {
  const words = await selectWords(
    database,
    `${MATCHING_STARS} LIMIT ${MAX_LIST_ENTRY_COUNT} OFFSET $offset`,
    { $text: normalizeSearchText(searchText), $offset: offset },
  );
  await shareSheet.shareText(title, formatWordList(words, offset + 1));
}
