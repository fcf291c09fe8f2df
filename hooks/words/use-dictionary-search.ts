import type { UseQueryResult } from '@tanstack/react-query';

import { searchDictionary } from '@/services/words/dictionary-search';
import type { WordCard } from '@/services/words/word-cards';

import { useLocalQuery } from '../use-local-query';

export interface SearchResult {
  /** The text that `cards` answer, which trails the field while a search is running. */
  searchText: string;
  cards: WordCard[];
}

export function useDictionarySearch(searchText: string): UseQueryResult<SearchResult> {
  return useLocalQuery(
    ['dictionarySearch', searchText],
    async ({ database }) => ({ searchText, cards: await searchDictionary(database, searchText) }),
    { keepsPreviousData: true },
  );
}
