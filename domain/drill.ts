import type { Word } from './content/word';
import { measureSimilarity } from './spelling';

export const DRILL_KINDS = ['meaning', 'listening', 'spelling'] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

export const DRILL_SOURCES = ['today', 'starred', 'forgotten'] as const;
export type DrillSource = (typeof DRILL_SOURCES)[number];

export const MAX_DRILL_WORD_COUNT = 20;
const OPTION_COUNT = 4;

export interface DrillQuestion {
  word: Word;
  /** `word` and its distractors in random order. Empty in a spelling drill. */
  options: Word[];
}

export function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Splits `meaningZh` into senses, without notes, parts of speech and the suffixes 的 and 地. */
function listSenses({ meaningZh }: Word): string[] {
  return meaningZh
    .replace(/[（(][^）)]*[）)]|[a-z]+\./g, '')
    .split(/[；;，,、]/)
    .map((sense) => sense.trim().replace(/(.)[的地]$/, '$1'))
    .filter((sense) => sense !== '');
}

function sharesSense(first: Word, second: Word): boolean {
  const otherSenses = listSenses(second);
  return listSenses(first).some((sense) =>
    otherSenses.some((other) => sense.includes(other) || other.includes(sense)),
  );
}

/** Returns the spelling and transcriptions of `word`, without case, stress marks and spaces. */
function listSoundKeys({ headword, phoneticUs, phoneticUk }: Word): string[] {
  return [headword.toLowerCase(), phoneticUs, phoneticUk].map((key) => key.replace(/[ˈˌ ]/g, ''));
}

function soundsIdentical(first: Word, second: Word): boolean {
  const otherKeys = listSoundKeys(second);
  return listSoundKeys(first).some((key, index) => key !== '' && key === otherKeys[index]);
}

/** Returns `candidates` with those that are spelled and pronounced most like `word` first. */
export function rankBySound(word: Word, candidates: Word[]): Word[] {
  return candidates
    .map((candidate) => ({
      candidate,
      similarity:
        measureSimilarity(word.headword, candidate.headword) +
        measureSimilarity(word.phoneticUs, candidate.phoneticUs),
    }))
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ candidate }) => candidate);
}

/**
 * Builds a question from the first usable `candidates`. A synonym or a homophone of another option
 * is skipped, so that exactly one option is correct.
 */
export function createChoiceQuestion(word: Word, candidates: Word[]): DrillQuestion {
  const options = [word];
  for (const candidate of candidates) {
    if (options.length === OPTION_COUNT) break;
    const isAmbiguous = options.some(
      (option) => sharesSense(option, candidate) || soundsIdentical(option, candidate),
    );
    if (!isAmbiguous) options.push(candidate);
  }
  return { word, options: shuffleItems(options) };
}
