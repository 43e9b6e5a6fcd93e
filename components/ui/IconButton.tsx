import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, radii } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import type { TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** "soft" is a small filled circle, as for Close. "floating" sits on the map. */
  variant?: 'plain' | 'soft' | 'floating';
  color?: TextColor;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.target, variant === 'floating' && styles.floating, style]}
      {...touchableProps}
    >
      {variant === 'soft' ? (
        <View style={styles.circle}>
          <Icon icon={icon} size={18} color={color ?? 'secondary'} />
        </View>
      ) : (
        <Icon icon={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { ...floatingSurface, width: 52, height: 52, borderRadius: radii.md },
  circle: { padding: 9, borderRadius: radii.full, backgroundColor: colors.sunken },
}));
