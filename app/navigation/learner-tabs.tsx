import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '../screens/home/home-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { WordsScreen } from '../screens/words/words-screen';
import { SCREEN_OPTIONS } from './options';
import { TabBar, type TabDesigns } from './tab-bar';

const TAB_DESIGNS: TabDesigns = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Words: { icon: 'albums', labelKey: 'common.tabs.words', isRaised: true },
  Me: { icon: 'person', labelKey: 'common.tabs.me' },
};

export const LearnerTabs = createBottomTabNavigator({
  screenOptions: SCREEN_OPTIONS,
  tabBar: (props) => <TabBar {...props} designs={TAB_DESIGNS} />,
  screens: { Home: HomeScreen, Words: WordsScreen, Me: SettingsScreen },
});
