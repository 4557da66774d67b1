import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {type ScreenName, type TabParams, TABS} from '../features/navigation/routes';
import {TabBar} from '../widgets/tabs/TabBar';
import {NO_HEADER, Stack, stackScreen} from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

/** These open inside whichever tab asked, and keep the tab bar. Other screens cover it. */
const INSIDE_TABS: ScreenName[] = [
  'Offers',
  'Category',
  'Dermocosmetics',
  'Orders',
  'Addresses',
  'Help',
];

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export const TabNavigator = (): ReactNode => (
  <Tabs.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
    {TABS.map(tab => (
      <Tabs.Screen key={tab} name={`${tab}Tab`}>
        {() => (
          <Stack.Navigator screenOptions={NO_HEADER}>
            {[tab, ...INSIDE_TABS].map(stackScreen)}
          </Stack.Navigator>
        )}
      </Tabs.Screen>
    ))}
  </Tabs.Navigator>
);
