import { z } from 'zod';

import { MAX_QUESTION_COUNT } from '@/domain/user-collections';

import { EXAM_ITEM_FIELDS } from './exam-origin';
import {
  createIntegerSchema,
  createNumberSchema,
  flagSchema,
  httpsUrlSchema,
  labelSchema,
  longTextSchema,
  paragraphSchema,
  splitLines,
  withFallback,
} from './field-schemas';

const MAX_OPTION_COUNT = 8;
const MAX_DURATION_SEC = 7200;

const questionSourceSchema = z
  .strictObject({
    order: withFallback(createIntegerSchema(0, 1000), null),
    stem: paragraphSchema,
    options: z.array(paragraphSchema).min(2).max(MAX_OPTION_COUNT),
    answerIndex: createIntegerSchema(0, MAX_OPTION_COUNT),
    explanation: paragraphSchema,
  })
  .superRefine(({ options, answerIndex }, context) => {
    if (answerIndex >= options.length) {
      const message = `counts from 0 and must be less than ${options.length}, received ${answerIndex}`;
      context.addIssue({ code: 'custom', path: ['answerIndex'], message });
    }
    const repeatedOption = options.find((option, index) => options.indexOf(option) < index);
    if (repeatedOption) {
      context.addIssue({ code: 'custom', path: ['options'], message: `repeats "${repeatedOption}"` });
    }
  });

const offsetSchema = withFallback(createNumberSchema(0, MAX_DURATION_SEC), null);

const transcriptLineSourceSchema = z.strictObject({
  speaker: withFallback(labelSchema, ''),
  en: paragraphSchema,
  zh: withFallback(paragraphSchema, ''),
  startSec: offsetSchema,
  endSec: offsetSchema,
});

/** A list of lines, or English text with one line of the transcript on each line. */
const transcriptSchema = z.preprocess(
  (value) => (typeof value === 'string' ? splitLines(value).map((en) => ({ en })) : value),
  z.array(transcriptLineSourceSchema),
);

/** A field of the other kind of exercise, which may be present only as `null`. */
function createNullFieldSchema(message: string): z.ZodType<null> {
  return withFallback(z.never(message), null);
}

const EXERCISE_FIELDS = {
  ...EXAM_ITEM_FIELDS,
  edition: withFallback(labelSchema, null),
  premium: flagSchema,
  questions: z.array(questionSourceSchema).min(1).max(MAX_QUESTION_COUNT),
};

export const listeningSourceSchema = z.strictObject({
  ...EXERCISE_FIELDS,
  kind: z.literal('listening').default('listening'),
  level: createIntegerSchema(1, 4),
  transcript: withFallback(transcriptSchema, null).transform((lines) => lines ?? []),
  audioFile: withFallback(labelSchema, null),
  audioUrl: withFallback(httpsUrlSchema, null),
  durationSec: withFallback(createNumberSchema(1, MAX_DURATION_SEC), null),
  passage: createNullFieldSchema('is for reading; write the spoken text as transcript'),
});
export type ListeningSource = z.infer<typeof listeningSourceSchema>;

export const readingSourceSchema = z.strictObject({
  ...EXERCISE_FIELDS,
  kind: z.literal('reading').default('reading'),
  level: createIntegerSchema(1, 3),
  passage: longTextSchema,
  audioUrl: createNullFieldSchema('is for listening'),
});
export type ReadingSource = z.infer<typeof readingSourceSchema>;
