import type { TFunction } from 'i18next';

import { AppError } from '@/domain/app-error';

import { zhHans } from './zh-Hans';

function isTranslatedReason(reason: string): reason is keyof typeof zhHans.errors {
  return reason in zhHans.errors;
}

/** Returns the user's explanation of any thrown value. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof AppError) || !isTranslatedReason(error.reason)) return t('errors.unknown');
  const { retryAfterSec = 0, remainingAttemptCount = 0 } = error.details;
  const retryAfterMinutes = Math.ceil(retryAfterSec / 60);
  return t(`errors.${error.reason}`, { retryAfterSec, retryAfterMinutes, remainingAttemptCount });
}
