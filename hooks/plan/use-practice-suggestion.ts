import { useMemo } from 'react';

import { useProfile, useWallet } from '@/contexts/account-context';
import {
  type Practice,
  type PracticeContext,
  suggestExercise,
  suggestPractice,
} from '@/domain/practice-suggestion';
import { isLocked } from '@/domain/wallet';
import { loadPracticeHistory } from '@/services/plan/practice-history-service';

import { useCatalog } from '../use-catalog';
import { useLocalQuery } from '../use-local-query';
import { useNow } from '../use-now';

function useSuggestion(suggest: (context: PracticeContext) => Practice | null): Practice | null {
  const { stage, goal } = useProfile();
  const wallet = useWallet();
  const isPremiumLocked = isLocked({ premium: true }, wallet, useNow());
  const history = useLocalQuery(['practiceHistory'], loadPracticeHistory).data;
  const allExercises = useCatalog('exercises').data;
  const scenarios = useCatalog('scenarios').data;

  return useMemo(() => {
    if (!history || !allExercises || !scenarios) return null;
    const exercises = allExercises.filter(({ premium }) => !(premium && isPremiumLocked));
    return suggest({ ...history, stage, goal, exercises, scenarios });
  }, [allExercises, goal, history, isPremiumLocked, scenarios, stage, suggest]);
}

/** Returns the next exercise or scenario. Null while loading, and when nothing is left or stored. */
export function useSuggestedPractice(): Practice | null {
  return useSuggestion(suggestPractice);
}

/** Like `useSuggestedPractice`, but always listening or reading: `id` is an exercise id. */
export function useSuggestedExercise(): Practice | null {
  return useSuggestion(suggestExercise);
}
