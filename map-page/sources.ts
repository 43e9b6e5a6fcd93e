import type { Feature, GeoJsonProperties, Point } from 'geojson';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

import { calculateWorldSize, measureParallelMetres } from '@/lib/geometry/mercator';

import type { CellMarker, MeasuredPosition } from './messages';
import { MAX_ZOOM, type SourceId, sourceIds } from './style/constants';

const featureCounts = new Map<SourceId, number>();

export function createPointFeature(lng: number, lat: number, properties: GeoJsonProperties): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

export function getGeoJsonSource(map: MapLibreMap, sourceId: SourceId): GeoJSONSource {
  return map.getSource(sourceId) as GeoJSONSource;
}

export function setFeatures(map: MapLibreMap, sourceId: SourceId, features: Feature[]): void {
  // Emptying a source that is already empty would still reload and redraw its tiles.
  if (features.length > 0 || featureCounts.get(sourceId)) {
    featureCounts.set(sourceId, features.length);
    void getGeoJsonSource(map, sourceId).setData({ type: 'FeatureCollection', features });
  }
}

export function drawCells(map: MapLibreMap, cells: CellMarker[]): void {
  const features = cells.map(([lng, lat, assetCount, faultyCount, inWorkCount]) =>
    createPointFeature(lng, lat, { assetCount, faultyCount, inWorkCount }),
  );
  setFeatures(map, sourceIds.cells, features);
}

function createPositionFeature({ lat, lng, accuracyMetres = 0 }: MeasuredPosition): Feature {
  const radiusAtMaxZoom = (accuracyMetres / measureParallelMetres(lat)) * calculateWorldSize(MAX_ZOOM);
  return createPointFeature(lng, lat, { radiusAtMaxZoom });
}

export function drawPosition(
  map: MapLibreMap,
  sourceId: 'user' | 'pin',
  position: MeasuredPosition | undefined,
): void {
  setFeatures(map, sourceId, position ? [createPositionFeature(position)] : []);
}
