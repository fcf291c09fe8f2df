import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useProfile } from '@/contexts/account-context';
import type { Exercise, ExerciseKind } from '@/domain/content/exercise';
import { findNextExercise, sortExercises } from '@/domain/exercise-list';
import type { QueryState } from '@/domain/query-state';
import { getFamiliarHeadwords, listCardsByHeadword } from '@/services/exercises/coverage-service';
import {
  listMistakeGroups,
  listMistakeIds,
  type MistakeGroup,
} from '@/services/exercises/mistake-service';
import { loadQuestionSet, type StoredQuestionSet } from '@/services/exercises/question-set-service';
import {
  getBestScores,
  getScoreSummary,
  type ScoreSummary,
} from '@/services/exercises/score-service';
import type { WordCard } from '@/services/words/word-cards';

import { useCatalog } from '../use-catalog';
import { useContentQuery, useLocalQuery } from '../use-local-query';
import { usePremiumLock } from '../use-premium-lock';

/** Lists the exercises of `kind` in the learner's order. */
export function useSortedExercises(kind: ExerciseKind): QueryState<Exercise[]> {
  const { stage } = useProfile();
  const { data: catalog, error, refetch } = useCatalog('exercises');
  const data = useMemo(() => {
    const exercises = catalog?.filter((exercise) => exercise.kind === kind);
    return exercises && sortExercises(exercises, stage);
  }, [catalog, kind, stage]);
  return { data, error, refetch };
}

/** Adds its exercise to each item of `query`, and omits an item whose exercise is not listed. */
export function useWithExercises<Item extends { exerciseId: string }>(
  query: QueryState<Item[]>,
): QueryState<(Item & { exercise: Exercise })[]> {
  const catalog = useCatalog('exercises');
  if (!query.data) return { data: undefined, error: query.error, refetch: query.refetch };

  const exercisesById = new Map(catalog.data?.map((exercise) => [exercise.id, exercise]));
  const data = query.data.flatMap((item) => {
    const exercise = exercisesById.get(item.exerciseId);
    return exercise ? [{ ...item, exercise }] : [];
  });
  const isReady = catalog.data !== undefined || query.data.length === 0;
  return { data: isReady ? data : undefined, error: catalog.error, refetch: catalog.refetch };
}

export function useQuestionSet(exercise: Exercise): UseQueryResult<StoredQuestionSet> {
  return useContentQuery(['questionSet', exercise.id, exercise.publishedAt], (account) =>
    loadQuestionSet(account, exercise),
  );
}

export function useScoreSummary(kind: ExerciseKind): UseQueryResult<ScoreSummary> {
  return useLocalQuery(['scoreSummary', kind], ({ database }) => getScoreSummary(database, kind));
}

export function useBestScores(): UseQueryResult<Record<string, number>> {
  return useLocalQuery(['bestScores'], ({ database }) => getBestScores(database));
}

/** Returns an unlocked exercise without an attempt to follow `current`, if there is one. */
export function useNextExercise(current: Exercise): Exercise | undefined {
  const { data: exercises = [] } = useSortedExercises(current.kind);
  const { data: bestScores = {} } = useBestScores();
  const isLocked = usePremiumLock();
  const candidates = exercises.filter((item) => !isLocked(item) && !(item.id in bestScores));
  return findNextExercise(candidates, current);
}

export function useMistakeGroups(): UseQueryResult<MistakeGroup[]> {
  return useLocalQuery(['mistakeGroups'], ({ database }) => listMistakeGroups(database));
}

export function useMistakeIds(exerciseId: string): UseQueryResult<string[]> {
  return useLocalQuery(['mistakeIds', exerciseId], ({ database }) =>
    listMistakeIds(database, exerciseId),
  );
}

export function useFamiliarHeadwords(): UseQueryResult<Set<string>> {
  return useLocalQuery(['familiarHeadwords'], ({ database }) => getFamiliarHeadwords(database));
}

export function useCardsByHeadword(headwords: string[]): UseQueryResult<WordCard[]> {
  return useLocalQuery(['cardsByHeadword', headwords], ({ database }) =>
    listCardsByHeadword(database, headwords),
  );
}
