import { auth, authErrors, onboarding } from './auth';
import { common, commonErrors } from './common';
import { home, words } from './words';
import { settings } from './settings';

export const zhHans = {
  common,
  auth,
  onboarding,
  home,
  words,
  settings,
  errors: { ...commonErrors, ...authErrors },
};
