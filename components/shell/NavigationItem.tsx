import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import type { Destination } from './useDestinations';

interface NavigationItemProps {
  destination: Destination;
  isActive: boolean;
  iconColor: string;
  labelColor: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

const MAX_BADGE_COUNT = 99;
const MAX_LABEL_SCALE = 1.3;

export function NavigationItem({
  destination,
  isActive,
  iconColor,
  labelColor,
  onPress,
  style,
}: NavigationItemProps) {
  const { colors } = useTheme();
  const { label, icon: DestinationIcon } = destination;
  const badge = destination.badge?.count ? destination.badge : undefined;

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badge ? `${label}, ${badge.count} ${badge.description}` : label}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <View aria-hidden>
        <DestinationIcon size={22} color={iconColor} strokeWidth={1.8} />
      </View>
      <Text
        variant={isActive ? 'smallStrong' : 'small'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ color: labelColor }}
      >
        {label}
      </Text>
      {badge && (
        <View style={styles.badgeAnchor}>
          <View style={[styles.badge, { backgroundColor: colors[badge.tone].fill }]}>
            <Text variant="smallStrong" color="onFill" maxFontSizeMultiplier={1}>
              {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  badgeAnchor: {
    position: 'absolute',
    top: 2,
    left: '50%',
    width: 40,
    marginLeft: 3,
    alignItems: 'flex-start',
  },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
});
