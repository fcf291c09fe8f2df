import { normalizeSearchText } from './text';

export interface MarkedLetter {
  letter: string;
  isWrong: boolean;
}

export interface SpellingComparison {
  isCorrect: boolean;
  /** The answer, with its wrong and extra letters marked. */
  typedLetters: MarkedLetter[];
  /** The headword, with the letters that the answer lacks marked. */
  expectedLetters: MarkedLetter[];
}

/** Folds what cannot be heard: case, accents, full stops, and hyphens against spaces. */
function normalizeSpelling(text: string): string {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f.。]/g, '');
  return normalizeSearchText(unaccentedText.replace(/-/g, ' '));
}

/** Returns the index pairs of a longest common subsequence of `first` and `second`. */
function alignLetters(first: string[], second: string[]): [number, number][] {
  const lengths = first.map(() => second.map(() => 0));
  const getLength = (row: number, column: number): number => lengths[row]?.[column] ?? 0;
  for (const [row, rowLengths] of [...lengths.entries()].reverse()) {
    for (let column = second.length - 1; column >= 0; column -= 1) {
      rowLengths[column] =
        first[row] === second[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }

  const pairs: [number, number][] = [];
  for (let row = 0, column = 0; row < first.length && column < second.length;) {
    if (first[row] === second[column]) pairs.push([row++, column++]);
    else if (getLength(row + 1, column) >= getLength(row, column + 1)) row += 1;
    else column += 1;
  }
  return pairs;
}

/** Returns the share of letters that `first` and `second` have in common, from 0 to 1. */
export function measureSimilarity(first: string, second: string): number {
  return (2 * alignLetters([...first], [...second]).length) / (first.length + second.length || 1);
}

/** Aligns `answer` with `headword`, so that one missing letter does not mark all that follow. */
export function compareSpelling(answer: string, headword: string): SpellingComparison {
  const isCorrect = normalizeSpelling(answer) === normalizeSpelling(headword);
  const typed = [...answer.normalize('NFKC').trim()];
  const expected = [...headword];
  const pairs = alignLetters(typed.map(normalizeSpelling), expected.map(normalizeSpelling));
  const markLetters = (letters: string[], side: 0 | 1): MarkedLetter[] =>
    letters.map((letter, index) => ({
      letter,
      isWrong: !isCorrect && !pairs.some((pair) => pair[side] === index),
    }));
  return {
    isCorrect,
    typedLetters: markLetters(typed, 0),
    expectedLetters: markLetters(expected, 1),
  };
}
