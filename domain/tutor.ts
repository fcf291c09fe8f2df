import { z } from 'zod';

import { topicSchema } from './content/speaking';
import { localDateSchema } from './local-date';
import { displayNameSchema } from './profile';

export const SLOT_MINUTES = 30;
export const PUBLISHED_DAY_COUNT = 14;
export const MAX_BIO_LENGTH = 300;
export const MAX_DAY_OFF_COUNT = 120;
const MAX_WEEKLY_SLOT_COUNT = (7 * 24 * 60) / SLOT_MINUTES;
/** How many open slots a tutor's card carries. */
export const NEXT_SLOT_COUNT = 4;
export const TUTOR_PAGE_SIZE = 20;

export const tutorAccentSchema = z.enum(['us', 'uk', 'ca', 'au', 'nz', 'ie', 'za', 'other']);
export type TutorAccent = z.infer<typeof tutorAccentSchema>;

/** `weekday` 1 is Monday. `startTime` is wall-clock `HH:mm`, on the hour or the half hour. */
const weeklySlotSchema = z.object({
  weekday: z.int().min(1).max(7),
  startTime: z.string().regex(/^([01]\d|2[0-3]):[03]0$/),
});
export type WeeklySlot = z.infer<typeof weeklySlotSchema>;

/** The fields that a tutor edits. `weeklySlots` and `daysOff` are in the IANA zone `timeZone`. */
export const tutorProfileSchema = z.object({
  name: displayNameSchema,
  accent: tutorAccentSchema,
  topics: z.array(topicSchema).min(1).max(topicSchema.options.length),
  bio: z.string().trim().max(MAX_BIO_LENGTH),
  timeZone: z.string().min(1).max(64),
  weeklySlots: z.array(weeklySlotSchema).max(MAX_WEEKLY_SLOT_COUNT),
  daysOff: z.array(localDateSchema).max(MAX_DAY_OFF_COUNT),
});
export type TutorProfile = z.infer<typeof tutorProfileSchema>;

export const tutorHoursSchema = tutorProfileSchema.pick({ weeklySlots: true, daysOff: true });
export type TutorHours = z.infer<typeof tutorHoursSchema>;

/** An unsaved card. Its text and topics may be missing or over their limits. */
export const cardDraftSchema = tutorProfileSchema
  .pick({ accent: true, timeZone: true })
  .extend({ name: z.string(), bio: z.string(), topics: z.array(topicSchema) });
export type CardDraft = z.infer<typeof cardDraftSchema>;

export const nextSlotSchema = z.object({ id: z.string(), startAt: z.number() });
export type NextSlot = z.infer<typeof nextSlotSchema>;

/** `tutors/{uid}`, written only by the server. */
export const tutorSchema = tutorProfileSchema.extend({
  id: z.string(),
  /** The earliest open slots, ascending. */
  nextSlots: z.array(nextSlotSchema),
  /** `nextSlots[0].startAt`, for ordering; null without an open slot. */
  nextFreeAt: z.number().nullable(),
  /** The exclusive end of the range whose slots are published. */
  publishedUntil: z.number(),
});
export type Tutor = z.infer<typeof tutorSchema>;

/** `tutorSlots/{id}`, written only by the server. It never names the learner. */
export const tutorSlotSchema = z.object({
  id: z.string(),
  tutorId: z.string(),
  startAt: z.number(),
  status: z.enum(['open', 'taken', 'cancelled']),
  /** True for a taken slot that the tutor no longer offers, which therefore cannot reopen. */
  isWithdrawn: z.boolean(),
});
export type TutorSlot = z.infer<typeof tutorSlotSchema>;

/** Returns the card's slots without those that started since the server last refreshed it. */
export function listNextSlots(tutor: Pick<Tutor, 'nextSlots'>, now: number): NextSlot[] {
  return tutor.nextSlots.filter(({ startAt }) => startAt > now);
}
