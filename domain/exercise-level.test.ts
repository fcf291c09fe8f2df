import { getRecommendedLevel } from './exercise-level';

it.each([
  ['listening', 'primary', [], 1],
  ['listening', 'adult', [], 3],
  ['listening', null, [], 1],
  ['listening', 'primary', [100, 100], 1],
  ['listening', 'primary', [85, 85, 85], 2],
  ['listening', 'primary', [85, 85, 84], 1],
  ['listening', 'primary', [0, 0, 0], 1],
  ['listening', 'adult', [100, 100, 100], 4],
  ['reading', 'adult', [100, 100, 100], 3],
  ['reading', 'junior_secondary', [60, 60, 60], 2],
  ['reading', 'junior_secondary', [60, 60, 40], 1],
])('recommends for %s, stage %s and scores %j level %d', (kind, stage, scores, expectedLevel) => {
  expect(getRecommendedLevel(kind, stage, scores)).toBe(expectedLevel);
});
