import { z } from 'zod';

import { catalogItemSchema } from './manifest';

export const topicSchema = z.enum(['daily', 'travel', 'workplace']);
export type Topic = z.infer<typeof topicSchema>;

export const scenarioLineSchema = z.object({
  speaker: z.enum(['a', 'learner']),
  en: z.string(),
  zh: z.string(),
});
export type ScenarioLine = z.infer<typeof scenarioLineSchema>;

/** `scenarios/{id}`. The levels of one `situation` share a tile. */
export const scenarioSchema = catalogItemSchema.extend({
  title: z.string(),
  situation: z.string(),
  topic: topicSchema,
  level: z.enum(['basic', 'advanced']),
  lines: z.array(scenarioLineSchema),
});
export type Scenario = z.infer<typeof scenarioSchema>;

const topicCardSchema = z.object({
  title: z.string(),
  prompts: z.array(z.string()),
  phrases: z.array(z.string()),
});
export type TopicCard = z.infer<typeof topicCardSchema>;

/** `topicCards/{topic}`: the conversation cards for live sessions on one topic. */
export const topicCardSetSchema = catalogItemSchema.extend({ cards: z.array(topicCardSchema) });
export type TopicCardSet = z.infer<typeof topicCardSetSchema>;
