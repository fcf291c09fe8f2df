import { formatWordList, MAX_LIST_LENGTH } from '@/domain/pasted-list';
import { splitWords } from '@/domain/tokens';
import { BUNDLED_CONTENT_DIRECTORY, loadContent } from '@/scripts/content/load-content';
import { openDictionaryDatabase } from '@/test/support/dictionary-database';

import type { Database } from '../database/database';
import { searchDictionary } from './dictionary-search';
import { lookUpToken } from './lookup-service';
import { matchPastedList } from './pasted-list-service';

const { words } = loadContent(BUNDLED_CONTENT_DIRECTORY);
let database: Database;

beforeAll(async () => {
  database = await openDictionaryDatabase(words);
});
afterAll(() => database.close());

async function lookUpHeadwords(sentence: string, wordIndex = 0) {
  const entries = await lookUpToken(database, splitWords(sentence)[wordIndex]!, sentence);
  return entries.map(({ headword }) => headword);
}

async function searchHeadwords(searchText: string) {
  return (await searchDictionary(database, searchText)).map(({ word }) => word.headword);
}

describe('lookUpToken', () => {
  it.each([
    ['went', 'go'],
    ['Studies', 'study'],
    ['children’s', 'child'],
    ["didn't", 'do'],
  ])('resolves %s to %s', async (token, headword) => {
    expect(await lookUpHeadwords(token)).toEqual([headword]);
  });

  it('returns every entry of an ambiguous form', async () => {
    expect(await lookUpHeadwords('left')).toEqual(['left', 'leave']);
  });

  it('adds the phrase that contains the token', async () => {
    expect(await lookUpHeadwords('She looked after him.', 1)).toEqual(['look', 'look after']);
  });

  it('omits a phrase elsewhere in the sentence', async () => {
    expect(await lookUpHeadwords('Look, we look after him.')).toEqual(['look']);
  });

  it('returns no entry for a name', async () => {
    expect(await lookUpHeadwords('Xiaoyu')).toEqual([]);
  });
});

describe('searchDictionary', () => {
  it.each([
    [' UMBR', 'umbrella'],
    ['ｕｍｂｒ', 'umbrella'],
    ['went', 'go'],
    ['libraries', 'library'],
    ['ice cr', 'ice cream'],
    ['苹果', 'apple'],
    ['猫', 'cat'],
  ])('ranks the entry for %j first', async (searchText, headword) => {
    expect((await searchHeadwords(searchText))[0]).toBe(headword);
  });

  it.each(['', '%', '_', "'; DROP TABLE words; --"])('finds nothing for %j', async (searchText) => {
    expect(await searchHeadwords(searchText)).toEqual([]);
  });

  it('returns at most 50 entries', async () => {
    expect(await searchHeadwords('s')).toHaveLength(50);
  });
});

describe('matchPastedList', () => {
  it('lists each word once and reports the entries without a match', async () => {
    expect(await matchPastedList(database, 'went, go, libary')).toMatchObject({
      matches: [{ entry: 'went', word: { headword: 'go' } }],
      unmatchedEntries: ['libary'],
    });
  });

  it.each([0, 1500, 3000, 4500])(
    'reads back an export of the entries from index %i',
    async (start) => {
      const exportedWords = words.slice(start, start + 1500);

      const result = await matchPastedList(database, formatWordList(exportedWords, 1));

      expect(result).toMatchObject({
        matches: exportedWords.map(({ headword }) => ({ word: { headword } })),
        unmatchedEntries: [],
      });
    },
  );

  it('accepts 2,000 entries', async () => {
    const text = words
      .slice(0, 2000)
      .map(({ headword }) => headword)
      .join('\n');

    expect((await matchPastedList(database, text)).status).toBe('matched');
  });

  it('rejects 2,001 entries with their count', async () => {
    expect(await matchPastedList(database, formatWordList(words.slice(0, 2001), 1))).toEqual({
      status: 'tooManyEntries',
      entryCount: 2001,
    });
  });

  it.each([
    ['noEntries', '苹果'],
    ['tooLong', 'a'.repeat(MAX_LIST_LENGTH + 1)],
  ])('rejects with status %s', async (status, text) => {
    expect(await matchPastedList(database, text)).toEqual({ status });
  });
});
