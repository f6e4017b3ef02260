import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AskScreen } from '@/screens/ask/ask-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { OrganiseScreen } from '@/screens/organise/organise-screen';
import { SearchScreen } from '@/screens/search/search-screen';

import type { TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Ask" component={AskScreen} />
      <Tabs.Screen name="Organise" component={OrganiseScreen} />
    </Tabs.Navigator>
  );
}
