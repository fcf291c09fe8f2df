import { getDailyQuota } from '@/domain/study-plan';
import { isLocked } from '@/domain/wallet';

import type { Account } from '../account';
import { getToday } from '../clock';
import { loadWordList } from '../content/word-list-service';
import { getNumber, type SqlReader } from '../database/database';
import { getWallet } from '../profile-service';
import { getStudyPlan } from '../study-plan-service';
import { BOOK_WORDS, type BookProgress, getBookProgress, getWordBook } from './word-book-service';
import { selectWordCards, type WordCard } from './word-cards';

/** The most cards loaded at once, so that the work does not grow with the backlog. */
export const QUEUE_PAGE_SIZE = 50;

interface DailyCounts extends BookProgress {
  isBookLocked: boolean;
  learnedTodayCount: number;
  newWordsLeft: number;
  dueReviewCount: number;
}

export interface QueuePage {
  cards: WordCard[];
  /** The length of the whole queue, of which `cards` is the start. */
  totalCount: number;
}

export interface DailyQueue extends DailyCounts, QueuePage {
  roundStartedAt: number;
}

const DUE_WORDS = `
  wordProgress INDEXED BY wordProgressByDueTime CROSS JOIN words ON words.id = wordProgress.id
  WHERE wordProgress.isDeleted = 0 AND nextReviewAt > $after AND nextReviewAt <= $until
    AND wordProgress.id NOT IN (SELECT id FROM knownWords WHERE isDeleted = 0)`;

export function countWordsLearnedOn(reader: SqlReader, date: string): Promise<number> {
  return getNumber(
    reader,
    'SELECT count(*) FROM wordProgress WHERE isDeleted = 0 AND firstAnsweredOn = ?',
    [date],
  );
}

/** Counts the reviews that fall due later than `after` and no later than `until`. */
export function countDueReviews(reader: SqlReader, after: number, until: number): Promise<number> {
  return getNumber(reader, `SELECT count(*) FROM ${DUE_WORDS}`, { $after: after, $until: until });
}

function listDueCards(reader: SqlReader, after: number, until: number): Promise<WordCard[]> {
  return selectWordCards(reader, `${DUE_WORDS} ORDER BY nextReviewAt LIMIT ${QUEUE_PAGE_SIZE}`, {
    $after: after,
    $until: until,
  });
}

function listNewCards(reader: SqlReader, bookId: string, limit: number): Promise<WordCard[]> {
  return selectWordCards(
    reader,
    `${BOOK_WORDS} WHERE bookId = ? AND NOT isCovered ORDER BY position LIMIT ?`,
    [bookId, limit],
  );
}

async function getDailyCounts(account: Account): Promise<DailyCounts> {
  const { clock, database } = account;
  const today = getToday(clock);
  const [plan, wallet, learnedTodayCount, dueReviewCount] = await Promise.all([
    getStudyPlan(database),
    getWallet(account),
    countWordsLearnedOn(database, today),
    countDueReviews(database, 0, clock.now()),
  ]);
  const progress = await getBookProgress(database, await getWordBook(database, plan.wordBookId));
  const isBookLocked = isLocked(progress.book, wallet, clock.now());
  const quotaLeft = Math.max(0, getDailyQuota(plan, today) - learnedTodayCount);
  const newWordsLeft = isBookLocked ? 0 : Math.min(quotaLeft, progress.unseenCount);
  return { ...progress, isBookLocked, learnedTodayCount, newWordsLeft, dueReviewCount };
}

/**
 * Returns the start of the daily queue from the phone alone: the reviews due at `roundStartedAt`,
 * then today's new words in book order, then the reviews that have fallen due since.
 */
export async function getDailyQueue(account: Account, roundStartedAt: number): Promise<DailyQueue> {
  const { clock, database } = account;
  const counts = await getDailyCounts(account);
  const groups = await Promise.all([
    listDueCards(database, 0, roundStartedAt),
    listNewCards(database, counts.book.id, counts.newWordsLeft),
    listDueCards(database, roundStartedAt, clock.now()),
  ]);
  return {
    ...counts,
    roundStartedAt,
    cards: groups.flat().slice(0, QUEUE_PAGE_SIZE),
    totalCount: counts.dueReviewCount + counts.newWordsLeft,
  };
}

/** Like `getDailyQueue`, but downloads a missing word list once no stored card is left. */
export async function loadDailyQueue(account: Account, roundStartedAt: number): Promise<QueuePage> {
  const queue = await getDailyQueue(account, roundStartedAt);
  if (queue.cards.length > 0 || queue.isDownloaded || queue.newWordsLeft === 0) return queue;
  await loadWordList(account, queue.book);
  return getDailyQueue(account, roundStartedAt);
}
