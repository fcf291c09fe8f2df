import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

export const MAX_CONTACT_LENGTH = 254;
export const VERIFICATION_CODE_LENGTH = 6;

const emailSchema = z.email().max(MAX_CONTACT_LENGTH);

/** Zero-width and direction marks, which address books and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

/** Returns an E.164 mobile number (+86 by default), a lower-case e-mail address, or null. */
export function normalizeContact(input: string): string | null {
  const text = input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  if (isEmailContact(text)) {
    // A pinyin keyboard types U+3002 for the full stop, and NFKC leaves it unchanged.
    const address = text.replaceAll('。', '.').toLowerCase();
    return emailSchema.safeParse(address).success ? address : null;
  }
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'CN', extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns the first six digits of `input` as ASCII, or fewer if it has fewer. */
export function normalizeVerificationCode(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
}

/** Formats a normalized `contact` for display. */
export function formatContact(contact: string): string {
  if (isEmailContact(contact)) return contact;
  return parsePhoneNumberFromString(contact)?.formatInternational() ?? contact;
}
