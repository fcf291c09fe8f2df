import { initializeApp } from 'firebase-admin/app';

import { PROJECT_ID } from './emulator-config';
import { EMULATOR_ENVIRONMENT } from './emulator-environment';
import { createDevDependencies } from './functions/dependencies';

import type { ServerDependencies } from '@/functions/src/dependencies';

/** Returns the server's dependencies for a process that the Functions emulator did not start. */
export function connectToEmulators(): ServerDependencies {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return createDevDependencies(initializeApp({ projectId: PROJECT_ID }));
}
