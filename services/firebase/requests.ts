import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import { AppError } from '@/domain/app-error';
import { type CallableContract, refusalSchema } from '@/domain/callables/contract';

import type { AppDependencies } from '../dependencies';
import { withTimeout } from '../timeout';

export const REQUEST_TIMEOUT_MS = 15_000;
/** For a response of up to about 500 kB, which a slow mobile connection needs time for. */
export const DOWNLOAD_TIMEOUT_MS = 30_000;

export type ServerAccess = Pick<AppDependencies, 'firebase' | 'deviceStatus'>;

const REASONS_BY_CODE: Record<string, string> = {
  'permission-denied': 'forbidden',
  unauthenticated: 'signed-out',
  'deadline-exceeded': 'timeout',
  unavailable: 'unreachable',
  // Firestore Lite reports a failed connection as `unknown`.
  unknown: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
};

/** Converts an error from a Firebase SDK to an `AppError`, keeping a callable's refusal. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unknown', {}, error);

  const refusal = refusalSchema.safeParse('details' in error ? error.details : undefined);
  if (refusal.success) return new AppError(refusal.data.reason, refusal.data, error);
  return new AppError(REASONS_BY_CODE[error.code] ?? 'unknown', {}, error);
}

/**
 * Runs a Firebase `request` that needs the server, and rejects with an `AppError`.
 * Without this, an offline Firestore write stays pending instead of failing.
 */
export async function requestServer<T>(
  { deviceStatus }: ServerAccess,
  request: () => Promise<T>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<T> {
  if (!deviceStatus.getState().isOnline) throw new AppError('offline');
  try {
    return await withTimeout(request(), timeoutMs);
  } catch (error) {
    throw toAppError(error);
  }
}

/** Calls a callable function. After a timeout the call may still complete on the server. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  access: ServerAccess,
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
): Promise<z.output<Response>> {
  const callable = httpsCallable(access.firebase.functions, contract.name);
  const { data } = await requestServer(access, () => callable(request));
  return contract.responseSchema.parse(data);
}
