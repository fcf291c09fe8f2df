import { compareSpelling, type MarkedLetter } from './spelling';

function bracketWrongLetters(letters: MarkedLetter[]) {
  return letters.map(({ letter, isWrong }) => (isWrong ? `[${letter}]` : letter)).join('');
}

it.each([
  [' Library ', 'library'],
  ['ｌｉｂｒａｒｙ', 'library'],
  ['cafe', 'café'],
  ['o’clock', "o'clock"],
  ['t shirt', 'T-shirt'],
  ['ice  cream', 'ice cream'],
  ['am', 'a.m.'],
])('accepts %j for %j', (answer, headword) => {
  expect(compareSpelling(answer, headword).isCorrect).toBe(true);
});

it.each([
  ['libary', 'library', 'libary', 'lib[r]ary'],
  ['untill', 'until', 'until[l]', 'until'],
  ['seperate', 'separate', 'sep[e]rate', 'sep[a]rate'],
  ['recieve', 'receive', 'rec[i]eve', 'rece[i]ve'],
  ['icecream', 'ice cream', 'icecream', 'ice[ ]cream'],
  ['', 'pen', '', '[p][e][n]'],
])('marks only the wrong letters of %j against %j', (answer, headword, typed, expected) => {
  const { isCorrect, typedLetters, expectedLetters } = compareSpelling(answer, headword);

  expect([isCorrect, ...[typedLetters, expectedLetters].map(bracketWrongLetters)]).toEqual([
    false,
    typed,
    expected,
  ]);
});
