import { Tabs } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';

import { TabBar } from './TabBar';

export function TabNavigator() {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => (isTablet ? insets : { ...insets, bottom: 0 }), [insets, isTablet]);

  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={() => (isTablet ? null : <TabBar insets={insets} />)}
      />
    </SafeAreaInsetsContext>
  );
}
