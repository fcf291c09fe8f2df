import type { UseQueryResult } from '@tanstack/react-query';

import type { WordBook } from '@/domain/content/word';
import {
  type BookProgress,
  type BookUnit,
  listBookProgress,
  listUnitCards,
  loadBookUnits,
} from '@/services/words/word-book-service';
import type { WordCard } from '@/services/words/word-cards';

import { useLocalQuery } from '../use-local-query';

export function useBookProgressList(): UseQueryResult<BookProgress[]> {
  return useLocalQuery(['bookProgress'], listBookProgress);
}

export function useBookUnits(book: WordBook): UseQueryResult<BookUnit[]> {
  return useLocalQuery(['bookUnits', book.id], (account) => loadBookUnits(account, book));
}

export function useUnitCards(bookId: string, unitIndex: number): UseQueryResult<WordCard[]> {
  return useLocalQuery(['unitCards', bookId, unitIndex], ({ database }) =>
    listUnitCards(database, bookId, unitIndex),
  );
}
