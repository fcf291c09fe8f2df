import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { type RoundState, StudyRound } from '@/services/words/study-round';

/** Starts a round of the daily queue, or of `wordIds` when they are given. */
export function useStudyRound(wordIds?: string[]): [RoundState, StudyRound] {
  const account = useAccount();
  const [round] = useState(() => new StudyRound(account, wordIds));
  useEffect(() => void round.loadCards(), [round]);
  return [useStore(round.state), round];
}
