import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
  type Request,
} from 'firebase-functions/https';
import { z } from 'zod';

import type { ServerDependencies } from './dependencies';

import type { CallableContract, CommonRefusalReason, Refusal } from '@/domain/callables/contract';
import { type Profile, profileSchema } from '@/domain/profile';

/** Deployable functions by name. */
export type FunctionMap = Record<string, unknown>;

export interface Caller {
  uid: string;
  profile: Profile;
}

type Handler<Input extends z.ZodType, Output extends z.ZodType, Context> = (
  request: z.output<Input>,
  context: Context,
) => Promise<z.input<Output>>;

const COMMON_ERROR_CODES: Partial<Record<string, FunctionsErrorCode>> = {
  'invalid-request': 'invalid-argument',
  'signed-out': 'unauthenticated',
  forbidden: 'permission-denied',
  'not-found': 'not-found',
} satisfies Record<CommonRefusalReason, FunctionsErrorCode>;

/** An expected refusal, which reaches the client as `details`. `Reason` names a subject's reasons. */
export class RefusalError<Reason extends string = never> extends HttpsError {
  constructor(
    reason: NoInfer<Reason> | CommonRefusalReason,
    details: Omit<Refusal, 'reason'> = {},
    message: string = `Request refused: ${reason}`,
  ) {
    super(COMMON_ERROR_CODES[reason] ?? 'failed-precondition', message, { reason, ...details });
  }
}

function wrapHandler<Input extends z.ZodType, Output extends z.ZodType, Context>(
  contract: CallableContract<Input, Output>,
  getContext: (call: CallableRequest<unknown>) => Context | Promise<Context>,
  handler: Handler<Input, Output, Context>,
): FunctionMap {
  const callable = onCall(async (call: CallableRequest<unknown>) => {
    const context = await getContext(call);
    const request = contract.requestSchema.safeParse(call.data);
    if (!request.success) {
      throw new RefusalError('invalid-request', {}, z.prettifyError(request.error));
    }
    return handler(request.data, context);
  });
  return { [contract.name]: callable };
}

/** Implements `contract` for signed-in callers whose profile exists. */
export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  { firestore }: Pick<ServerDependencies, 'firestore'>,
  contract: CallableContract<Input, Output>,
  handler: Handler<Input, Output, Caller>,
): FunctionMap {
  async function getCaller({ auth }: CallableRequest<unknown>): Promise<Caller> {
    if (!auth) throw new RefusalError('signed-out');
    // A deleted user's ID token stays valid for up to an hour.
    const snapshot = await firestore.collection('users').doc(auth.uid).get();
    if (!snapshot.exists) throw new RefusalError('signed-out');
    return { uid: auth.uid, profile: profileSchema.parse(snapshot.data()) };
  }
  return wrapHandler(contract, getCaller, handler);
}

/** Implements `contract` for any caller. `handler` also receives the HTTP request. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handler: Handler<Input, Output, Request>,
): FunctionMap {
  return wrapHandler(contract, (call) => call.rawRequest, handler);
}
