import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TAB_DEFINITIONS, TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_DEFINITIONS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
