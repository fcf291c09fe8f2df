import type { WritingTask } from './content/writing-task';
import { countWords, normalizeSearchText } from './text';
import { MAX_DRAFT_LENGTH, type WritingDraft } from './user-collections';

const PHRASE_GAP = '...';
const WORD_PATTERN = /[a-z0-9]+(?:'[a-z]+)*/g;
const TITLE_ABBREVIATION_PATTERN = /\b(mr|mrs|ms|dr)\./g;
const SENTENCE_END_PATTERN = /[.!?。]/;

export interface LengthAssessment {
  verdict: 'short' | 'within' | 'long';
  /** The number of words to add or remove to reach the range. */
  difference: number;
}

export function assessLength(
  wordCount: number,
  { minWords, maxWords }: Pick<WritingTask, 'minWords' | 'maxWords'>,
): LengthAssessment {
  if (wordCount < minWords) return { verdict: 'short', difference: minWords - wordCount };
  if (wordCount > maxWords) return { verdict: 'long', difference: wordCount - maxWords };
  return { verdict: 'within', difference: 0 };
}

/** Counts UTF-16 units beyond `MAX_DRAFT_LENGTH`, as `firestore.rules` does. */
export function countExcessCharacters(text: string): number {
  return Math.max(0, text.length - MAX_DRAFT_LENGTH);
}

/** Returns the words of `normalizedText` with one space on each side of every word. */
function padWords(normalizedText: string): string {
  return ` ${(normalizedText.match(WORD_PATTERN) ?? []).join(' ')} `;
}

/** Matches do not share a space, so at least one word lies between consecutive `parts`. */
function containsInOrder(paddedWords: string, parts: string[]): boolean {
  let startIndex = 0;
  for (const part of parts) {
    const matchIndex = paddedWords.indexOf(part, startIndex);
    if (matchIndex === -1) return false;
    startIndex = matchIndex + part.length;
  }
  return true;
}

/**
 * Matches whole words, ignoring case and punctuation. `...` in `phrase` stands for one or more
 * words within the same sentence.
 */
export function containsPhrase(text: string, phrase: string): boolean {
  const parts = normalizeSearchText(phrase)
    .split(PHRASE_GAP)
    .map(padWords)
    .filter((part) => part.trim() !== '');
  if (parts.length === 0) return false;
  const normalizedText = normalizeSearchText(text).replace(TITLE_ABBREVIATION_PATTERN, '$1 ');
  const segments = parts.length > 1 ? normalizedText.split(SENTENCE_END_PATTERN) : [normalizedText];
  return segments.some((segment) => containsInOrder(padWords(segment), parts));
}

export interface DraftEdit {
  text: string;
  /** The stored text from which `text` was edited. */
  baseText: string;
}

/** Applies `edit`. A stored text that the editor has not seen becomes `conflictText`. */
export function applyDraftEdit(stored: WritingDraft | null, edit: DraftEdit): WritingDraft {
  const { text, baseText } = edit;
  const isUnseen = stored !== null && !['', baseText, text].includes(stored.text);
  const conflictText = isUnseen ? stored.text : (stored?.conflictText ?? null);
  return { text, wordCount: countWords(text), conflictText };
}

/** Exchanges `text` and `conflictText`, so that a restore can be undone. */
export function swapDraftTexts(draft: WritingDraft): WritingDraft {
  const { text, conflictText } = draft;
  if (conflictText === null) return draft;
  return { text: conflictText, wordCount: countWords(conflictText), conflictText: text || null };
}

/** Orders by target length, shortest first. */
export function sortWritingTasks(tasks: WritingTask[]): WritingTask[] {
  return [...tasks].sort(
    (first, second) => first.minWords - second.minWords || first.maxWords - second.maxWords,
  );
}
