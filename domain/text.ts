/** Counts the tokens of `text` that whitespace separates. */
export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Folds case, full-width characters, curly apostrophes and runs of whitespace. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}
