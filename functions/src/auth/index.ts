import { createPublicCallable, type FunctionMap } from '../callable';
import type { ServerDependencies } from '../dependencies';
import { getClientAddress } from './client-address';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

import { requestCodeContract, verifyCodeContract } from '@/domain/callables/auth';

export function createAuthFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createPublicCallable(requestCodeContract, (request, httpRequest) => {
      const forwardedFor = httpRequest.get('x-forwarded-for');
      const clientAddress = getClientAddress(forwardedFor, dependencies.signIn.trustedProxyCount);
      return requestCode(dependencies, { ...request, clientAddress });
    }),
    ...createPublicCallable(verifyCodeContract, (request) => verifyCode(dependencies, request)),
  };
}
