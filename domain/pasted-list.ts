import type { Word } from './content/word';
import { listBaseForms } from './inflection';
import { normalizeSearchText } from './text';
import { splitWords } from './tokens';

/** The most entries in one pasted or exported list. */
export const MAX_LIST_ENTRY_COUNT = 2000;
/** Allows each entry a transcription, its meanings and an example sentence. */
export const MAX_LIST_LENGTH = MAX_LIST_ENTRY_COUNT * 200;
/** Longer than any headword. */
export const MAX_TERM_LENGTH = 80;
const MAX_PHRASE_WORD_COUNT = 5;

/**
 * A line with a number, a headword, a transcription and a part of speech, and no second entry.
 * The first group ends after the headword, because a meaning can contain Latin letters (`SIM 卡`).
 */
const DICTIONARY_LINE_PATTERN = /^(\d+\. [^[\n]+)\[[^[\]\n]*\] [a-z]+\.(?!.*(?:\[|\d[.)、])).*/gm;

/** The parts of a list that contain Latin letters but are not entries, in order of removal. */
const ANNOTATION_PATTERNS = [
  // Headings: `Unit 3`, `Starter Unit One`, `Module 2 Unit 1`.
  /^(?: *(?:starter )?(?:unit|lesson|module|chapter|page)s? *(?:\d+|(?:one|two|three|four|five|six|seven|eight|nine|ten)\b))+/gim,
  // Transcriptions and notes in brackets: `[pen]`, `(went, gone)`.
  /\[[^[\]\n]*\]|\([^()\n]*\)|【[^【】\n]*】/g,
  // Parts of speech and object placeholders: `adj.`, `sb.`.
  /(?<![\w'’-])(?:n|v|modal v|vt|vi|adj|adv|prep|pron|conj|num|interj|aux|phr|abbr|pl|sb|sth)(?:\.|(?![\w'’\u00c0-\u03ff-]))/gi,
  // Parts of speech that are also words, after a headword: `the art. 这个`.
  /(?<=[a-z/|] )(?:art|ad|int|det)\.(?= *[\u4e00-\u9fff])/g,
  // Transcriptions between slashes. The slashes of `cat/dog/pig` are separators instead.
  /\/[^\s/][^/\n\u4e00-\u9fff]*\/(?![A-Za-z])/g,
  // Numbering by digit or letter: `12`, `b.`, `C)`, but not `a.m.`.
  /\d+|(?<![A-Za-z.'’-])[A-Za-z][.)](?![A-Za-z]\b)/g,
];
const TRANSCRIPTION_CANDIDATE_PATTERN = /[A-Za-z':æðŋθ\u0250-\u02ff]+/g;
const IPA_PATTERN = /[æðŋθ\u0250-\u02ff]/;
/** Soft hyphens, zero-width characters and direction marks, which copied documents contain. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
/** A lone letter other than `a` and `I` belongs to a meaning (`T恤`) or a page number (`P12`). */
const LONE_LETTER_PATTERN = /^[^aI]$/;

/** Words that mark a short group of words as a phrase, such as `be good at`. */
const FUNCTION_WORDS = new Set(
  `a an the be do to of in on at by for from with about after as up down out off over into away
   and or not one's oneself`.split(/\s+/),
);

/** Consecutive words that only spaces separate. */
interface WordGroup {
  words: string[];
  /** Followed by a full stop, question mark or exclamation mark. */
  isTerminated: boolean;
}

function normalizeCharacters(text: string): string {
  return (
    text
      // A Chinese keyboard types `‘` first. NFKC would turn `´` into a space and an accent.
      .replace(/[‘`´]/g, "'")
      .normalize('NFKC')
      .replace(INVISIBLE_PATTERN, '')
      .replace(/\u2010/g, '-')
      // The other patterns stop only at `\n`, and take quadratic time if lines end differently.
      .replace(/[\r\u2028\u2029]/g, '\n')
  );
}

function removeAnnotations(text: string): string {
  const normalizedText = normalizeCharacters(text).replace(DICTIONARY_LINE_PATTERN, '$1');
  return ANNOTATION_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, '|'),
    normalizedText,
  ).replace(TRANSCRIPTION_CANDIDATE_PATTERN, (match) => (IPA_PATTERN.test(match) ? '|' : match));
}

function splitWordGroups(text: string): WordGroup[] {
  const groups: WordGroup[] = [];
  let previousEnd = 0;
  for (const token of splitWords(text)) {
    if (LONE_LETTER_PATTERN.test(token.text)) continue;
    const word = token.text.slice(0, MAX_TERM_LENGTH);
    const isTerminated = /[.?!]/.test(text.charAt(token.end));
    const group = /^ +$/.test(text.slice(previousEnd, token.start)) ? groups.at(-1) : undefined;
    if (group) {
      group.words.push(word);
      group.isTerminated = isTerminated;
    } else {
      groups.push({ words: [word], isTerminated });
    }
    previousEnd = token.end;
  }
  return groups;
}

/** Returns true for a sentence or a phrase, and false for entries that spaces separate. */
function isSingleEntry({ words, isTerminated }: WordGroup): boolean {
  if (isTerminated && /^[A-Z]/.test(words[0] ?? '')) return true;
  return (
    words.length <= MAX_PHRASE_WORD_COUNT &&
    words.some((word) => FUNCTION_WORDS.has(normalizeSearchText(word)))
  );
}

/** Splits `words` into the longest of `phrases` that each position starts, or single words. */
function splitEntries(words: string[], phrases: Set<string>): string[] {
  const entries: string[] = [];
  for (let start = 0; start < words.length;) {
    const joinWords = (wordCount: number): string =>
      words.slice(start, start + wordCount).join(' ');
    let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - start);
    while (wordCount > 1 && !phrases.has(normalizeSearchText(joinWords(wordCount)))) wordCount -= 1;
    entries.push(joinWords(wordCount));
    start += wordCount;
  }
  return entries;
}

/**
 * Returns the distinct English entries of `text`, in order, without numbering, transcriptions,
 * parts of speech and meanings. `phrases` holds the normalized headwords that contain a space.
 */
export function parsePastedList(text: string, phrases: Set<string>): string[] {
  const entries = splitWordGroups(removeAnnotations(text)).flatMap((group) => {
    const term = group.words.join(' ').slice(0, MAX_TERM_LENGTH);
    if (group.words.length === 1 || isSingleEntry(group)) return [term];
    const isInflectedPhrase = listBaseForms(term).some((form) => phrases.has(form));
    return isInflectedPhrase ? [term] : splitEntries(group.words, phrases);
  });
  return [...new Set(entries)];
}

/**
 * Returns one numbered line for each word, which `parsePastedList` reads back. The number also
 * keeps a spreadsheet from evaluating a line as a formula.
 */
export function formatWordList(words: Word[], firstNumber: number): string {
  return words
    .map(({ headword, phoneticUs, pos, meaningZh }, index) =>
      [`${firstNumber + index}.`, headword, phoneticUs && `[${phoneticUs}]`, pos, meaningZh]
        .filter((field) => field !== '')
        .join(' '),
    )
    .join('\n');
}
