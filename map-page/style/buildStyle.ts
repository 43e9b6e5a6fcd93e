import type { GeoJSONSourceSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Colors } from '@/constants/design/colors';

import { ARCHIVE_URL } from '../tileArchive';
import { buildBaseLayers } from './baseLayers';
import { MAX_ZOOM, type SourceId, sourceIds } from './constants';
import { buildInventoryLayers } from './markerLayers';

const emptySource: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
};

const clusteredSource = { ...emptySource, cluster: true, clusterRadius: 72, clusterMaxZoom: 14 };

function buildAccuracyLayer(source: SourceId, colors: Colors): LayerSpecification {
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

export function buildStyle(colors: Colors): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [sourceIds.streets]: { type: 'vector', url: ARCHIVE_URL },
      [sourceIds.assets]: {
        ...clusteredSource,
        promoteId: 'assetId',
        clusterProperties: {
          assetCount: ['+', 1],
          faultyCount: ['+', ['case', ['==', ['get', 'status'], 'faulty'], 1, 0]],
          inWorkCount: ['+', ['case', ['==', ['get', 'status'], 'in_work'], 1, 0]],
        },
      },
      [sourceIds.cells]: {
        ...clusteredSource,
        clusterProperties: {
          assetCount: ['+', ['get', 'assetCount']],
          faultyCount: ['+', ['get', 'faultyCount']],
          inWorkCount: ['+', ['get', 'inWorkCount']],
        },
      },
      [sourceIds.selection]: emptySource,
      [sourceIds.user]: emptySource,
      [sourceIds.pin]: emptySource,
    },
    layers: [
      ...buildBaseLayers(colors.map),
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
    ],
  };
}
