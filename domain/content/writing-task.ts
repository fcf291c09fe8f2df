import { z } from 'zod';

import { examOriginSchema } from './exercise';
import { catalogItemSchema } from './manifest';

/** `writingTasks/{id}`. */
export const writingTaskSchema = catalogItemSchema.extend({
  ...examOriginSchema.shape,
  title: z.string(),
  prompt: z.string(),
  outline: z.array(z.string()),
  /** `...` marks a gap, as in `not only ... but also`. */
  phrases: z.array(z.string()),
  modelEssay: z.string(),
  modelEssayNotes: z.array(z.string()),
  minWords: z.int(),
  maxWords: z.int(),
});
export type WritingTask = z.infer<typeof writingTaskSchema>;
