import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** The rounded box of a map inside a scrolling page. */
export function MapFrame({ height, children }: { height: number; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, borderWidth: 1, borderColor: colors.border },
}));
