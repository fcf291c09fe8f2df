import { minutesToMilliseconds } from 'date-fns';
import { timingSafeEqual } from 'node:crypto';

import type { ServerDependencies } from '../dependencies';
import { findOrCreateAccount } from './accounts';
import {
  AuthRefusalError,
  type CodeRecord,
  codeRecordSchema,
  createRetryRefusal,
  getCodeReference,
  hashCode,
  parseContact,
  readRecord,
  writeRecord,
} from './sign-in-records';

import { normalizeVerificationCode } from '@/domain/contact';

const MAX_WRONG_CODE_COUNT = 5;
const LOCK_DURATION_MS = minutesToMilliseconds(15);

interface AttemptOutcome {
  record: CodeRecord;
  refusal: AuthRefusalError | null;
}

/** Returns the record to store after one attempt. Throws when the attempt changes nothing. */
function applyAttempt(record: CodeRecord, codeHash: string, now: number): AttemptOutcome {
  if (now < record.lockedUntil) throw createRetryRefusal('contact-locked', record.lockedUntil, now);
  if (record.codeHash === null || record.expiresAt <= now) {
    throw new AuthRefusalError('code-expired');
  }
  if (timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(codeHash))) {
    return { record: { ...record, codeHash: null, wrongCount: 0, resendAt: 0 }, refusal: null };
  }

  // A full count belongs to a lock that has ended.
  const wrongCount = (record.wrongCount % MAX_WRONG_CODE_COUNT) + 1;
  const remainingAttemptCount = MAX_WRONG_CODE_COUNT - wrongCount;
  if (remainingAttemptCount > 0) {
    return {
      record: { ...record, wrongCount },
      refusal: new AuthRefusalError('code-wrong', { remainingAttemptCount }),
    };
  }
  const lockedUntil = now + LOCK_DURATION_MS;
  return {
    record: { ...record, codeHash: null, wrongCount, lockedUntil },
    refusal: createRetryRefusal('contact-locked', lockedUntil, now),
  };
}

/** Exchanges a correct code for a custom token, and creates the account on first use. */
export async function verifyCode(
  dependencies: ServerDependencies,
  request: { contact: string; code: string },
): Promise<{ token: string }> {
  const contact = parseContact(request.contact);
  const codeHash = hashCode(dependencies, contact, normalizeVerificationCode(request.code));
  const reference = getCodeReference(dependencies, contact);

  // Throwing the refusal inside the transaction would roll back the wrong-code count.
  const refusal = await dependencies.firestore.runTransaction(async (transaction) => {
    const record = await readRecord(transaction, reference, codeRecordSchema);
    const now = dependencies.now();
    const outcome = applyAttempt(record, codeHash, now);
    writeRecord(transaction, reference, outcome.record, now);
    return outcome.refusal;
  });
  if (refusal) throw refusal;

  const uid = await findOrCreateAccount(dependencies, contact);
  return { token: await dependencies.auth.createCustomToken(uid) };
}
