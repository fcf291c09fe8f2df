import { z } from 'zod';

import { hasReason } from '../app-error';
import { topicSchema } from '../content/speaking';
import { learnerSummarySchema, sessionStatusSchema } from '../session';
import { tutorProfileSchema } from '../tutor';

export type TutoringRefusalReason =
  | 'invalid-time-zone'
  /** No video provider is configured, or it did not answer. */
  | 'video-unavailable'
  | 'slot-taken'
  /** The slot has started, or the tutor no longer offers it. */
  | 'slot-unavailable'
  | 'topic-not-offered'
  /** The learner has another session within 30 minutes of the slot. */
  | 'session-overlap'
  | 'no-credit'
  /** The cancellation had `requireRefund` and came too late for one. Nothing changed. */
  | 'refund-expired'
  /** Carries `retryAfterSec`. */
  | 'session-not-open'
  /** A live session cannot be cancelled. */
  | 'session-started'
  | 'session-ended';

/** True for a failure that is not the server's answer, so the call may still have been applied. */
export function isReplyLost(error: unknown): boolean {
  return ['timeout', 'unreachable', 'unknown'].some((reason) => hasReason(error, reason));
}

const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
const sessionRequestSchema = z.object({ sessionId: documentIdSchema });

/** Replaces the caller's card and availability, and publishes its slots. Tutors only. */
export const saveTutorProfileContract = {
  name: 'saveTutorProfile',
  requestSchema: tutorProfileSchema,
  responseSchema: z.object({ openSlotCount: z.int() }),
};

/** Repeating the call returns the same session and charges nothing more. Learners only. */
export const bookSlotContract = {
  name: 'bookSlot',
  requestSchema: z.object({
    slotId: documentIdSchema,
    topic: topicSchema,
    /** The Functions SDK sends `undefined` as null. */
    learnerSummary: learnerSummarySchema.nullable().default(null),
  }),
  responseSchema: z.object({ sessionId: z.string() }),
};

export const cancelSessionContract = {
  name: 'cancelSession',
  requestSchema: sessionRequestSchema.extend({
    /** Set when the confirmation promised a refund, which the server's clock may deny. */
    requireRefund: z.boolean().default(false),
  }),
  responseSchema: z.object({ isRefunded: z.boolean() }),
};

/** What the server's `VideoServer` issues and the app's `VideoProvider` joins with. */
const videoCredentialsSchema = z.object({
  roomName: z.string(),
  participantId: z.string(),
  token: z.string(),
  /** The provider's own values, such as a server URL, an app id or ICE servers. */
  settings: z.record(z.string(), z.string()),
});
export type VideoCredentials = z.infer<typeof videoCredentialsSchema>;

/** Also rejoins after a dropped connection. `serverTime` lets the timer ignore the phone's clock. */
export const joinSessionContract = {
  name: 'joinSession',
  requestSchema: sessionRequestSchema,
  responseSchema: z.object({ credentials: videoCredentialsSchema, serverTime: z.number() }),
};

/** The hang-up. `status` stays `booked` when the caller only left the room. */
export const endSessionContract = {
  name: 'endSession',
  requestSchema: sessionRequestSchema,
  responseSchema: z.object({ status: sessionStatusSchema }),
};
