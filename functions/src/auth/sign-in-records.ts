import { hoursToMilliseconds } from 'date-fns';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';
import { z } from 'zod';

import { RefusalError } from '../callable';
import type { ServerDependencies } from '../dependencies';

import type { AuthRefusalReason } from '@/domain/callables/auth';
import { normalizeContact } from '@/domain/contact';

/** No limit lasts longer, so a TTL policy on `deleteAt` may then remove the record. */
const RECORD_LIFETIME_MS = hoursToMilliseconds(24);

type RecordDependencies = Pick<ServerDependencies, 'firestore' | 'signIn'>;

export class AuthRefusalError extends RefusalError<AuthRefusalReason> {}

/** `signInAddresses/{id}`: the codes sent in the window that ends at `windowEndAt`. */
export const sendWindowSchema = z.object({
  sendCount: z.int().default(0),
  windowEndAt: z.number().default(0),
});
export type SendWindow = z.infer<typeof sendWindowSchema>;

/** `signInCodes/{id}`. `codeHash` is null once the code is used or the contact is locked. */
export const codeRecordSchema = sendWindowSchema.extend({
  codeHash: z.string().nullable().default(null),
  expiresAt: z.number().default(0),
  resendAt: z.number().default(0),
  wrongCount: z.int().default(0),
  lockedUntil: z.number().default(0),
});
export type CodeRecord = z.infer<typeof codeRecordSchema>;

function hashValue({ signIn }: RecordDependencies, value: string): string {
  return createHmac('sha256', signIn.secret).update(value).digest('hex');
}

export function hashCode(dependencies: RecordDependencies, contact: string, code: string): string {
  return hashValue(dependencies, `${contact} ${code}`);
}

export function getCodeReference(
  dependencies: RecordDependencies,
  contact: string,
): DocumentReference {
  return dependencies.firestore.collection('signInCodes').doc(hashValue(dependencies, contact));
}

export function getAddressReference(
  dependencies: RecordDependencies,
  address: string,
): DocumentReference {
  return dependencies.firestore.collection('signInAddresses').doc(hashValue(dependencies, address));
}

/** A missing document reads as the defaults of `schema`. */
export async function readRecord<Schema extends z.ZodType>(
  transaction: Transaction,
  reference: DocumentReference,
  schema: Schema,
): Promise<z.output<Schema>> {
  const snapshot = await transaction.get(reference);
  return schema.parse(snapshot.data() ?? {});
}

export function writeRecord(
  transaction: Transaction,
  reference: DocumentReference,
  record: SendWindow | CodeRecord,
  now: number,
): void {
  const deleteAt = Timestamp.fromMillis(now + RECORD_LIFETIME_MS);
  transaction.set(reference, { ...record, deleteAt });
}

export function parseContact(input: string): string {
  const contact = normalizeContact(input);
  if (contact === null) throw new AuthRefusalError('invalid-contact');
  return contact;
}

export function createRetryRefusal(
  reason: AuthRefusalReason,
  retryAt: number,
  now: number,
): AuthRefusalError {
  return new AuthRefusalError(reason, { retryAfterSec: Math.ceil((retryAt - now) / 1000) });
}
