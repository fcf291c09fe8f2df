import { MAX_HEADWORD_LENGTH } from '@/domain/feedback';
import type { Profile } from '@/domain/profile';
import {
  type LearnerSummary,
  learnerSummarySchema,
  MAX_FORGOTTEN_WORD_COUNT,
} from '@/domain/session';

import type { Account } from '../account';
import { listMostForgottenCards } from '../words/word-cards';
import { fetchRecentFeedback } from './session-service';

/** Returns exactly what a booking would share: parsing drops every field outside the schema. */
export async function loadLearnerSummary(
  account: Account,
  { stage, goal }: Profile,
): Promise<LearnerSummary> {
  const [cards, [lastFeedback = null]] = await Promise.all([
    listMostForgottenCards(account.database, MAX_FORGOTTEN_WORD_COUNT),
    fetchRecentFeedback(account, 1),
  ]);
  const forgottenWords = cards
    .map(({ word }) => word.headword)
    .filter((headword) => headword.length <= MAX_HEADWORD_LENGTH);
  return learnerSummarySchema.parse({ stage, goal, forgottenWords, lastFeedback });
}
