import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from './routes';
import { AskStack } from './stacks/AskStack';
import { FestivalsStack } from './stacks/FestivalsStack';
import { GitaStack } from './stacks/GitaStack';
import { ListenStack } from './stacks/ListenStack';
import { TodayStack } from './stacks/TodayStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="TodayTab" component={TodayStack} />
      <Tabs.Screen name="FestivalsTab" component={FestivalsStack} />
      <Tabs.Screen name="AskTab" component={AskStack} />
      <Tabs.Screen name="ListenTab" component={ListenStack} />
      <Tabs.Screen name="GitaTab" component={GitaStack} />
    </Tabs.Navigator>
  );
}
