import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type Tab } from '@/components/ui/TabBar';

import { HIDDEN_TAB_BAR_STYLE } from './useHiddenTabBar';

const TABS: Tab[] = [
  { name: 'index', label: 'Forms', icon: 'document-text-outline', selectedIcon: 'document-text' },
  { name: 'templates', label: 'Templates', icon: 'albums-outline', selectedIcon: 'albums' },
  { name: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

function renderTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  if (
    Object.values(descriptors).some(({ options }) => options.tabBarStyle === HIDDEN_TAB_BAR_STYLE)
  ) {
    return null;
  }
  return (
    <TabBar
      tabs={TABS}
      selectedIndex={state.index}
      onSelect={({ name }) => navigation.navigate(name)}
    />
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
