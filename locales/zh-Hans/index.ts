import { account } from './account';
import { auth, authErrors, onboarding } from './auth';
import { booking, tutoringErrors } from './booking';
import { common, commonErrors } from './common';
import { exercises } from './exercises';
import { legal } from './legal';
import { live } from './live';
import { plan } from './plan';
import { reminders } from './reminders';
import { scenarioErrors, scenarios } from './scenarios';
import { settings } from './settings';
import { stats } from './stats';
import { store, storeErrors } from './store';
import { teaching } from './teaching';
import { vocabulary } from './vocabulary';
import { home, words } from './words';
import { writing } from './writing';

export const zhHans = {
  common,
  auth,
  onboarding,
  home,
  words,
  vocabulary,
  exercises,
  writing,
  scenarios,
  booking,
  live,
  teaching,
  store,
  stats,
  plan,
  settings,
  reminders,
  account,
  legal,
  errors: { ...commonErrors, ...scenarioErrors, ...authErrors, ...storeErrors, ...tutoringErrors },
};
