import type { zhHans } from '../zh-Hans';
import { auth, authErrors, onboarding } from './auth';
import { common, commonErrors } from './common';
import { home, words } from './words';
import { settings } from './settings';

export const en: typeof zhHans = {
  common,
  auth,
  onboarding,
  home,
  words,
  settings,
  errors: { ...commonErrors, ...authErrors },
};
