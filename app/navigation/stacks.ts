import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountScreens } from '../screens/account/screens';
import { bookingScreens } from '../screens/booking/screens';
import { exerciseScreens } from '../screens/exercises/screens';
import { legalScreens } from '../screens/legal/screens';
import { liveScreens } from '../screens/live/screens';
import { planScreens } from '../screens/plan/screens';
import { renderReminderLayout } from '../screens/reminders/reminder-layout';
import { scenarioScreens } from '../screens/scenarios/screens';
import { signInScreens } from '../screens/sign-in/screens';
import { storeScreens } from '../screens/store/screens';
import { teachingScreens } from '../screens/teaching/screens';
import { wordScreens } from '../screens/words/screens';
import { writingScreens } from '../screens/writing/screens';
import { LearnerTabs } from './learner-tabs';
import { SCREEN_OPTIONS } from './options';
import { TutorTabs } from './tutor-tabs';

const SCREENS_OF_BOTH_ROLES = { ...liveScreens, ...accountScreens, ...legalScreens };

export const SignedOutStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  screens: { ...signInScreens, ...legalScreens },
});

export const LearnerStack = createNativeStackNavigator({
  layout: renderReminderLayout,
  screenOptions: SCREEN_OPTIONS,
  screens: {
    LearnerTabs,
    ...wordScreens,
    ...exerciseScreens,
    ...writingScreens,
    ...scenarioScreens,
    ...bookingScreens,
    ...storeScreens,
    ...planScreens,
    ...SCREENS_OF_BOTH_ROLES,
  },
});

export const TutorStack = createNativeStackNavigator({
  layout: renderReminderLayout,
  screenOptions: SCREEN_OPTIONS,
  screens: { TutorTabs, ...teachingScreens, ...SCREENS_OF_BOTH_ROLES },
});

type AppParamList = StaticParamList<typeof SignedOutStack> &
  StaticParamList<typeof LearnerStack> &
  StaticParamList<typeof TutorStack>;

declare global {
  namespace ReactNavigation {
    // Types the routes of `useNavigation()`.
    interface RootParamList extends AppParamList {}
  }
}
