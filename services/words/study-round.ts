import { createStore } from 'zustand';

import type { AppError } from '@/domain/app-error';
import type { Grade } from '@/domain/review';
import type { WordProgress } from '@/domain/user-collections';

import type { Account } from '../account';
import { getToday } from '../clock';
import { toAppError } from '../firebase/requests';
import { answerWord, undoAnswer } from './answer-service';
import { createCheckIn } from './check-in-service';
import { setWordsKnown } from './known-word-service';
import { starWords, unstarWord } from './starred-word-service';
import {
  type DailyQueue,
  loadDailyQueue,
  QUEUE_PAGE_SIZE,
  type QueuePage,
} from './study-queue-service';
import { createTapGuard } from './tap-guard';
import { listWordCards, type WordCard } from './word-cards';

export interface RoundState {
  /** The current card first. Empty while loading and after the round has ended. */
  cards: WordCard[];
  answeredCount: number;
  totalCount: number;
  isRevealed: boolean;
  /** The current card has been graded while covered, and is shown before moving on. */
  isAnswered: boolean;
  /** The card that undo returns to. */
  lastAnsweredCard: WordCard | null;
  /** The local date on which the queue was found empty. */
  endedOn: string | null;
  error: AppError | null;
}

interface RoundOptions {
  /** The words to study instead of the daily queue. */
  wordIds?: string[];
  /** Supplies the first cards, so that the round opens without a query. */
  preloadedQueue?: DailyQueue;
}

/**
 * One pass through the daily queue or a list of words. The tap handlers are bound properties, so
 * that memoized buttons keep their props from card to card.
 */
export class StudyRound {
  readonly state = createStore<RoundState>(() => ({
    cards: [],
    answeredCount: 0,
    totalCount: 0,
    isRevealed: false,
    isAnswered: false,
    lastAnsweredCard: null,
    endedOn: null,
    error: null,
  }));
  private readonly wordIds?: string[];
  private readonly startedAt: number;
  private readonly acceptTap: () => boolean;
  private latestLoadId = 0;
  /** The write that graded `lastAnsweredCard`; null if the card was marked as known instead. */
  private lastAnswer: Promise<WordProgress | null> | null = null;

  constructor(
    private readonly account: Account,
    { wordIds, preloadedQueue }: RoundOptions,
  ) {
    this.wordIds = wordIds;
    this.startedAt = preloadedQueue?.roundStartedAt ?? account.clock.now();
    this.acceptTap = createTapGuard(account.clock);
    if (preloadedQueue) {
      this.state.setState({ cards: preloadedQueue.cards, totalCount: preloadedQueue.totalCount });
    }
  }

  /** Replaces the cards with what remains of the round. */
  async loadCards(): Promise<void> {
    const loadId = ++this.latestLoadId;
    this.state.setState({ cards: [], endedOn: null, error: null });
    await this.reportFailure(async () => {
      const { cards, totalCount } = await this.loadPage();
      if (loadId !== this.latestLoadId) return;
      this.state.setState(({ answeredCount }) => ({
        cards,
        totalCount: answeredCount + totalCount,
        isRevealed: false,
        isAnswered: false,
        endedOn: cards.length === 0 ? getToday(this.account.clock) : null,
      }));
    });
  }

  readonly revealCard = (): void => {
    this.state.setState({ isRevealed: true });
  };

  /** Moves on at once; the database write follows. */
  readonly answerCard = (grade: Grade): void => {
    const { cards, isRevealed, isAnswered } = this.state.getState();
    const [card] = cards;
    if (!card || isAnswered || !this.acceptTap()) return;

    const answer = answerWord(this.account, card.word.id, grade);
    void this.reportFailure(() => answer);
    this.lastAnswer = answer;
    this.state.setState(({ answeredCount }) => ({
      answeredCount: answeredCount + 1,
      lastAnsweredCard: card,
    }));
    const isCovered = card.progress !== null && !isRevealed;
    if (isCovered && grade !== 'know') this.state.setState({ isRevealed: true, isAnswered: true });
    else this.showNextCard();
  };

