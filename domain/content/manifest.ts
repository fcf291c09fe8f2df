import { z } from 'zod';

export const MANIFEST_PATH = 'contentManifests/current';

/** The id of the only document in `wordLists` and in `questionSets`. */
export const DETAIL_DOCUMENT_ID = 'current';

/** The top-level content collections that the app lists and caches. */
export const catalogNameSchema = z.enum([
  'wordBooks',
  'exercises',
  'writingTasks',
  'scenarios',
  'topicCards',
]);
export type CatalogName = z.infer<typeof catalogNameSchema>;

/** The fields of every catalog document. */
export const catalogItemSchema = z.object({
  id: z.string(),
  /** When the document, or its detail document, last changed. Clients download by this cursor. */
  publishedAt: z.number(),
});

/** Written last by a publish, so that it names only complete content. */
export const manifestSchema = z.object({
  dictionaryVersion: z.string(),
  /** Each id is a hash of the chunk's entries, so a listed chunk never changes. */
  dictionaryChunkIds: z.array(z.string()),
  /** The greatest `publishedAt` in each catalog; 0 for an empty one. */
  catalogVersions: z.record(catalogNameSchema, z.number()),
});
export type Manifest = z.infer<typeof manifestSchema>;
