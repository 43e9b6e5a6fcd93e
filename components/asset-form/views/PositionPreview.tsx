import { View } from 'react-native';

import { PositionPicker } from '@/components/map/views/PositionPicker';
import { radii } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Position } from '@/types/api';

interface PositionPreviewProps {
  position: Position;
  accuracyMetres?: number;
  height: number;
}

/** A map with a pin that takes no touches, so the page scrolls over it. */
export function PositionPreview({ position, accuracyMetres, height }: PositionPreviewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      <PositionPicker value={position} accuracyMetres={accuracyMetres} onChange={() => {}} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
