import { z } from 'zod';

export const inboxMessageSchema = z.object({
  channel: z.enum(['email', 'sms']),
  to: z.string(),
  code: z.string(),
  /** Null for an SMS, whose text is the gateway's template. */
  subject: z.string().nullable(),
  text: z.string().nullable(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;
