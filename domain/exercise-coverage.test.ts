import { calculateCoverage, selectPreviewHeadwords } from './exercise-coverage';

it('rounds the familiar share down and lists the rest', () => {
  expect(calculateCoverage('cat|dog|ice cream', new Set(['cat', 'ice cream', 'zoo']))).toEqual({
    percent: 66,
    unfamiliarHeadwords: ['dog'],
  });
});

it('has no coverage for an exercise without text', () => {
  expect(calculateCoverage('', new Set())).toBeNull();
});

it('previews the longest headwords first', () => {
  expect(selectPreviewHeadwords(['a', 'garden', 'kitchen', 'the'], 2)).toEqual([
    'kitchen',
    'garden',
  ]);
});
