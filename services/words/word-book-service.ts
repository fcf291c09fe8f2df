import { AppError } from '@/domain/app-error';
import type { WordBook } from '@/domain/content/word';

import type { Account } from '../account';
import { listStoredCatalog } from '../content/content-service';
import { getStoredWordList, loadWordList } from '../content/word-list-service';
import type { SqlReader } from '../database/database';
import { selectWordCards, type WordCard } from './word-cards';

export interface BookProgress {
  book: WordBook;
  isDownloaded: boolean;
  /** Words that are learned or already known. */
  coveredCount: number;
  unseenCount: number;
}

export interface BookUnit {
  index: number;
  title: string;
  wordCount: number;
  coveredCount: number;
}

export const BOOK_WORDS = 'bookWords JOIN words ON words.id = bookWords.wordId';

export async function listWordBooks(reader: SqlReader): Promise<WordBook[]> {
  const books = await listStoredCatalog(reader, 'wordBooks');
  return books.sort(
    (first, second) =>
      first.level.localeCompare(second.level) || first.wordCount - second.wordCount,
  );
}

export async function getWordBook(reader: SqlReader, bookId: string): Promise<WordBook> {
  const book = (await listStoredCatalog(reader, 'wordBooks')).find(({ id }) => id === bookId);
  if (!book) throw new AppError('content-unavailable');
  return book;
}

export async function getBookProgress(reader: SqlReader, book: WordBook): Promise<BookProgress> {
  const [[counts], storedList] = await Promise.all([
    reader.getAll<{ wordCount: number; coveredCount: number }>(
      `SELECT count(*) AS wordCount, total(isCovered) AS coveredCount
     FROM bookWords WHERE bookId = ?`,
      [book.id],
    ),
    getStoredWordList(reader, book.id),
  ]);
  if (!counts || storedList === null) {
    return { book, isDownloaded: false, coveredCount: 0, unseenCount: book.wordCount };
  }
  const { wordCount, coveredCount } = counts;
  return { book, isDownloaded: true, coveredCount, unseenCount: wordCount - coveredCount };
}

export async function listBookProgress({ database }: Account): Promise<BookProgress[]> {
  const books = await listWordBooks(database);
  return Promise.all(books.map((book) => getBookProgress(database, book)));
}

/** Returns the units of `book`, downloading its word list on first use. */
export async function loadBookUnits(account: Account, book: WordBook): Promise<BookUnit[]> {
  const { unitTitles } = await loadWordList(account, book);
  const rows = await account.database.getAll<Omit<BookUnit, 'title'>>(
    `SELECT unitIndex AS "index", count(*) AS wordCount, total(isCovered) AS coveredCount
     FROM bookWords WHERE bookId = ? GROUP BY unitIndex ORDER BY unitIndex`,
    [book.id],
  );
  return rows.map((row) => ({ ...row, title: unitTitles[row.index] ?? '' }));
}

export function listUnitCards(
  reader: SqlReader,
  bookId: string,
  unitIndex: number,
): Promise<WordCard[]> {
  return selectWordCards(
    reader,
    `${BOOK_WORDS} WHERE bookId = ? AND unitIndex = ? ORDER BY position`,
    [bookId, unitIndex],
  );
}
