import { ACCOUNT_JOBS, createAccountFunctions } from './account';
import { createAuthFunctions } from './auth';
import { BILLING_JOBS, createBillingFunctions } from './billing';
import type { FunctionMap } from './callable';
import { createContentFunctions } from './content';
import type { ServerDependencies } from './dependencies';
import { createJobFunctions, type Job } from './job';
import { createTutoringFunctions, TUTORING_JOBS } from './tutoring';

export const JOBS: Job[] = [...BILLING_JOBS, ...TUTORING_JOBS, ...ACCOUNT_JOBS];

/** Returns every deployable function by name. */
export function createFunctions(dependencies: ServerDependencies): FunctionMap {
  return {
    ...createAuthFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createContentFunctions(dependencies),
    ...createTutoringFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createJobFunctions(dependencies, JOBS),
  };
}
