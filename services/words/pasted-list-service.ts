import type { Word } from '@/domain/content/word';
import { MAX_LIST_ENTRY_COUNT, MAX_LIST_LENGTH, parsePastedList } from '@/domain/pasted-list';

import type { SqlReader } from '../database/database';
import { lookUpTerms } from './lookup-service';

export interface ListMatch {
  /** The text as pasted, which may be an inflected form of `word`. */
  entry: string;
  word: Word;
  isStarred: boolean;
}

export interface ListPreview {
  status: 'matched';
  /** One for each distinct word, in the order of the list. */
  matches: ListMatch[];
  unmatchedEntries: string[];
}

export interface ListRejection {
  status: 'noEntries' | 'tooManyEntries' | 'tooLong';
  entryCount?: number;
}

async function loadPhrases(reader: SqlReader): Promise<Set<string>> {
  const rows = await reader.getAll<{ searchHeadword: string }>(
    "SELECT searchHeadword FROM words WHERE instr(searchHeadword, ' ')",
  );
  return new Set(rows.map(({ searchHeadword }) => searchHeadword));
}

async function filterStarredIds(reader: SqlReader, wordIds: string[]): Promise<Set<string>> {
  const rows = await reader.getAll<{ id: string }>(
    'SELECT id FROM starredWords WHERE isDeleted = 0 AND id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(wordIds)],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Matches the entries of `text` against the dictionary. Writes nothing. */
export async function matchPastedList(
  reader: SqlReader,
  text: string,
): Promise<ListPreview | ListRejection> {
  if (text.length > MAX_LIST_LENGTH) return { status: 'tooLong' };
  const entries = parsePastedList(text, await loadPhrases(reader));
  if (entries.length === 0) return { status: 'noEntries' };
  if (entries.length > MAX_LIST_ENTRY_COUNT) {
    return { status: 'tooManyEntries', entryCount: entries.length };
  }

  const candidates = await lookUpTerms(reader, entries);
  const matchesById = new Map<string, { entry: string; word: Word }>();
  const unmatchedEntries: string[] = [];
  for (const [index, entry] of entries.entries()) {
    const word = candidates[index]?.[0];
    if (!word) unmatchedEntries.push(entry);
    else if (!matchesById.has(word.id)) matchesById.set(word.id, { entry, word });
  }
  const starredIds = await filterStarredIds(reader, [...matchesById.keys()]);
  const matches = [...matchesById.values()].map((match) => ({
    ...match,
    isStarred: starredIds.has(match.word.id),
  }));
  return { status: 'matched', matches, unmatchedEntries };
}
