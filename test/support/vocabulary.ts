import { createWordId } from './learners';

/** Returns `record` under the id of each headword, for the `records` of a test learner. */
export function createWordRecords<WordRecord>(headwords: string[], record: WordRecord) {
  return Object.fromEntries(headwords.map((headword) => [createWordId(headword), record]));
}

/** Returns stars that My Words lists in the order of `headwords`. */
export function createStars(headwords: string[], sentence: string | null = null) {
  return Object.fromEntries(
    headwords.map((headword, index) => [
      createWordId(headword),
      { starredAt: headwords.length - index, sentence },
    ]),
  );
}
