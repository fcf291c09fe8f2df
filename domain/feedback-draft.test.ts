import { splitWordInput } from './feedback-draft';

it.each([
  ['passport, luggage;gate', ['passport', 'luggage', 'gate']],
  ['ｐａｓｓｐｏｒｔ，luggage、gate。', ['passport', 'luggage', 'gate']],
  [' ice   cream \n', ['ice cream']],
  [' , ', []],
])('splits %j into terms', (wordInput, expectedTerms) => {
  expect(splitWordInput(wordInput)).toEqual(expectedTerms);
});
