import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useCurrentGym } from '@/shared/gyms/currentGym';
import { TabBar, tabs } from './TabBar';

/** The four tabs, or `withoutGym` in their place until there is a gym to climb in. */
export function TabsLayout({ withoutGym }: { withoutGym: ReactNode }): ReactNode {
  if (!useCurrentGym()) return withoutGym;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
