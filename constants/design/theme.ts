import type { ViewStyle } from 'react-native';

import { type Colors, colorsByScheme, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Lifts a surface off the map or page: a shadow in the light scheme, only a border in the dark one. */
  floatingSurface: ViewStyle;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    scheme,
    colors,
    floatingSurface: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      boxShadow: scheme === 'light' ? '0 4px 16px rgba(15, 23, 42, 0.12)' : undefined,
    },
  };
}

export const themes: Record<ColorScheme, Theme> = { light: createTheme('light'), dark: createTheme('dark') };
