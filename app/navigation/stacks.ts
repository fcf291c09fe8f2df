import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { signInScreens } from '../screens/sign-in/screens';
import { wordScreens } from '../screens/words/screens';
import { LearnerTabs } from './learner-tabs';
import { SCREEN_OPTIONS } from './options';

export const SignedOutStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  screens: signInScreens,
});

export const LearnerStack = createNativeStackNavigator({
  screenOptions: SCREEN_OPTIONS,
  screens: { LearnerTabs, ...wordScreens },
});

type AppParamList = StaticParamList<typeof SignedOutStack> & StaticParamList<typeof LearnerStack>;

declare global {
  namespace ReactNavigation {
    // Types the routes of `useNavigation()`.
    interface RootParamList extends AppParamList {}
  }
}
