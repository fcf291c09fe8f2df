import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SettingsScreen } from '../screens/settings/settings-screen';
import { HistoryScreen } from '../screens/teaching/history-screen';
import { ScheduleScreen } from '../screens/teaching/schedule-screen';
import { SCREEN_OPTIONS } from './options';
import { TabBar, type TabDesigns } from './tab-bar';

const TAB_DESIGNS: TabDesigns = {
  Schedule: { icon: 'calendar', labelKey: 'teaching.tabs.schedule' },
  History: { icon: 'time', labelKey: 'teaching.tabs.history' },
  Me: { icon: 'person', labelKey: 'common.tabs.me' },
};

export const TutorTabs = createBottomTabNavigator({
  screenOptions: SCREEN_OPTIONS,
  tabBar: (props) => <TabBar {...props} designs={TAB_DESIGNS} />,
  screens: { Schedule: ScheduleScreen, History: HistoryScreen, Me: SettingsScreen },
});
