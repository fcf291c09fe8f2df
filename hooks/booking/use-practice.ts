import type { Scenario, Topic } from '@/domain/content/speaking';
import type { QueryState } from '@/domain/query-state';
import {
  findRehearsalScenario,
  lookUpPracticeWords,
  type PracticeWords,
} from '@/services/tutoring/practice-service';
import { starWords } from '@/services/words/starred-word-service';

import { type Action, useAction } from '../use-action';
import { useLocalQuery } from '../use-local-query';

export function useRehearsalScenario(topic: Topic): QueryState<Scenario | null> {
  return useLocalQuery(['rehearsalScenario', topic], (account) =>
    findRehearsalScenario(account, topic),
  );
}

export function usePracticeWords(headwords: string[]): QueryState<PracticeWords> {
  return useLocalQuery(['practiceWords', headwords], ({ database }) =>
    lookUpPracticeWords(database, headwords),
  );
}

export function useWordStarring(): Action<string[]> {
  return useAction((account, wordIds: string[]) => starWords(account, wordIds));
}
