import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { Bookmarks } from '../screens/Bookmarks';
import { Home } from '../screens/Home';
import { Review } from '../screens/Review';
import { Stats } from '../screens/Stats';
import { PillTabBar } from './PillTabBar';
import type { TabRoutes } from './routes';
import { ScreenGuard } from './ScreenGuard';

// A phone detaches the tabs that are out of view by default, and a browser only when told.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <PillTabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={ScreenGuard}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Review" getComponent={() => Review} />
      <Tab.Screen name="Bookmarks" getComponent={() => Bookmarks} />
      <Tab.Screen name="Stats" getComponent={() => Stats} />
    </Tab.Navigator>
  );
}
