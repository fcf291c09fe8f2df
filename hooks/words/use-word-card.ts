import { listWordCards, type WordCard } from '@/services/words/word-cards';

import { useLocalQuery } from '../use-local-query';

export function useWordCard(wordId: string): WordCard | undefined {
  const { data } = useLocalQuery(
    ['wordCard', wordId],
    ({ database }) => listWordCards(database, [wordId]),
    { keepsPreviousData: true },
  );
  return data?.[0];
}
