import type { ExerciseKind } from '@/domain/content/exercise';
import { RECENT_SCORE_COUNT } from '@/domain/exercise-level';

import type { SqlReader } from '../database/database';

export interface ScoreSummary {
  attemptCount: number;
  /** The number of distinct exercises attempted. */
  exerciseCount: number;
  /** The rounded mean of every attempt; null without one. */
  averageScore: number | null;
  /** The latest `RECENT_SCORE_COUNT` scores, newest first. */
  recentScores: number[];
}

export async function getScoreSummary(
  reader: SqlReader,
  kind: ExerciseKind,
): Promise<ScoreSummary> {
  const [totals] = await reader.getAll<Omit<ScoreSummary, 'recentScores'>>(
    `SELECT count(*) AS attemptCount, count(DISTINCT exerciseId) AS exerciseCount,
       round(avg(score)) AS averageScore
     FROM attempts WHERE kind = ? AND isDeleted = 0`,
    [kind],
  );
  const recentRows = await reader.getAll<{ score: number }>(
    'SELECT score FROM attempts WHERE kind = ? AND isDeleted = 0 ORDER BY createdAt DESC LIMIT ?',
    [kind, RECENT_SCORE_COUNT],
  );
  return {
    attemptCount: totals?.attemptCount ?? 0,
    exerciseCount: totals?.exerciseCount ?? 0,
    averageScore: totals?.averageScore ?? null,
    recentScores: recentRows.map(({ score }) => score),
  };
}

/** Returns the best score of each attempted exercise, by exercise id. */
export async function getBestScores(reader: SqlReader): Promise<Record<string, number>> {
  const rows = await reader.getAll<{ exerciseId: string; score: number }>(
    'SELECT exerciseId, max(score) AS score FROM attempts WHERE isDeleted = 0 GROUP BY exerciseId',
  );
  return Object.fromEntries(rows.map(({ exerciseId, score }) => [exerciseId, score]));
}

/** Returns null for an exercise without an attempt. */
export async function getBestScore(reader: SqlReader, exerciseId: string): Promise<number | null> {
  const [row] = await reader.getAll<{ score: number | null }>(
    'SELECT max(score) AS score FROM attempts WHERE exerciseId = ? AND isDeleted = 0',
    [exerciseId],
  );
  return row?.score ?? null;
}
