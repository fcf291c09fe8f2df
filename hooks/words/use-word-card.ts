import type { UseQueryResult } from '@tanstack/react-query';

import { listWordCards, type WordCard } from '@/services/words/word-cards';

import { useLocalQuery } from '../use-local-query';

export function useWordCards(wordIds: string[]): UseQueryResult<WordCard[]> {
  return useLocalQuery(['wordCards', wordIds], ({ database }) => listWordCards(database, wordIds), {
    keepsPreviousData: true,
  });
}

export function useWordCard(wordId: string): WordCard | undefined {
  return useWordCards([wordId]).data?.[0];
}
