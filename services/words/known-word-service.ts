import type { Account } from '../account';
import type { SqlReader } from '../database/database';
import { selectWordCards, type WordCard } from './word-cards';

const KNOWN_WORDS =
  'knownWords JOIN words ON words.id = knownWords.id WHERE knownWords.isDeleted = 0';

/** Takes the words out of the daily queue, or returns them to it. Their progress is unchanged. */
export function setWordsKnown(
  account: Account,
  wordIds: string[],
  isKnown: boolean,
): Promise<void> {
  return account.editRecords((editor) =>
    isKnown
      ? editor.putMany(
          'knownWords',
          wordIds.map((id) => [id, {}]),
        )
      : editor.remove('knownWords', wordIds),
  );
}

/** Returns the `limit` most recently marked words. */
export function listKnownCards(reader: SqlReader, limit: number): Promise<WordCard[]> {
  return selectWordCards(
    reader,
    `${KNOWN_WORDS} ORDER BY knownWords.updatedAt DESC, searchHeadword LIMIT ?`,
    [limit],
  );
}
