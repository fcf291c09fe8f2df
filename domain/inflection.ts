import type { Word } from './content/word';
import { normalizeSearchText } from './text';

/** Pairs of an ending and the ending of the base form that it may replace, likeliest first. */
const SUFFIX_RULES: [RegExp, string][] = [
  [/(?:'s|s'|'re|'ve|'ll|'d|'m|n't)$/, ''],
  [/i(?:es|ed|er|est)$/, 'y'],
  [/s$/, ''],
  [/(?:ed|er|est|ing)$/, 'e'],
  [/(?:es|ed|er|est|ing)$/, ''],
  [/([^aeiou])\1(?:ed|er|est|ing)$/, '$1'],
  [/ying$/, 'ie'],
];

/** Returns the normalized `token`, then each base form that a regular ending could hide. */
export function listBaseForms(token: string): string[] {
  const form = normalizeSearchText(token);
  const baseForms = SUFFIX_RULES.filter(([ending]) => ending.test(form)).map(
    ([ending, replacement]) => form.replace(ending, replacement),
  );
  return [...new Set([form, ...baseForms])];
}

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Finds the first occurrence in `sentence` of `word`, in any inflected form. */
export function findWordInSentence(
  sentence: string,
  word: Pick<Word, 'headword' | 'inflections'>,
): TextRange | null {
  const tokenPattern = /[A-Za-zÀ-ÿ0-9]+(?:['’][A-Za-z]+)?/g;
  const tokens = [...sentence.matchAll(tokenPattern)];
  for (const form of [word.headword, ...word.inflections]) {
    const parts = normalizeSearchText(form).match(tokenPattern) ?? [];
    for (const [index, firstToken] of tokens.entries()) {
      const run = tokens.slice(index, index + parts.length);
      const lastToken = run[parts.length - 1];
      if (lastToken && run.every(([text], at) => listBaseForms(text).includes(parts[at] ?? ''))) {
        return { start: firstToken.index, end: lastToken.index + lastToken[0].length };
      }
    }
  }
  return null;
}
