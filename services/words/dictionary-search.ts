import { MAX_TERM_LENGTH } from '@/domain/pasted-list';
import { normalizeSearchText } from '@/domain/text';

import type { SqlReader } from '../database/database';
import { lookUpTerms } from './lookup-service';
import { listWordCards, type WordCard } from './word-cards';

const MAX_SEARCH_RESULT_COUNT = 50;
const CHINESE_PATTERN = /[\u4e00-\u9fff]/;

/** A whole sense ranks first, then an earlier match, then a shorter meaning. */
async function searchMeanings(reader: SqlReader, text: string): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    `SELECT id FROM words INDEXED BY wordsByHeadword WHERE instr(meaningZh, $text)
     ORDER BY instr('；' || meaningZh || '；', '；' || $text || '；') = 0,
       instr(meaningZh, $text), length(meaningZh)
     LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
    { $text: text },
  );
  return rows.map(({ id }) => id);
}

/** The entries that `text` is a form of rank first, then the headwords that it starts. */
async function searchHeadwords(reader: SqlReader, text: string): Promise<string[]> {
  const prefix = normalizeSearchText(text);
  const [words = []] = await lookUpTerms(reader, [text]);
  const rows = await reader.getAll<{ id: string }>(
    `SELECT id FROM words WHERE searchHeadword >= ? AND searchHeadword < ?
     ORDER BY searchHeadword LIMIT ${MAX_SEARCH_RESULT_COUNT}`,
    [prefix, `${prefix}\uffff`],
  );
  return [...new Set([...words, ...rows].map(({ id }) => id))].slice(0, MAX_SEARCH_RESULT_COUNT);
}

/** Searches by Chinese meaning when `searchText` contains Chinese, and by headword otherwise. */
export async function searchDictionary(reader: SqlReader, searchText: string): Promise<WordCard[]> {
  const text = searchText.trim().slice(0, MAX_TERM_LENGTH);
  if (text === '') return [];
  const searchWordIds = CHINESE_PATTERN.test(text) ? searchMeanings : searchHeadwords;
  return listWordCards(reader, await searchWordIds(reader, text));
}
