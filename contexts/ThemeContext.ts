import createContextHook from '@nkzw/create-context-hook';
import { useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, themes } from '@/constants/design/theme';
import { useStoredChoice } from '@/hooks/useStoredChoice';

const schemePreferences = ['system', 'light', 'dark'] as const;

export type SchemePreference = (typeof schemePreferences)[number];

export const [ThemeProvider, useTheme] = createContextHook(() => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [schemePreference, setSchemePreference] = useStoredChoice('color-scheme', schemePreferences);
  const theme = themes[schemePreference === 'system' ? systemScheme : schemePreference];

  return useMemo(
    () => ({ ...theme, schemePreference, setSchemePreference }),
    [theme, schemePreference, setSchemePreference],
  );
});

/** Returns a hook that gives the styles of the current scheme. Each scheme's styles are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
