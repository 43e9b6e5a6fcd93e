import { useEffect } from 'react';

import type { Position } from '@/types/api';

import { useMapController } from '../data/useMapController';
import { useMarkerFactory } from '../data/useMarkerFactory';
import { useTrackPositions } from '../data/useTrackPositions';
import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';

interface PointsMapProps {
  points: readonly (Position & { reference?: string; type_id?: string })[];
  height: number;
}

/** Fits and clusters positions that are not stored assets, such as the rows of an import. */
export function PointsMap({ points, height }: PointsMapProps) {
  const controller = useMapController();
  useTrackPositions(controller, 'fit', points);
  const createMarker = useMarkerFactory();

  useEffect(() => {
    controller.setMarkers(
      points.map((point, index) =>
        createMarker({ reference: '', type_id: '', ...point, id: `point-${index}`, status: 'ok' }),
      ),
    );
  }, [controller, createMarker, points]);

  return (
    <MapFrame height={height}>
      <MapCanvas controller={controller} isMovable={false} />
    </MapFrame>
  );
}
