import { seedOnboarding, seedPurchase } from './account-data';
import type { TestLogin } from './test-login';

export const LEARNER_LOGINS: TestLogin[] = [
  { contact: 'new@oriole.test', description: 'a new learner, before onboarding' },
  {
    contact: 'member@oriole.test',
    description: 'a learner with a month of membership and 5 credits',
    async populate(dependencies, uid) {
      const profile = { displayName: '李明', stage: 'primary', goal: 'exam' } as const;
      await seedOnboarding(dependencies, uid, profile, 'primary');
      await seedPurchase(dependencies, uid, 'member_month');
      await seedPurchase(dependencies, uid, 'credits_5');
    },
  },
];
