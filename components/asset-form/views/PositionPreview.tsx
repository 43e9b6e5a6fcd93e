import { StyleSheet, View } from 'react-native';

import { MapFrame } from '@/components/map/views/MapFrame';
import { PositionPicker } from '@/components/map/views/PositionPicker';
import type { Position } from '@/types/api';

interface PositionPreviewProps {
  position: Position;
  accuracyMetres?: number;
  height: number;
}

/** A map with a pin. It takes no touches, so the page scrolls over it. */
export function PositionPreview({ position, accuracyMetres, height }: PositionPreviewProps) {
  return (
    <MapFrame height={height}>
      <View style={styles.inert}>
        <PositionPicker value={position} accuracyMetres={accuracyMetres} onChange={() => {}} />
      </View>
    </MapFrame>
  );
}

const styles = StyleSheet.create({ inert: { flex: 1, pointerEvents: 'none' } });
