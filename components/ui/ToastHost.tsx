import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { brandColors, colorsByScheme } from '@/constants/design/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useToastStore } from '@/contexts/ToastContext';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTIONS_MS = 10_000;

/** Clears the tab bar and the map's lowest button. */
const MIN_CLEARANCE = 72;

export function ToastHost() {
  const styles = useStyles();
  const { toast, hideToast, footerHeights } = useStore(useToastStore());

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.actions ? DURATION_WITH_ACTIONS_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const { message, tone = 'success', actions } = toast;
  const ToneIcon = tone === 'success' ? CircleCheck : CircleAlert;
  const marginBottom = Math.max(MIN_CLEARANCE, ...footerHeights) + spacing.sm;
  return (
    <Row
      role="status"
      testID="toast"
      gap="xs"
      style={[styles.toast, { marginBottom }, !actions && styles.passive]}
    >
      <View aria-hidden>
        <ToneIcon size={20} color={colorsByScheme.dark[tone].text} />
      </View>
      <Text variant="captionStrong" style={styles.message}>
        {message}
      </Text>
      {actions?.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            hideToast();
            onPress();
          }}
          style={styles.action}
        >
          <Text variant="captionStrong" style={styles.actionLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, padding: spacing.sm, color: brandColors.text },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionLabel: { color: brandColors.amber },
}));
