import type { Word } from '@/domain/content/word';
import { normalizeSearchText } from '@/domain/text';
import { chooseEntry, listLookupForms, splitSentences, splitWords } from '@/domain/tokens';

export type WordLookup = (token: string) => Word | null;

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
    chooseEntry(
      token,
      listLookupForms(token).flatMap((form) => wordsByForm.get(form) ?? []),
    );
}

/** Returns the value of `Exercise.vocabulary` for `text`. */
export function createVocabulary(text: string, lookUpWord: WordLookup): string {
  const headwords = splitWords(text).flatMap((token) => lookUpWord(token.text)?.headword ?? []);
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
    if (lookUpWord(token)) {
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
