import type { z } from 'zod';

import type { examOriginSchema } from '@/domain/content/exercise';

import { createIntegerSchema, flagSchema, labelSchema, withFallback } from './field-schemas';
import type { SourceItem } from './yaml-items';

type ExamOrigin = z.infer<typeof examOriginSchema>;

/** The source fields that exercises and writing tasks share. */
export const EXAM_ITEM_FIELDS = {
  title: withFallback(labelSchema, null),
  examType: labelSchema,
  year: withFallback(createIntegerSchema(1900, 2100), null),
  isPastPaper: flagSchema,
  source: withFallback(labelSchema, null),
};

/** Returns the published form of `EXAM_ITEM_FIELDS`, and reports a past paper without a source. */
export function getExamFields(
  item: SourceItem<ExamOrigin & { title: string | null }>,
): ExamOrigin & { title: string } {
  const { title, examType, year, isPastPaper, source } = item.fields;
  if (isPastPaper && source === null) {
    item.reportError(['source'], 'is required when isPastPaper is true');
  }
  return { title: title ?? item.name, examType, year, isPastPaper, source };
}
