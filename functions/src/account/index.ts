import { createCallable, type FunctionMap } from '../callable';
import type { ServerDependencies } from '../dependencies';
import type { Job } from '../job';
import { deleteAccount, finishAccountDeletions } from './delete-account';

import { deleteAccountContract } from '@/domain/callables/account';

export const ACCOUNT_JOBS: Job[] = [
  { name: 'finishAccountDeletions', intervalMinutes: 5, run: finishAccountDeletions },
];

export function createAccountFunctions(dependencies: ServerDependencies): FunctionMap {
  return createCallable(dependencies, deleteAccountContract, (_request, caller) =>
    deleteAccount(dependencies, caller.uid),
  );
}
