import { type ChatDraft, chatDraftSchema } from '@/domain/chat';
import { type FeedbackDraft, feedbackDraftSchema } from '@/domain/feedback-draft';
import { type CardDraft, cardDraftSchema, type TutorHours, tutorHoursSchema } from '@/domain/tutor';

import type { Account } from '../account';
import { deleteLocalValue, type LocalValue, setLocalValue } from '../database/local-values';

// Drafts stay in the user's SQLite file and are not synced.

/** One row serves every session, so that an unsent message does not outlive the next chat. */
export const CHAT_DRAFT: LocalValue<ChatDraft> = { key: 'chatDraft', schema: chatDraftSchema };

export const CARD_DRAFT: LocalValue<CardDraft> = { key: 'cardDraft', schema: cardDraftSchema };

export const HOURS_DRAFT: LocalValue<TutorHours> = { key: 'hoursDraft', schema: tutorHoursSchema };

export function getFeedbackDraftValue(sessionId: string): LocalValue<FeedbackDraft> {
  return { key: `feedbackDraft/${sessionId}`, schema: feedbackDraftSchema };
}

/** A null `draft` deletes the stored one. */
export function saveDraft<Draft>(
  { database }: Account,
  localValue: LocalValue<Draft>,
  draft: Draft | null,
): Promise<void> {
  return database.write('user', (transaction) =>
    draft === null
      ? deleteLocalValue(transaction, localValue)
      : setLocalValue(transaction, localValue, draft),
  );
}
