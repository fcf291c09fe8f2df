import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TutorHubScreen } from '../screens/booking/tutor-hub-screen';
import { HomeScreen } from '../screens/home/home-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { StatsScreen } from '../screens/stats/stats-screen';
import { WordsScreen } from '../screens/words/words-screen';
import { SCREEN_OPTIONS } from './options';
import { TabBar, type TabDesigns } from './tab-bar';

const TAB_DESIGNS: TabDesigns = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Tutors: { icon: 'videocam', labelKey: 'common.tabs.tutor' },
  Words: { icon: 'albums', labelKey: 'common.tabs.words', isRaised: true },
  Stats: { icon: 'stats-chart', labelKey: 'common.tabs.stats' },
  Me: { icon: 'person', labelKey: 'common.tabs.me' },
};

export const LearnerTabs = createBottomTabNavigator({
  screenOptions: SCREEN_OPTIONS,
  tabBar: (props) => <TabBar {...props} designs={TAB_DESIGNS} />,
  screens: {
    Home: HomeScreen,
    Tutors: TutorHubScreen,
    Words: WordsScreen,
    Stats: StatsScreen,
    Me: SettingsScreen,
  },
});
