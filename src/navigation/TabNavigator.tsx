import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {BookmarksScreen} from '../screens/BookmarksScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {PrayerTimesScreen} from '../screens/PrayerTimesScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import type {TabRoutes} from '../types/navigation';
import {guardScreen} from './guardScreen';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={guardScreen}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="PrayerTimes" getComponent={() => PrayerTimesScreen} />
      <Tabs.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
