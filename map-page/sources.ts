import type { Feature, FeatureCollection, GeoJsonProperties, Point } from 'geojson';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

import type { Colors } from '@/constants/design/colors';
import { calculateWorldSize, measureParallelMetres } from '@/lib/geometry/mercator';

import type { CellMarker, MeasuredPosition } from './messages';
import { buildPointLayers, pointSources } from './style/buildStyle';
import { MAX_ZOOM, type PointSourceId } from './style/constants';

export type SetFeatures = (sourceId: PointSourceId, features: Feature[]) => void;

/**
 * Adds each source when it first has a feature. Even an empty source makes MapLibre's worker load every tile
 * that comes into view, and each reply draws a frame.
 */
export function createFeatureSetter(map: MapLibreMap, colors: Colors): SetFeatures {
  const layers = buildPointLayers(colors);
  const featureCounts = new Map<PointSourceId, number>();

  function addLayers(sourceId: PointSourceId): void {
    layers.forEach((layer, index) => {
      if ('source' in layer && layer.source === sourceId) {
        const layerAbove = layers.slice(index + 1).find(({ id }) => map.getLayer(id));
        map.addLayer(layer, layerAbove?.id);
      }
    });
  }

  return (sourceId, features) => {
    // Emptying a source that is already empty would still reload and redraw its tiles.
    if (features.length === 0 && !featureCounts.get(sourceId)) {
      return;
    }
    featureCounts.set(sourceId, features.length);
    const data: FeatureCollection = { type: 'FeatureCollection', features };
    const source = map.getSource<GeoJSONSource>(sourceId);
    if (source) {
      void source.setData(data);
    } else {
      map.addSource(sourceId, { type: 'geojson', data, ...pointSources[sourceId] });
      addLayers(sourceId);
    }
  };
}

export function createPointFeature(lng: number, lat: number, properties: GeoJsonProperties): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

export function createCellFeature([lng, lat, assetCount, faultyCount, inWorkCount]: CellMarker): Feature {
  return createPointFeature(lng, lat, { assetCount, faultyCount, inWorkCount });
}

export function createPositionFeature({ lat, lng, accuracyMetres = 0 }: MeasuredPosition): Feature {
  const radiusAtMaxZoom = (accuracyMetres / measureParallelMetres(lat)) * calculateWorldSize(MAX_ZOOM);
  return createPointFeature(lng, lat, { radiusAtMaxZoom });
}
