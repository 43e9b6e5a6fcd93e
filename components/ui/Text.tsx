import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '@/constants/design/colors';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/constants/design/tokens';
import { useTheme } from '@/contexts/ThemeContext';

export type TextColor = 'default' | 'secondary' | 'tertiary' | 'onFill' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'default', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: getTextColor(colors, color) }, style]}
      {...textProps}
    />
  );
}

export function getTextColor(colors: Colors, color: TextColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'tertiary':
      return colors.textTertiary;
    case 'onFill':
      return colors.textOnFill;
    default:
      return colors[color].text;
  }
}
