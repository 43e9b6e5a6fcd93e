import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/design/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

interface MapNoticeProps {
  message: string;
  /** Without an icon the notice shows a spinner. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** A one-line message that floats on a map. */
export function MapNotice({ message, icon, tone = 'neutral', action, onDismiss }: MapNoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row aria-live="polite" style={[styles.notice, !action && !onDismiss && styles.passive]}>
      {icon ? (
        <Icon icon={icon} size={18} color={tone} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary.text} />
      )}
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          color="tertiary"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  notice: { ...floatingSurface, maxWidth: '100%', paddingHorizontal: spacing.md, borderRadius: radii.md },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.xs },
  dismissButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
