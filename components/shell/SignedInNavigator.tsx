import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineNotice } from '@/components/sync/views/OfflineNotice';
import { ToastHost } from '@/components/ui/ToastHost';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLayout } from '@/hooks/useLayout';

import { NavigationRail } from './NavigationRail';

/** Applies until the offline notice is measured, so that screens do not jump. */
const ESTIMATED_NOTICE_HEIGHT = 24;

export function SignedInNavigator() {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [noticeHeight, setNoticeHeight] = useState(ESTIMATED_NOTICE_HEIGHT);
  // The offline notice is an inset, not a sibling above the screens, because KeyboardAvoidingView
  // assumes that its parent starts at the top of the window.
  const contentInsets = useMemo(
    () => ({ ...insets, left: isTablet ? 0 : insets.left, top: insets.top + (isOnline ? 0 : noticeHeight) }),
    [insets, isOnline, isTablet, noticeHeight],
  );

  return (
    <View style={styles.container}>
      {isTablet && <NavigationRail />}
      <View role="main" style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>
          {/* From iOS 26 a swipe anywhere goes back by default, which would interrupt a lasso or a map pan. */}
          <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
        </SafeAreaInsetsContext>
        {!isOnline && (
          <View style={[styles.offlineBar, { paddingTop: insets.top }]}>
            <View onLayout={(event) => setNoticeHeight(event.nativeEvent.layout.height)}>
              <OfflineNotice />
            </View>
          </View>
        )}
        <View style={[styles.toastLayer, { bottom: insets.bottom }]}>
          <ToastHost />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  content: { flex: 1 },
  offlineBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.warning.soft },
  toastLayer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
