import type { FunctionMap } from '../callable';
import type { ServerDependencies } from '../dependencies';
import type { Job } from '../job';

export const TUTORING_JOBS: Job[] = [];

export function createTutoringFunctions(_dependencies: ServerDependencies): FunctionMap {
  return {};
}
