import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapTap } from '@/map-page/messages';
import type { Position } from '@/types/api';

import { useMapController } from '../data/useMapController';
import { useTrackPositions } from '../data/useTrackPositions';
import { AssetMarkers } from './AssetMarkers';
import { MapCanvas } from './MapCanvas';

/** Close enough to tell the sides of a street apart and to read the neighbours' references. */
const PICKER_ZOOM = 17.6;
/** About a centimetre. */
const COORDINATE_DECIMAL_COUNT = 7;

interface PositionPickerProps {
  value: Position | undefined;
  /** Where the map opens while there is no value. */
  initialCentre?: Position;
  onChange: (position: Position) => void;
  /** Drawn as a circle around the pin. */
  accuracyMetres?: number;
}

/** A map on which a tap places a pin. It fills its parent. */
export function PositionPicker({ value, initialCentre, onChange, accuracyMetres }: PositionPickerProps) {
  const centre = value ?? initialCentre;
  const controller = useMapController(centre && { kind: 'centre', centre, zoom: PICKER_ZOOM });
  const { lat, lng } = value ?? {};
  const overlay = useMemo(
    () => ({ pin: lat === undefined || lng === undefined ? undefined : { lat, lng, accuracyMetres } }),
    [lat, lng, accuracyMetres],
  );
  useTrackPositions(controller, 'reveal', value ? [value] : []);

  function handleTap({ position }: MapTap): void {
    const roundCoordinate = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
    onChange({ lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) });
  }

  return (
    <View style={styles.container}>
      <MapCanvas controller={controller} overlay={overlay} onTap={handleTap} />
      <AssetMarkers controller={controller} hidesNotices />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
