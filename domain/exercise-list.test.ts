import {
  filterExercises,
  findNextExercise,
  listFilterValues,
  sortExercises,
} from './exercise-list';

function createExercise(id: string, fields = {}) {
  const defaults = {
    kind: 'listening',
    level: 1,
    examType: '小升初',
    edition: null,
    year: 2027,
    premium: false,
  };
  return { id, title: id, ...defaults, ...fields };
}

const listIds = (exercises) => exercises.map(({ id }) => id);

const EXERCISES = [
  createExercise('a'),
  createExercise('b', { level: 2, year: 2019, edition: '人教版' }),
  createExercise('c', { level: 2, examType: '中考', year: null }),
];

it.each([
  [{}, ['a', 'b', 'c']],
  [{ level: undefined }, ['a', 'b', 'c']],
  [{ level: 2 }, ['b', 'c']],
  [{ level: 2, examType: '中考' }, ['c']],
  [{ edition: '人教版', year: 2019 }, ['b']],
  [{ level: 1, year: 2019 }, []],
])('filters by %j', (filter, expectedIds) => {
  expect(listIds(filterExercises(EXERCISES, filter))).toEqual(expectedIds);
});

it.each([
  ['level', [1, 2]],
  ['year', [2027, 2019]],
  ['edition', ['人教版']],
])('lists the distinct values of %s', (field, expectedValues) => {
  expect(listFilterValues(EXERCISES, field)).toEqual(expectedValues);
});

it("sorts by level, membership, the stage's exam and title", () => {
  const exercises = [
    createExercise('a', { level: 2 }),
    createExercise('b', { premium: true }),
    createExercise('d'),
    createExercise('c'),
    createExercise('e', { examType: '中考' }),
  ];

  expect(listIds(sortExercises(exercises, 'junior_secondary'))).toEqual(['e', 'c', 'd', 'b', 'a']);
});

it('skips easier exercises and the current one when finding the next', () => {
  expect(findNextExercise(EXERCISES, EXERCISES[1])?.id).toBe('c');
});
