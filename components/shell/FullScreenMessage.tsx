import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** The background of a state that is shown without navigation. */
export function FullScreenMessage({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.canvas }}>{children}</View>
  );
}
