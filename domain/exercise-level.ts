import type { ExerciseKind } from './content/exercise';
import type { LearnerStage } from './profile';

/** The number of latest scores that `getRecommendedLevel` expects. */
export const RECENT_SCORE_COUNT = 5;

const MIN_SCORE_COUNT = 3;
const RAISE_FROM_SCORE = 85;
const LOWER_BELOW_SCORE = 60;
const STARTING_LEVELS: Record<LearnerStage, number> = { primary: 1, junior_secondary: 2, adult: 3 };
const MAX_LEVELS: Record<ExerciseKind, number> = { listening: 4, reading: 3 };

/** Returns the level of `stage`, moved by one when the mean of `recentScores` is high or low. */
export function getRecommendedLevel(
  kind: ExerciseKind,
  stage: LearnerStage | null,
  recentScores: number[],
): number {
  const level = STARTING_LEVELS[stage ?? 'primary'];
  if (recentScores.length < MIN_SCORE_COUNT) return level;

  const meanScore = recentScores.reduce((sum, score) => sum + score) / recentScores.length;
  if (meanScore >= RAISE_FROM_SCORE) return Math.min(level + 1, MAX_LEVELS[kind]);
  if (meanScore < LOWER_BELOW_SCORE) return Math.max(level - 1, 1);
  return level;
}
