import { countWords, normalizeSearchText } from './text';

it.each([
  ['', 0],
  [' \n ', 0],
  ["It's a well-known fact.", 4],
  ['one\ntwo\tthree\u3000four  five', 5],
])('counts the words of %j as %i', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

it.each([
  [' Ice  CREAM ', 'ice cream'],
  ['ａｐｐｌｅ', 'apple'],
  ['o’clock', "o'clock"],
])('normalizes the search text %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