  /**
   * Skips the current card as already known. In the daily queue this is not an answer: a review
   * shortens the round, and the book's next word replaces a new word.
   */
  readonly markCardKnown = (): void => {
    const { cards, isAnswered, answeredCount, totalCount } = this.state.getState();
    const [card] = cards;
    if (!card || isAnswered || !this.acceptTap()) return;

    void this.reportFailure(() => setWordsKnown(this.account, [card.word.id], true));
    this.lastAnswer = null;
    this.state.setState({ lastAnsweredCard: card });
    if (this.wordIds) this.state.setState({ answeredCount: answeredCount + 1 });
    else if (card.progress) this.state.setState({ totalCount: totalCount - 1 });
    this.showNextCard();
  };

  /** Leaves a card that was shown after its answer. */
  readonly continueRound = (): void => {
    if (this.state.getState().isAnswered && this.acceptTap()) this.showNextCard();
  };

  readonly undoLastAnswer = (): void => {
    const { cards, isAnswered, answeredCount, lastAnsweredCard } = this.state.getState();
    if (!lastAnsweredCard) return;
    const { account, lastAnswer } = this;
    if (!lastAnswer) return void this.undoMarkKnown(lastAnsweredCard);

    this.latestLoadId += 1;
    void this.reportFailure(async () =>
      undoAnswer(account, lastAnsweredCard.word.id, await lastAnswer),
    );
    this.state.setState({
      cards: isAnswered ? cards : [lastAnsweredCard, ...cards],
      answeredCount: answeredCount - 1,
      isRevealed: true,
      isAnswered: false,
      lastAnsweredCard: null,
      endedOn: null,
    });
  };

  readonly toggleStar = (): void => {
    const { cards, isAnswered } = this.state.getState();
    const [card, ...laterCards] = cards;
    if (!card) return;

    const star = card.star ? null : { starredAt: this.account.clock.now(), sentence: null };
    const toggledCard = { ...card, star };
    this.state.setState({ cards: [toggledCard, ...laterCards] });
    if (isAnswered) this.state.setState({ lastAnsweredCard: toggledCard });
    void this.reportFailure(() =>
      star ? starWords(this.account, [card.word.id]) : unstarWord(this.account, card.word.id),
    );
  };

  /** Returns false, and loads the new day's queue, if the date changed after the round ended. */
  async checkIn(): Promise<boolean> {
    const today = getToday(this.account.clock);
    if (this.state.getState().endedOn !== today) {
      this.state.setState({ answeredCount: 0, lastAnsweredCard: null });
      await this.loadCards();
      return false;
    }
    await createCheckIn(this.account, today);
    return true;
  }

  /** Reloads the cards, which may already include the word that replaced `card`. */
  private async undoMarkKnown(card: WordCard): Promise<void> {
    this.state.setState(({ answeredCount }) => ({
      cards: [],
      answeredCount: this.wordIds ? answeredCount - 1 : answeredCount,
      lastAnsweredCard: null,
      endedOn: null,
    }));
    await this.reportFailure(async () => {
      await setWordsKnown(this.account, [card.word.id], false);
      await this.loadCards();
    });
  }

  private async loadPage(): Promise<QueuePage> {
    if (!this.wordIds) return loadDailyQueue(this.account, this.startedAt);
    const remainingIds = this.wordIds.slice(this.state.getState().answeredCount);
    const cards = await listWordCards(
      this.account.database,
      remainingIds.slice(0, QUEUE_PAGE_SIZE),
    );
    return { cards, totalCount: remainingIds.length };
  }

  private showNextCard(): void {
    const cards = this.state.getState().cards.slice(1);
    if (cards.length === 0) void this.loadCards();
    else this.state.setState({ cards, isRevealed: false, isAnswered: false });
  }

  private async reportFailure(task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.state.setState({ error: toAppError(error) });
    }
  }
}
