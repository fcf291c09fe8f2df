import { z } from 'zod';

import { catalogItemSchema } from './manifest';

export const exerciseKindSchema = z.enum(['listening', 'reading']);
export type ExerciseKind = z.infer<typeof exerciseKindSchema>;

/** Where an exam item comes from. A past paper always has a `source`. */
export const examOriginSchema = z.object({
  examType: z.string(),
  year: z.int().nullable(),
  isPastPaper: z.boolean(),
  source: z.string().nullable(),
});

/** `exercises/{id}`: what the list shows, readable without a membership. */
export const exerciseSchema = catalogItemSchema.extend({
  ...examOriginSchema.shape,
  kind: exerciseKindSchema,
  title: z.string(),
  edition: z.string().nullable(),
  level: z.int(),
  premium: z.boolean(),
  questionCount: z.int(),
  /** The length of the audio; null for reading. */
  durationSec: z.number().nullable(),
  /** The length of the passage or transcript. */
  wordCount: z.int(),
  /** The distinct dictionary headwords of the text, sorted and joined by `|`. */
  vocabulary: z.string(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

const questionSchema = z.object({
  id: z.string(),
  order: z.int(),
  stem: z.string(),
  options: z.array(z.string()),
  answerIndex: z.int(),
  explanation: z.string(),
});
export type Question = z.infer<typeof questionSchema>;

const transcriptLineSchema = z.object({
  speaker: z.string(),
  en: z.string(),
  zh: z.string(),
  /** Null when an imported recording has no line timings. */
  startSec: z.number().nullable(),
  endSec: z.number().nullable(),
});
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

/** `exercises/{id}/questionSets/current`: members only when the exercise is premium. */
export const questionSetSchema = z.object({
  questions: z.array(questionSchema),
  passage: z.string().nullable(),
  transcript: z.array(transcriptLineSchema),
  /** The operator's own https URL, which never receives the ID token. */
  audioUrl: z.string().nullable(),
  /** A recording that the `exerciseAudio` function serves: `<content hash>.<extension>`. */
  audioFileName: z.string().nullable(),
});
export type QuestionSet = z.infer<typeof questionSetSchema>;
