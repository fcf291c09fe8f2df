import type { Language } from '@/domain/language';

/** Less than the 15 s after which the app stops waiting for `requestCode`. */
export const DELIVERY_TIMEOUT_MS = 8000;

export interface CodeMessage {
  /** A normalized e-mail address or E.164 number. */
  to: string;
  code: string;
  language: Language;
}

/** Resolves once the mail server or SMS gateway has accepted `message`. */
export type CodeSender = (message: CodeMessage) => Promise<void>;
