import { z } from 'zod';

import type { WritingTask } from '@/domain/content/writing-task';

import { EXAM_ITEM_FIELDS, getExamFields } from './exam-origin';
import { createIntegerSchema, longTextSchema, textListSchema, withFallback } from './field-schemas';
import { createItemId } from './ids';
import type { Source } from './source-files';
import { readYamlItems } from './yaml-items';

const wordLimitSchema = createIntegerSchema(1, 1000);

const taskSourceSchema = z.strictObject({
  ...EXAM_ITEM_FIELDS,
  prompt: longTextSchema,
  outline: textListSchema.refine((steps) => steps.length > 0, 'is required'),
  phrases: withFallback(textListSchema, null),
  modelEssay: longTextSchema,
  modelEssayNotes: withFallback(textListSchema, null),
  minWords: wordLimitSchema,
  maxWords: wordLimitSchema,
});

export function readWritingTasks(source: Source): Omit<WritingTask, 'publishedAt'>[] {
  return readYamlItems(source, 'writing', taskSourceSchema).map((item) => {
    const { minWords, maxWords, phrases, modelEssayNotes } = item.fields;
    if (maxWords < minWords) {
      item.reportError(['maxWords'], `must be at least minWords, ${minWords}, received ${maxWords}`);
    }
    return {
      id: createItemId('writing', item.name),
      ...item.fields,
      ...getExamFields(item),
      phrases: phrases ?? [],
      modelEssayNotes: modelEssayNotes ?? [],
    };
  });
}
