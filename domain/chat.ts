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
