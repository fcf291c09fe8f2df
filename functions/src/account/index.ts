import type { FunctionMap } from '../callable';
import type { ServerDependencies } from '../dependencies';
import type { Job } from '../job';

export const ACCOUNT_JOBS: Job[] = [];

export function createAccountFunctions(_dependencies: ServerDependencies): FunctionMap {
  return {};
}
