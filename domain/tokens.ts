import type { Word } from './content/word';
import { listBaseForms, type TextRange } from './inflection';
import { normalizeSearchText } from './text';

/** A word or sentence, with its offsets in the text that it came from. */
export interface TextSpan extends TextRange {
  text: string;
}

type Entry = Pick<Word, 'headword' | 'inflections'>;

const ALPHANUMERIC = '[A-Za-zÀ-ÖØ-öø-ÿ0-9]+';
/** A dotted abbreviation such as `a.m.`, or a word with its inner apostrophes and hyphens. */
const WORD_PATTERN = new RegExp(
  `(?:[A-Za-z]\\.){2,}|${ALPHANUMERIC}(?:['’-]${ALPHANUMERIC})*`,
  'g',
);
/** `12`, `3rd`, `1990s` or `555-0100`. */
const NUMBER_PATTERN = /^[\d-]+[A-Za-z]*$/;

/** Closing punctuation or a line break, unless the text goes on in lower case. */
const SENTENCE_END_PATTERN = /[.!?]+["'”’)]*(?=\s+[^\sa-z])|\n(?![a-z])/g;
const TITLE_ABBREVIATION_PATTERN = /\b(?:Mr|Mrs|Ms|Dr|Prof|St|Mt)\.$/;

/** Returns the English words of `text`, without numbers and punctuation. */
export function splitWords(text: string): TextSpan[] {
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => !NUMBER_PATTERN.test(word))
    .map((match) => ({ text: match[0], start: match.index, end: match.index + match[0].length }));
}

/** Returns the sentences of `text`, without the whitespace around them. */
export function splitSentences(text: string): TextSpan[] {
  const boundaries = [...text.matchAll(SENTENCE_END_PATTERN)].map(
    (match) => match.index + match[0].length,
  );
  const sentences: TextSpan[] = [];
  let offset = 0;
  for (const boundary of [...boundaries, text.length]) {
    const slice = text.slice(offset, boundary);
    if (boundary < text.length && TITLE_ABBREVIATION_PATTERN.test(slice)) continue;

    const sentence = slice.trim();
    const start = offset + slice.indexOf(sentence);
    if (sentence) sentences.push({ text: sentence, start, end: start + sentence.length });
    offset = boundary;
  }
  return sentences;
}

/**
 * Returns the normalized forms under which the entry for `token` may be listed, best first: its
 * base forms, its spellings with other hyphens or full stops, then its hyphen parts, longest first.
 * Fetch the entries with one of these as headword or inflection, and pass them to `chooseEntry`.
 */
export function listLookupForms(token: string): string[] {
  const spellings = [token.replace(/[-.]/g, ''), token.replace(/-/g, ' '), `${token}.`];
  const parts = token.split('-').sort((first, second) => second.length - first.length);
  return [...new Set([token, ...spellings, ...parts].flatMap(listBaseForms))];
}

/** Returns the `entries` that `token` may be a form of, best first: `left`, then `leave`. */
export function rankEntries<T extends Entry>(token: string, entries: T[]): T[] {
  const matches = listLookupForms(token).flatMap((form, index) => {
    // A base form takes the case of the token's initial, so that `China's` prefers `China`.
    const casedForm = index === 0 ? token : token.charAt(0) + form.slice(1);
    const namesakes = entries.filter(({ headword }) => normalizeSearchText(headword) === form);
    return [
      ...namesakes.filter(({ headword }) => headword === casedForm),
      ...namesakes.filter(({ headword }) => headword === form),
      ...entries.filter(({ inflections }) => inflections.map(normalizeSearchText).includes(form)),
      ...namesakes,
    ];
  });
  return [...new Set(matches)];
}

/** Returns the best of `entries` for `token`, or null when `token` is a form of none. */
export function chooseEntry<T extends Entry>(token: string, entries: T[]): T | null {
  return rankEntries(token, entries)[0] ?? null;
}
