import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Bookmarks } from '../screens/Bookmarks';
import { Home } from '../screens/Home';
import { Review } from '../screens/Review';
import { Stats } from '../screens/Stats';
import { PillTabBar } from './PillTabBar';
import type { TabRoutes } from './routes';
import { ScreenGuard } from './ScreenGuard';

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
      <Tab.Screen name="Review" component={Review} />
      <Tab.Screen name="Bookmarks" component={Bookmarks} />
      <Tab.Screen name="Stats" component={Stats} />
    </Tab.Navigator>
  );
}
