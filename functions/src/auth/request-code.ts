import { hoursToMilliseconds, minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';

import type { ServerDependencies } from '../dependencies';
import {
  AuthRefusalError,
  codeRecordSchema,
  createRetryRefusal,
  getAddressReference,
  getCodeReference,
  hashCode,
  parseContact,
  readRecord,
  type SendWindow,
  sendWindowSchema,
  writeRecord,
} from './sign-in-records';

import { CODE_LIFETIME_MINUTES, RESEND_DELAY_SEC } from '@/domain/callables/auth';
import { isEmailContact, VERIFICATION_CODE_LENGTH } from '@/domain/contact';
import type { Language } from '@/domain/language';

const MAX_CODES_PER_CONTACT_PER_DAY = 10;
const CONTACT_WINDOW_MS = hoursToMilliseconds(24);
const ADDRESS_WINDOW_MS = hoursToMilliseconds(1);

export interface CodeRequest {
  contact: string;
  language: Language;
  clientAddress: string;
}

interface IssuedCode {
  contact: string;
  clientAddress: string;
  codeHash: string;
}

function generateCode(): string {
  return String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
}

/** Returns `window` with one more code, or throws when it already holds `limit`. */
function countSend(window: SendWindow, limit: number, windowMs: number, now: number): SendWindow {
  const { sendCount, windowEndAt } = window;
  if (windowEndAt <= now) return { sendCount: 1, windowEndAt: now + windowMs };
  if (sendCount >= limit) throw createRetryRefusal('too-many-requests', windowEndAt, now);
  return { sendCount: sendCount + 1, windowEndAt };
}

async function storeCode(dependencies: ServerDependencies, issued: IssuedCode): Promise<void> {
  const codeReference = getCodeReference(dependencies, issued.contact);
  const addressReference = getAddressReference(dependencies, issued.clientAddress);
  const addressLimit = dependencies.signIn.maxCodesPerAddressPerHour;

  await dependencies.firestore.runTransaction(async (transaction) => {
    const record = await readRecord(transaction, codeReference, codeRecordSchema);
    const now = dependencies.now();
    const { lockedUntil, resendAt } = record;
    if (now < lockedUntil) throw createRetryRefusal('contact-locked', lockedUntil, now);
    if (now < resendAt) throw createRetryRefusal('resend-too-soon', resendAt, now);

    const newRecord = {
      ...record,
      ...countSend(record, MAX_CODES_PER_CONTACT_PER_DAY, CONTACT_WINDOW_MS, now),
      codeHash: issued.codeHash,
      expiresAt: now + minutesToMilliseconds(CODE_LIFETIME_MINUTES),
      resendAt: now + secondsToMilliseconds(RESEND_DELAY_SEC),
    };
    const addressWindow = await readRecord(transaction, addressReference, sendWindowSchema);
    const newAddressWindow = countSend(addressWindow, addressLimit, ADDRESS_WINDOW_MS, now);
    writeRecord(transaction, codeReference, newRecord, now);
    writeRecord(transaction, addressReference, newAddressWindow, now);
  });
}

/**
 * Lets the contact retry at once, without using up the daily limit, after a failed delivery.
 * The code stays valid, because a delivery that timed out may still arrive.
 */
async function allowRetry(dependencies: ServerDependencies, issued: IssuedCode): Promise<void> {
  const reference = getCodeReference(dependencies, issued.contact);
  await dependencies.firestore.runTransaction(async (transaction) => {
    const record = await readRecord(transaction, reference, codeRecordSchema);
    if (record.codeHash !== issued.codeHash) return;
    transaction.update(reference, { resendAt: 0, sendCount: record.sendCount - 1 });
  });
}

/** Sends a new code. It never looks up the account, so no reply can reveal that one exists. */
export async function requestCode(
  dependencies: ServerDependencies,
  { contact: contactInput, language, clientAddress }: CodeRequest,
): Promise<{ resendAfterSec: number }> {
  const contact = parseContact(contactInput);
  const code = generateCode();
  const issued = { contact, clientAddress, codeHash: hashCode(dependencies, contact, code) };
  await storeCode(dependencies, issued);

  const { sendEmail, sendSms } = dependencies.signIn;
  const sendCode = isEmailContact(contact) ? sendEmail : sendSms;
  try {
    await sendCode({ to: contact, code, language });
  } catch (error) {
    logger.error('Delivery of a sign-in code failed', error);
    await allowRetry(dependencies, issued);
    throw new AuthRefusalError('delivery-failed');
  }
  return { resendAfterSec: RESEND_DELAY_SEC };
}
