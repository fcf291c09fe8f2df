import { AppError } from '@/domain/app-error';

/** Rejects with an `AppError` of `reason` if `promise` is still pending after `timeoutMs`. */
export function withTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
  reason: string = 'timeout',
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError(reason)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
