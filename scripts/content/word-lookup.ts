import type { Word } from '@/domain/content/word';
import { normalizeSearchText } from '@/domain/text';
import { listLookupForms, rankEntries, splitSentences, splitWords } from '@/domain/tokens';

/** Returns the entries that `token` may be a form of, best first. */
export type WordLookup = (token: string) => Word[];

/** How many words of some texts the dictionary resolves. Names are left out of every count. */
export interface Coverage {
  tokenCount: number;
  resolvedCount: number;
  /** The lower-case tokens without an entry, most frequent first. */
  unresolved: { token: string; count: number }[];
}

/** Returns the in-memory counterpart of the app's SQL lookup. */
export function createWordLookup(words: Word[]): WordLookup {
  const wordsByForm = new Map<string, Word[]>();
  for (const word of words) {
    for (const form of [word.headword, ...word.inflections].map(normalizeSearchText)) {
      wordsByForm.set(form, [...(wordsByForm.get(form) ?? []), word]);
    }
  }
  return (token) =>
    rankEntries(
      token,
      listLookupForms(token).flatMap((form) => wordsByForm.get(form) ?? []),
    );
}

/** Returns null also for a token such as `left`, which is both an entry and a form of another. */
function findUnambiguousHeadword(token: string, lookUpWord: WordLookup): string | null {
  const [bestEntry, ...otherEntries] = lookUpWord(token);
  const form = normalizeSearchText(token);
  const isAmbiguous = otherEntries.some(({ inflections }) => inflections.includes(form));
  return bestEntry && !isAmbiguous ? bestEntry.headword : null;
}

/** Returns the value of `Exercise.vocabulary` for `text`. */
export function createVocabulary(text: string, lookUpWord: WordLookup): string {
  const headwords = splitWords(text).flatMap(
    (token) => findUnambiguousHeadword(token.text, lookUpWord) ?? [],
  );
  return [...new Set(headwords)].sort().join('|');
}

function removePossessive(token: string): string {
  return token.replace(/['’]s$/, '');
}

/** A name is a token without an entry that is capitalized somewhere inside a sentence. */
export function measureCoverage(texts: string[], lookUpWord: WordLookup): Coverage {
  const sentences = texts
    .flatMap(splitSentences)
    .map((sentence) => splitWords(sentence.text).map((token) => token.text));
  const capitalizedTokens = new Set(
    sentences
      .flatMap((tokens) => tokens.slice(1))
      .filter((token) => /^\p{Lu}/u.test(token))
      .map(removePossessive),
  );

  let resolvedCount = 0;
  const unresolvedCounts = new Map<string, number>();
  for (const token of sentences.flat()) {
    if (lookUpWord(token).length > 0) {
      resolvedCount += 1;
    } else if (!capitalizedTokens.has(removePossessive(token))) {
      const form = normalizeSearchText(token);
      unresolvedCounts.set(form, (unresolvedCounts.get(form) ?? 0) + 1);
    }
  }

  const unresolved = [...unresolvedCounts]
    .map(([token, count]) => ({ token, count }))
    .sort((first, second) => second.count - first.count);
  const tokenCount = unresolved.reduce((sum, { count }) => sum + count, resolvedCount);
  return { tokenCount, resolvedCount, unresolved };
}
