import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { type RoundState, StudyRound } from '@/services/words/study-round';

import { usePreloadedQueue } from './use-daily-status';

/** Starts a round of the daily queue, or of `wordIds` when they are given. */
export function useStudyRound(wordIds?: string[]): [RoundState, StudyRound] {
  const account = useAccount();
  const preloadedQueue = usePreloadedQueue();
  const [round] = useState(
    () => new StudyRound(account, wordIds ? { wordIds } : { preloadedQueue }),
  );
  useEffect(() => {
    if (round.state.getState().cards.length === 0) void round.loadCards();
  }, [round]);
  return [useStore(round.state), round];
}
