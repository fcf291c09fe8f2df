export const HEADWORD_SEPARATOR = '|';

export interface Coverage {
  /** Rounded down, so that it is 100 only when `unfamiliarHeadwords` is empty. */
  percent: number;
  unfamiliarHeadwords: string[];
}

/** Measures an `Exercise.vocabulary`. Returns null when it is empty, as without a transcript. */
export function calculateCoverage(
  vocabulary: string,
  familiarHeadwords: ReadonlySet<string>,
): Coverage | null {
  if (vocabulary === '') return null;
  const headwords = vocabulary.split(HEADWORD_SEPARATOR);
  const unfamiliarHeadwords = headwords.filter((headword) => !familiarHeadwords.has(headword));
  const familiarCount = headwords.length - unfamiliarHeadwords.length;
  return { percent: Math.floor((familiarCount * 100) / headwords.length), unfamiliarHeadwords };
}

/** Returns the `limit` longest headwords, which keeps words such as "a" and "the" for last. */
export function selectPreviewHeadwords(headwords: string[], limit: number): string[] {
  return [...headwords].sort((first, second) => second.length - first.length).slice(0, limit);
}
