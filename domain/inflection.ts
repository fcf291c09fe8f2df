import type { Word } from './content/word';
import { normalizeSearchText } from './text';

const IRREGULAR_CONTRACTIONS = new Map([
  ["can't", 'can'],
  ['cannot', 'can'],
  ["won't", 'will'],
  ["shan't", 'shall'],
  ["ain't", 'be'],
]);

/** A possessive ending, or the second half of a contraction. */
const CLITIC_PATTERN = /(?:n't|'(?:s|re|ve|ll|d|m)?)$/;

/** Pairs of an inflected form and the base form that it may have, likeliest first. */
const SUFFIX_RULES: [RegExp, string][] = [
  [/^(.{2,})i(?:es|ed|er|est)$/, '$1y'], // studies
  [/^(.+[^s])s$/, '$1'], // books
  [/^(.+(?:[sxzo]|[cs]h))es$/, '$1'], // boxes
  [/^(.)ying$/, '$1ie'], // lying
  [/^(.*(?:[aeiouy][^aeiouwxy]|[aeiou]th))(?:ed|er|est|ing)$/, '$1e'], // hoping, not hop
  [/^(.*[aeiouy].*)(?:ed|er|est|ing)$/, '$1'], // singing, not singe
  [/^(.*[aeiouy].*)(?:ed|er|est)$/, '$1e'], // danced
  [/^(.*(?:[aeiouy].*[^e]|u))ing$/, '$1e'], // dancing
  [/^(.*[aeiou]([^aeiou]))\2(?:es|ed|er|est|ing)$/, '$1'], // running
];

/** Hyphens and full stops separate tokens here, so `e-mail` and `a.m.` match as phrases. */
const TOKEN_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿ0-9]+(?:['’][A-Za-z]+)?/g;

/**
 * Returns the normalized `token`, then that form without a possessive or contraction, then each
 * base form that a regular ending could hide. Most of these candidates are not words.
 */
export function listBaseForms(token: string): string[] {
  const form = normalizeSearchText(token);
  const stem = IRREGULAR_CONTRACTIONS.get(form) ?? form.replace(CLITIC_PATTERN, '');
  const baseForms = SUFFIX_RULES.filter(([pattern]) => pattern.test(stem)).map(
    ([pattern, replacement]) => stem.replace(pattern, replacement),
  );
  return [...new Set([form, stem, ...baseForms])];
}

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

function splitForm(form: string): string[] {
  return normalizeSearchText(form).match(TOKEN_PATTERN) ?? [];
}

/** Returns each form of `word` as tokens. `gave` and `gave up` both inflect `give up`. */
function listTokenSequences(word: Pick<Word, 'headword' | 'inflections'>): string[][] {
  const headwordTokens = splitForm(word.headword);
  const inflectedSequences = word.inflections.map(splitForm).flatMap((tokens) => {
    if (tokens.length > 1 || headwordTokens.length === 1) return [tokens];
    return [
      [...tokens, ...headwordTokens.slice(1)],
      [...headwordTokens.slice(0, -1), ...tokens],
    ];
  });
  return [headwordTokens, ...inflectedSequences].filter((tokens) => tokens.length > 0);
}

/** Finds the first occurrence in `sentence` of `word`, in any inflected form. */
export function findWordInSentence(
  sentence: string,
  word: Pick<Word, 'headword' | 'inflections'>,
): TextRange | null {
  const sequences = listTokenSequences(word);
  const tokens = [...sentence.matchAll(TOKEN_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    baseForms: listBaseForms(match[0]),
  }));
  for (const [index, firstToken] of tokens.entries()) {
    const sequence = sequences.find((forms) =>
      forms.every((form, offset) => tokens[index + offset]?.baseForms.includes(form)),
    );
    const lastToken = sequence && tokens[index + sequence.length - 1];
    if (lastToken) return { start: firstToken.start, end: lastToken.end };
  }
  return null;
}
