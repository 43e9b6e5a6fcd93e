import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineNotice } from '@/components/sync/views/OfflineNotice';
import { ToastHost } from '@/components/ui/ToastHost';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';

import { NavigationRail } from './NavigationRail';

/** Clears the tab bar and pinned footers. */
const TOAST_BOTTOM_OFFSET = 80;

export function SignedInNavigator() {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // The rail and the offline notice each take over the inset on their side.
  const contentInsets = useMemo(
    () => ({ ...insets, left: isTablet ? 0 : insets.left, top: isOnline ? insets.top : 0 }),
    [insets, isOnline, isTablet],
  );

  return (
    <View style={styles.container}>
      {isTablet && <NavigationRail />}
      <View role="main" style={styles.content}>
        {!isOnline && (
          <View style={[styles.offlineBar, { paddingTop: insets.top }]}>
            <OfflineNotice />
          </View>
        )}
        <SafeAreaInsetsContext value={contentInsets}>
          <Stack screenOptions={{ headerShown: false }} />
        </SafeAreaInsetsContext>
        <View style={[styles.toastLayer, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
          <ToastHost />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  content: { flex: 1 },
  offlineBar: { backgroundColor: colors.warning.soft },
  toastLayer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
