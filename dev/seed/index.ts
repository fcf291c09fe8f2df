import { HISTORY_LOGIN } from './history';
import { LEARNER_LOGINS } from './learners';
import type { TestLogin } from './test-login';
import { seedOtherTutors, TUTOR_LOGIN } from './tutors';

import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import type { ServerDependencies } from '@/functions/src/dependencies';

export const TEST_LOGINS: TestLogin[] = [...LEARNER_LOGINS, HISTORY_LOGIN, TUTOR_LOGIN];

/** Expects emulators that hold the published content and no test login yet. */
export async function seedTestLogins(dependencies: ServerDependencies): Promise<void> {
  for (const login of TEST_LOGINS) {
    const uid = await findOrCreateAccount(dependencies, login.contact);
    await login.populate?.(dependencies, uid);
  }
  await seedOtherTutors(dependencies);
}
