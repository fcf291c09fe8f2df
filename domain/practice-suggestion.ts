import type { Exercise, ExerciseKind } from './content/exercise';
import type { Scenario, Topic } from './content/speaking';
import { getRecommendedLevel } from './exercise-level';
import { sortExercises } from './exercise-list';
import type { Goal, LearnerStage } from './profile';

/** A recent mean below this puts an exercise ahead of a speaking goal. */
const PASS_SCORE = 60;
const FULL_SCORE = 100;

const GOAL_TOPICS: Record<Goal, Topic[]> = {
  exam: [],
  daily: ['daily', 'travel'],
  workplace: ['workplace'],
};

export interface PracticeHistory {
  recentScores: Record<ExerciseKind, number[]>;
  /** By exercise id. */
  bestScores: Record<string, number>;
  doneScenarioIds: string[];
}

export interface PracticeContext extends PracticeHistory {
  stage: LearnerStage | null;
  goal: Goal | null;
  /** Only those that the learner can open. */
  exercises: Exercise[];
  scenarios: Scenario[];
}

export interface Practice {
  kind: ExerciseKind | 'scenario';
  id: string;
  title: string;
  reason: 'level' | 'weaker' | 'retry' | 'goal';
}

/** An untried skill counts as the pass mark, so it comes after a weak skill and before a sound one. */
function calculateMean(scores: number[]): number {
  if (scores.length === 0) return PASS_SCORE;
  return scores.reduce((sum, score) => sum + score) / scores.length;
}

/** Returns the exercises of `kind`, nearest to the learner's level first and easier before harder. */
function rankExercises(context: PracticeContext, kind: ExerciseKind): Exercise[] {
  const level = getRecommendedLevel(kind, context.stage, context.recentScores[kind]);
  const exercises = context.exercises.filter((exercise) => exercise.kind === kind);
  return sortExercises(exercises, context.stage)
    .map((exercise, index) => ({ exercise, index, distance: Math.abs(exercise.level - level) }))
    .sort((first, second) => first.distance - second.distance || first.index - second.index)
    .map(({ exercise }) => exercise);
}

/** Suggests a new exercise in the weaker skill, or else the one with the lowest best score. */
export function suggestExercise(context: PracticeContext): Practice | null {
  const listeningMean = calculateMean(context.recentScores.listening);
  const readingMean = calculateMean(context.recentScores.reading);
  const kinds: ExerciseKind[] =
    listeningMean <= readingMean ? ['listening', 'reading'] : ['reading', 'listening'];
  const ranked = kinds.flatMap((kind) => rankExercises(context, kind));

  const untried = ranked.find(({ id }) => context.bestScores[id] === undefined);
  if (untried) {
    const { kind, id, title } = untried;
    const isComparable =
      listeningMean !== readingMean &&
      Object.values(context.recentScores).every((scores) => scores.length > 0);
    return { kind, id, title, reason: isComparable && kind === kinds[0] ? 'weaker' : 'level' };
  }

  const getBestScore = ({ id }: Exercise): number => context.bestScores[id] ?? 0;
  const [lowest] = ranked.sort((first, second) => getBestScore(first) - getBestScore(second));
  if (!lowest || getBestScore(lowest) === FULL_SCORE) return null;
  return { kind: lowest.kind, id: lowest.id, title: lowest.title, reason: 'retry' };
}

function suggestScenario(context: PracticeContext): Practice | null {
  const topics = GOAL_TOPICS[context.goal ?? 'exam'];
  const levels = context.stage === 'primary' ? ['basic'] : ['basic', 'advanced'];
  const open = context.scenarios.filter(({ id }) => !context.doneScenarioIds.includes(id));
  const [scenario] = levels.flatMap((level) =>
    topics.flatMap((topic) => open.filter((item) => item.level === level && item.topic === topic)),
  );
  return scenario
    ? { kind: 'scenario', id: scenario.id, title: scenario.title, reason: 'goal' }
    : null;
}

/** A speaking goal gets its next scenario, unless recent scores are weak; an exam goal an exercise. */
export function suggestPractice(context: PracticeContext): Practice | null {
  const hasWeakSkill = Object.values(context.recentScores).some(
    (scores) => calculateMean(scores) < PASS_SCORE,
  );
  const [exercise, scenario] = [suggestExercise(context), suggestScenario(context)];
  return hasWeakSkill ? (exercise ?? scenario) : (scenario ?? exercise);
}
