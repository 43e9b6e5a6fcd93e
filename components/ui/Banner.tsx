import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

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

/** The action moves below the text rather than make it narrower than this, at the default text size. */
const MIN_TEXT_WIDTH = 150;

export function Banner({ message, title, tone = 'primary', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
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
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.sm },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
