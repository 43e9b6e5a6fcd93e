import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { Colors } from '@/constants/design/colors';
import type { AssetStatus } from '@/types/api';

import { ARCHIVE_URL } from '../tileArchive';
import { buildBaseLayers } from './baseLayers';
import { MAX_ZOOM, type PointSourceId, sourceIds } from './constants';
import { buildInventoryLayers } from './markerLayers';

/** A feature is either a cell, which has countProperty, or a marker, which has a status. */
function sumStatus(countProperty: string, status: AssetStatus): ['+', ExpressionSpecification] {
  return ['+', ['coalesce', ['get', countProperty], ['case', ['==', ['get', 'status'], status], 1, 0]]];
}

const clusteredSource = {
  cluster: true,
  clusterRadius: 72,
  clusterMaxZoom: 14,
  clusterProperties: {
    assetCount: ['+', ['coalesce', ['get', 'assetCount'], 1]],
    faultyCount: sumStatus('faultyCount', 'faulty'),
    inWorkCount: sumStatus('inWorkCount', 'in_work'),
  },
};

export const pointSources: Record<PointSourceId, Omit<GeoJSONSourceSpecification, 'type' | 'data'>> = {
  [sourceIds.assets]: { ...clusteredSource, promoteId: 'assetId' },
  [sourceIds.cells]: clusteredSource,
  [sourceIds.selection]: {},
  [sourceIds.user]: {},
  [sourceIds.pin]: {},
};

function buildAccuracyLayer(source: PointSourceId, colors: Colors): LayerSpecification {
  return {
    id: `${source}-accuracy`,
    type: 'circle',
    source,
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAX_ZOOM,
        ['get', 'radiusAtMaxZoom'],
      ],
      'circle-color': colors.primary.fill,
      'circle-opacity': 0.15,
    },
  };
}

/** The layers of pointSources, from the lowest. */
export function buildPointLayers(colors: Colors): LayerSpecification[] {
  return [
    buildAccuracyLayer(sourceIds.user, colors),
    buildAccuracyLayer(sourceIds.pin, colors),
    {
      id: 'user',
      type: 'circle',
      source: sourceIds.user,
      paint: {
        'circle-radius': 7,
        'circle-color': colors.primary.fill,
        'circle-stroke-color': colors.textOnFill,
        'circle-stroke-width': 3,
      },
    },
    ...buildInventoryLayers(colors),
    {
      id: 'pin',
      type: 'symbol',
      source: sourceIds.pin,
      layout: {
        'icon-image': 'pin',
        'icon-anchor': 'bottom',
        'icon-offset': [0, 4],
        'icon-allow-overlap': true,
      },
    },
  ];
}

/** The street map alone. A point source and its layers are added with its first feature. */
export function buildStyle(colors: Colors): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { [sourceIds.streets]: { type: 'vector', url: ARCHIVE_URL } },
    layers: buildBaseLayers(colors.map),
  };
}
