import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
