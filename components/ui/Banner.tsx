import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  /** A "danger" banner is announced as an alert. Use it for a failed save. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'primary', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const defaultIcon = tone === 'danger' || tone === 'warning' ? CircleAlert : Info;

  // VoiceOver and TalkBack do not announce a view because it has the alert role.
  useEffect(() => {
    if (tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      style={[styles.banner, { backgroundColor: colors[tone].soft }]}
    >
      <Icon icon={icon ?? defaultIcon} color={tone} />
      <View style={styles.text}>
        {!!title && (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption">{message}</Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.sm },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
