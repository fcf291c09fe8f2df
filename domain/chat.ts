import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 500;

/** `firestore.rules` repeats this check. */
export const messageBodySchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

/** Reads a Firestore `Timestamp`, of either SDK, as epoch milliseconds. */
const timestampSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1_000_000));

/** `sessions/{id}/messages/{id}`. The sender writes `sentAt` as a server timestamp. */
export const chatMessageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const outgoingMessageSchema = chatMessageSchema.pick({ id: true, body: true });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** What one participant's phone keeps of a chat across a restart. */
export const chatDraftSchema = z.object({
  sessionId: z.string(),
  /** The text in the message field. */
  text: z.string(),
  /** Sent messages that the server may not have, oldest first. */
  outbox: z.array(outgoingMessageSchema),
  /** How many of the other participant's messages have been read. */
  readCount: z.int(),
});
export type ChatDraft = z.infer<typeof chatDraftSchema>;
