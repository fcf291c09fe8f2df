import { z } from 'zod';

/** The name and payloads of a callable function, shared by the app and the server. */
export interface CallableContract<Request extends z.ZodType, Response extends z.ZodType> {
  name: string;
  requestSchema: Request;
  responseSchema: Response;
}

/** The `details` of every refusal. Clients branch on `reason`, never on the message. */
export const refusalSchema = z.object({
  reason: z.string(),
  retryAfterSec: z.number().optional(),
  remainingAttemptCount: z.number().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Refusals that any callable can give. */
export type CommonRefusalReason = 'invalid-request' | 'signed-out' | 'forbidden' | 'not-found';
