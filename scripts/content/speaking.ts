import { z } from 'zod';

import {
  scenarioLineSchema,
  scenarioSchema,
  topicSchema,
  type Scenario,
  type TopicCardSet,
} from '@/domain/content/speaking';
import { normalizeSearchText } from '@/domain/text';

import { labelSchema, paragraphSchema, textListSchema, withFallback } from './field-schemas';
import { createItemId } from './ids';
import type { Source } from './source-files';
import { readYamlItems } from './yaml-items';

const lineSourceSchema = z.strictObject({
  speaker: scenarioLineSchema.shape.speaker,
  en: paragraphSchema,
  zh: paragraphSchema,
});

const scenarioSourceSchema = z.strictObject({
  title: labelSchema,
  situation: withFallback(labelSchema, null),
  topic: withFallback(topicSchema, 'daily'),
  level: scenarioSchema.shape.level,
  lines: z
    .array(lineSourceSchema)
    .refine(
      (lines) => lines.some((line) => line.speaker === 'learner'),
      'must have a line whose speaker is learner',
    ),
});

const cardSetSourceSchema = z.strictObject({
  cards: z
    .array(z.strictObject({ title: labelSchema, prompts: textListSchema, phrases: textListSchema }))
    .min(1),
});

export function readScenarios(source: Source): Omit<Scenario, 'publishedAt'>[] {
  return readYamlItems(source, 'scenarios', scenarioSourceSchema).map(({ name, fields }) => ({
    id: createItemId('scenarios', name),
    ...fields,
    situation: normalizeSearchText(fields.situation ?? fields.title),
  }));
}

export function readTopicCardSets(source: Source): Omit<TopicCardSet, 'publishedAt'>[] {
  return readYamlItems(source, 'topic-cards', cardSetSourceSchema).map((item) => {
    if (!topicSchema.safeParse(item.name).success) {
      item.reportError([], `the file name must be one of ${topicSchema.options.join(', ')}`);
    }
    return { id: item.name, ...item.fields };
  });
}
