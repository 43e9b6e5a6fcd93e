import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

import { RegisterModalContext, useModalTracker } from './useModalTracker';

interface SplitViewProps {
  list: ReactNode;
  /** Shown on a tablet only. On a phone the list opens the detail as a route. */
  detail: ReactNode;
}

/** If a rotation leaves no room for both panes while detail has a modal open, detail covers list until it closes. */
export function SplitView({ list, detail }: SplitViewProps) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { isModalOpen, registerModal } = useModalTracker();

  return (
    <View style={styles.container}>
      <View style={isTablet ? styles.listPane : styles.onlyPane}>{list}</View>
      {(isTablet || isModalOpen) && (
        <View style={[styles.detailPane, !isTablet && StyleSheet.absoluteFill]}>
          <RegisterModalContext value={registerModal}>{detail}</RegisterModalContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row' },
  onlyPane: { flex: 1 },
  listPane: { width: '45%', maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
  detailPane: { flex: 1, backgroundColor: colors.surface },
}));
