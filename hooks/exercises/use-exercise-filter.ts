import { useMemo, useState } from 'react';

import { useProfile } from '@/contexts/account-context';
import type { Exercise, ExerciseKind } from '@/domain/content/exercise';
import { getRecommendedLevel } from '@/domain/exercise-level';
import { type ExerciseFilter, filterExercises } from '@/domain/exercise-list';

export interface FilterState {
  filter: ExerciseFilter;
  setFilter(filter: ExerciseFilter): void;
  matches: Exercise[];
}

/** Starts on the recommended level, unless `exercises` has nothing at that level. */
export function useExerciseFilter(
  kind: ExerciseKind,
  exercises: Exercise[],
  recentScores: number[],
): FilterState {
  const level = getRecommendedLevel(kind, useProfile().stage, recentScores);
  const [chosenFilter, setFilter] = useState<ExerciseFilter | null>(null);
  const filter = useMemo(
    () => chosenFilter ?? (exercises.some((item) => item.level === level) ? { level } : {}),
    [chosenFilter, exercises, level],
  );
  const matches = useMemo(() => filterExercises(exercises, filter), [exercises, filter]);
  return { filter, setFilter, matches };
}
