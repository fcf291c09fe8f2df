import type { Refusal } from './callables/contract';

/** A failure that the app can explain. `reason` selects the text under `errors` in the locales. */
export class AppError extends Error {
  constructor(
    readonly reason: string,
    readonly details: Omit<Refusal, 'reason'> = {},
    cause?: unknown,
  ) {
    super(`Operation failed with reason "${reason}"`, { cause });
    this.name = 'AppError';
  }
}

export function hasReason(error: unknown, reason: string): error is AppError {
  return error instanceof AppError && error.reason === reason;
}
