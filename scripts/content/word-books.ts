import { z } from 'zod';

import type { WordBook, WordList } from '@/domain/content/word';

import { flagSchema, headwordSchema, labelSchema } from './field-schemas';
import { createWordId } from './ids';
import type { Source } from './source-files';
import { readYamlItems, type SourceItem } from './yaml-items';

/** The limit keeps a word list within Firestore's 1 MiB for a document. */
const MAX_BOOK_WORD_COUNT = 20_000;
const BOOK_ID_PATTERN = /^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,99}$/u;

interface BookSource extends Pick<WordBook, 'title' | 'level' | 'premium'> {
  units: { title: string; headwords: string[] }[];
}

export interface WordBookContent {
  book: Omit<WordBook, 'publishedAt'>;
  wordList: WordList;
}

function createBookSchema(knownHeadwords: Set<string>): z.ZodType<BookSource> {
  const knownHeadwordSchema = headwordSchema.refine((headword) => knownHeadwords.has(headword), {
    error: ({ input }) => `"${input}" has no valid dictionary entry (case matters)`,
  });
  const unitSchema = z.strictObject({
    title: labelSchema,
    headwords: z.array(knownHeadwordSchema).min(1),
  });
  return z.strictObject({
    title: labelSchema,
    level: labelSchema,
    premium: flagSchema,
    units: z.array(unitSchema).min(1),
  });
}

function createWordBook({ name, fields, reportError }: SourceItem<BookSource>): WordBookContent {
  const { units, ...bookFields } = fields;
  const unitTitlesByHeadword = new Map<string, string>();
  for (const [unitIndex, unit] of units.entries()) {
    for (const [index, headword] of unit.headwords.entries()) {
      const fieldPath = ['units', unitIndex, 'headwords', index];
      const firstUnitTitle = unitTitlesByHeadword.get(headword);
      if (firstUnitTitle) {
        reportError(fieldPath, `"${headword}" is already in unit "${firstUnitTitle}"`);
      }
      unitTitlesByHeadword.set(headword, firstUnitTitle ?? unit.title);
    }
  }

  const wordCount = unitTitlesByHeadword.size;
  if (wordCount > MAX_BOOK_WORD_COUNT) {
    reportError(['units'], `must have at most ${MAX_BOOK_WORD_COUNT} words, received ${wordCount}`);
  }
  if (!BOOK_ID_PATTERN.test(name)) {
    reportError([], 'the file name must be up to 100 letters, digits, spaces, ".", "-" or "_"');
  }
  return {
    book: { id: name, ...bookFields, wordCount },
    wordList: {
      units: units.map(({ title, headwords }) => ({ title, wordIds: headwords.map(createWordId) })),
    },
  };
}

export function readWordBooks(source: Source, knownHeadwords: Set<string>): WordBookContent[] {
  return readYamlItems(source, 'word-books', createBookSchema(knownHeadwords)).map(createWordBook);
}
