import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

interface SplitViewProps {
  list: ReactNode;
  /** Shown on a tablet only. On a phone the list opens the detail as a route. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <View style={styles.container}>
      <View style={isTablet ? styles.listPane : styles.onlyPane}>{list}</View>
      {isTablet && <View style={styles.detailPane}>{detail}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row' },
  onlyPane: { flex: 1 },
  listPane: { width: '45%', maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
  detailPane: { flex: 1, backgroundColor: colors.surface },
}));
