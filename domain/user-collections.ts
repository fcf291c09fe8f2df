import { z } from 'zod';

import { exerciseKindSchema } from './content/exercise';
import { localDateSchema } from './local-date';
import { FINAL_STAGE } from './review';
import { studyPlanSchema } from './study-plan';

export const MAX_DRAFT_LENGTH = 3000;
export const MAX_SENTENCE_LENGTH = 500;
export const MAX_QUESTION_COUNT = 100;
/** The entry of `Attempt.answers` for a question that was left blank. */
export const UNANSWERED = -1;

const idSchema = z.string().min(1).max(100);
const countSchema = z.int().min(0);
const draftTextSchema = z.string().max(MAX_DRAFT_LENGTH);

/**
 * The fields of each collection under `users/{uid}/`, which `firestore.rules` also enforces.
 * A stored document adds `updatedAt`, `isDeleted` and the server timestamp `syncedAt`.
 */
export const USER_COLLECTION_SCHEMAS = {
  /** Document id: `STUDY_PLAN_ID`. */
  studyPlans: studyPlanSchema,
  /** Document id: the word id. */
  wordProgress: z.object({
    stage: z.int().min(0).max(FINAL_STAGE),
    lapses: countSchema,
    status: z.enum(['new', 'learning', 'mastered']),
    nextReviewAt: z.int().nullable(),
    firstAnsweredOn: localDateSchema,
    /** The date of the latest answer after the first. */
    lastReviewedOn: localDateSchema.nullable(),
  }),
  /** Document id: the word id. `sentence` is where the learner met the word. */
  starredWords: z.object({
    starredAt: z.int(),
    sentence: z.string().max(MAX_SENTENCE_LENGTH).nullable(),
  }),
  /** Document id: the word id. */
  knownWords: z.object({}),
  /** Document id: `date`. */
  checkIns: z.object({ date: localDateSchema, newCount: countSchema, reviewCount: countSchema }),
  /** Document id: a random UUID. */
  attempts: z.object({
    exerciseId: idSchema,
    kind: exerciseKindSchema,
    answers: z.array(z.int().min(UNANSWERED)).max(MAX_QUESTION_COUNT),
    score: z.int().min(0).max(100),
    durationSec: countSchema,
    createdAt: z.int(),
  }),
  /** Document id: the question id. */
  mistakes: z.object({ exerciseId: idSchema, kind: exerciseKindSchema, createdAt: z.int() }),
  /** Document id: the task id. `conflictText` is the text that lost a sync conflict. */
  writingDrafts: z.object({
    text: draftTextSchema,
    wordCount: countSchema,
    conflictText: draftTextSchema.nullable(),
  }),
  /** Document id: the scenario id. */
  scenarioProgress: z.object({ done: z.boolean(), completedAt: z.int().nullable() }),
  /** Document id: `<date>_<device id>`. `minutes` is `durationSec`, rounded. */
  studyLogs: z.object({ date: localDateSchema, minutes: countSchema, durationSec: countSchema }),
};

export type UserCollection = keyof typeof USER_COLLECTION_SCHEMAS;
export type UserRecord<C extends UserCollection> = z.infer<(typeof USER_COLLECTION_SCHEMAS)[C]>;

export const USER_COLLECTIONS = Object.keys(USER_COLLECTION_SCHEMAS) as UserCollection[];

export type WordProgress = UserRecord<'wordProgress'>;
export type Attempt = UserRecord<'attempts'>;
export type WritingDraft = UserRecord<'writingDrafts'>;
