import { z } from 'zod';

import { AppError, hasReason } from '@/domain/app-error';
import { type Exercise, type QuestionSet, questionSetSchema } from '@/domain/content/exercise';

import { fetchContentDetail } from '../content/content-service';
import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import type { UserStorage } from '../user-storage';

const storedQuestionSetSchema = questionSetSchema.extend({ publishedAt: z.number() });
export type StoredQuestionSet = QuestionSet & { publishedAt: number };

function getQuestionSetValue(exerciseId: string): LocalValue<StoredQuestionSet> {
  return { key: `questionSet/${exerciseId}`, schema: storedQuestionSetSchema };
}

/**
 * Returns the stored question set, downloading it on first use and after a new publish.
 * An outdated copy is returned when its replacement cannot be fetched.
 */
export async function loadQuestionSet(
  storage: UserStorage,
  { id, publishedAt }: Exercise,
): Promise<StoredQuestionSet> {
  const localValue = getQuestionSetValue(id);
  const storedSet = await getLocalValue(storage.database, localValue);
  if (storedSet?.publishedAt === publishedAt) return storedSet;

  try {
    const path = `exercises/${id}/questionSets`;
    const questionSet = {
      ...(await fetchContentDetail(storage, path, questionSetSchema)),
      publishedAt,
    };
    await storage.database.write('content', (transaction) =>
      setLocalValue(transaction, localValue, questionSet),
    );
    return questionSet;
  } catch (error) {
    if (storedSet && error instanceof AppError && !hasReason(error, 'locked')) return storedSet;
    throw error;
  }
}
