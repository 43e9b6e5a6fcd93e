import LassoSelect from 'lucide-react-native/icons/lasso-select';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface MapButtonsProps {
  onSelectArea: () => void;
  bottomInset?: number;
  /** Floating icon buttons, stacked above Select area. */
  children?: ReactNode;
}

export function MapButtons({ onSelectArea, bottomInset = 0, children }: MapButtonsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.stack, { right: insets.right + spacing.lg, marginBottom: bottomInset }]}>
      {children}
      <Button label="Select area" icon={LassoSelect} onPress={onSelectArea} style={styles.selectButton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ floatingSurface }) => ({
  // Clear of the attribution.
  stack: {
    position: 'absolute',
    bottom: spacing.xxl,
    alignItems: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
  selectButton: { minHeight: 52, borderRadius: radii.md, boxShadow: floatingSurface.boxShadow },
}));
