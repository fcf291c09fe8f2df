import { z } from 'zod';

import { catalogItemSchema } from './manifest';

/** A dictionary entry. `id` is a UUID v5 of the case-sensitive `headword`. */
export const wordSchema = z.object({
  id: z.string(),
  headword: z.string(),
  /** IPA without slashes. */
  phoneticUs: z.string(),
  phoneticUk: z.string(),
  pos: z.string(),
  meaningZh: z.string(),
  example: z.string(),
  exampleZh: z.string(),
  /** Irregular forms only. */
  inflections: z.array(z.string()),
  audioUrlUs: z.string().optional(),
  audioUrlUk: z.string().optional(),
});
export type Word = z.infer<typeof wordSchema>;

/** `dictionaryChunks/{id}`. One JSON string decodes faster than a Firestore array of maps. */
export const dictionaryChunkSchema = z.object({ entriesJson: z.string() });

/** `wordBooks/{id}`. Books are listed by ascending `level`, then `wordCount`. */
export const wordBookSchema = catalogItemSchema.extend({
  title: z.string(),
  level: z.string(),
  wordCount: z.int(),
  premium: z.boolean(),
});
export type WordBook = z.infer<typeof wordBookSchema>;

/** `wordBooks/{id}/wordLists/current`, in study order. */
export const wordListSchema = z.object({
  units: z.array(z.object({ title: z.string(), wordIds: z.array(z.string()) })),
});
export type WordList = z.infer<typeof wordListSchema>;
