import { z } from 'zod';

import { MAX_CONTACT_LENGTH } from '../contact';
import { languageSchema } from '../language';

export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SEC = 60;

export type AuthRefusalReason =
  | 'invalid-contact'
  | 'delivery-failed'
  | 'code-expired'
  /** Carries `remainingAttemptCount`. */
  | 'code-wrong'
  /** These three carry `retryAfterSec`. */
  | 'contact-locked'
  | 'resend-too-soon'
  | 'too-many-requests';

const contactSchema = z.string().max(MAX_CONTACT_LENGTH);

export const requestCodeContract = {
  name: 'requestCode',
  requestSchema: z.object({ contact: contactSchema, language: languageSchema.default('zh-Hans') }),
  responseSchema: z.object({ resendAfterSec: z.number() }),
};

export const verifyCodeContract = {
  name: 'verifyCode',
  requestSchema: z.object({ contact: contactSchema, code: z.string().max(64) }),
  responseSchema: z.object({ token: z.string() }),
};
