import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { getTextColor, type TextColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

/** A decorative icon in a text colour. The control around it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'default' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={getTextColor(colors, color)} strokeWidth={size < 16 ? 2.4 : 2} />
    </View>
  );
});
