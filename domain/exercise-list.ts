import type { Exercise } from './content/exercise';
import type { LearnerStage } from './profile';

const FILTER_FIELDS = ['level', 'examType', 'edition', 'year'] as const;
export type FilterField = (typeof FILTER_FIELDS)[number];
export type FilterValue = string | number;

/** An exercise, or a writing task, which has no level or edition. */
export type Filterable = Partial<Pick<Exercise, FilterField>>;

/** An absent field matches every exercise. */
export type ExerciseFilter = Partial<Record<FilterField, FilterValue>>;

/** The bundled `examType` that each stage prepares for. */
const EXAM_TYPES: Record<LearnerStage, string> = {
  primary: '小升初',
  junior_secondary: '中考',
  adult: '四级',
};

/** Compares code units, because `localeCompare` is slow on Hermes. */
function compareValues(first: FilterValue, second: FilterValue): number {
  return Number(first > second) - Number(first < second);
}

export function filterExercises<Item extends Filterable>(
  exercises: Item[],
  filter: ExerciseFilter,
): Item[] {
  const activeFields = FILTER_FIELDS.filter((field) => filter[field] !== undefined);
  return exercises.filter((exercise) =>
    activeFields.every((field) => exercise[field] === filter[field]),
  );
}

/** Returns the distinct values of `field`: years descending, other fields ascending. */
export function listFilterValues(exercises: Filterable[], field: FilterField): FilterValue[] {
  const values = [...new Set(exercises.flatMap((exercise) => exercise[field] ?? []))];
  values.sort(compareValues);
  return field === 'year' ? values.reverse() : values;
}

/** Orders by level, then free before premium, then the exam of `stage` first, then by title. */
export function sortExercises(exercises: Exercise[], stage: LearnerStage | null): Exercise[] {
  const examType = EXAM_TYPES[stage ?? 'primary'];
  return [...exercises].sort(
    (first, second) =>
      first.level - second.level ||
      Number(first.premium) - Number(second.premium) ||
      Number(second.examType === examType) - Number(first.examType === examType) ||
      compareValues(first.title, second.title),
  );
}

/** Returns the first of the sorted `candidates` that has the kind of `current` and is no easier. */
export function findNextExercise(candidates: Exercise[], current: Exercise): Exercise | undefined {
  return candidates.find(
    ({ id, kind, level }) => id !== current.id && kind === current.kind && level >= current.level,
  );
}
