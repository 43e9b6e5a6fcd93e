import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import type { Colors } from '@/constants/design/colors';

import {
  DETAIL_ZOOM,
  DOT_RADIUS,
  DOT_STROKE_WIDTH,
  fonts,
  RING_SEGMENT_COUNT,
  type PointSourceId,
  sourceIds,
} from './constants';

/** The global state property that is true while a selection dims the other markers. */
export const IS_DIMMED_STATE = 'isDimmed';

const backgroundOpacity: ExpressionSpecification = [
  'case',
  ['to-boolean', ['global-state', IS_DIMMED_STATE]],
  0.45,
  1,
];
const isMarker: ExpressionSpecification = ['has', 'status'];
const isCluster: ExpressionSpecification = ['has', 'assetCount'];
const isOk: ExpressionSpecification = ['==', ['get', 'status'], 'ok'];
const alwaysShowIcon = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

function buildMarkerLayers(
  source: PointSourceId,
  colors: Colors,
  opacity: ExpressionSpecification | number,
): LayerSpecification[] {
  return [
    {
      id: `${source}-dot`,
      type: 'circle',
      source,
      maxzoom: DETAIL_ZOOM,
      filter: isOk,
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 15, 3.2, 17, DOT_RADIUS],
        'circle-color': colors.success.fill,
        'circle-opacity': opacity,
        'circle-stroke-color': colors.surface,
        'circle-stroke-opacity': opacity,
        'circle-stroke-width': DOT_STROKE_WIDTH,
      },
    },
    {
      id: `${source}-status`,
      type: 'symbol',
      source,
      maxzoom: DETAIL_ZOOM,
      filter: ['all', isMarker, ['!', isOk]],
      layout: {
        ...alwaysShowIcon,
        'icon-image': ['concat', 'status/', ['get', 'status']],
        'icon-size': ['interpolate', ['linear'], ['zoom'], 15, 0.8, 16, 1],
      },
      paint: { 'icon-opacity': opacity },
    },
    {
      id: `${source}-type`,
      type: 'symbol',
      source,
      minzoom: DETAIL_ZOOM,
      filter: isMarker,
      layout: {
        'icon-allow-overlap': true,
        'icon-image': ['concat', 'type/', ['get', 'status'], '/', ['get', 'icon']],
        // The image has a transparent margin for the status badge.
        'icon-padding': -8,
        'symbol-sort-key': ['case', isOk, 0, 1],
      },
      paint: { 'icon-opacity': opacity },
    },
  ];
}

function buildClusterLayers(source: PointSourceId, colors: Colors): LayerSpecification[] {
  const assetCount: ExpressionSpecification = ['get', 'assetCount'];
  const faultyCount: ExpressionSpecification = ['get', 'faultyCount'];
  const formatCount = (count: ExpressionSpecification): ExpressionSpecification => [
    'case',
    ['<', count, 1000],
    ['to-string', count],
    ['<', count, 10_000],
    ['concat', ['/', ['round', ['/', count, 100]], 10], 'k'],
    ['concat', ['round', ['/', count, 1000]], 'k'],
  ];
  const notOkCount: ExpressionSpecification = ['+', faultyCount, ['get', 'inWorkCount']];
  const countSegments = (count: ExpressionSpecification): ExpressionSpecification => [
    'round',
    ['/', ['*', count, RING_SEGMENT_COUNT], assetCount],
  ];
  const opacityPaint = { 'icon-opacity': backgroundOpacity, 'text-opacity': backgroundOpacity };
  const countLayout = { 'icon-allow-overlap': true, 'text-allow-overlap': true, 'text-font': fonts.semibold };
  return [
    {
      id: `${source}-cluster`,
      type: 'symbol',
      source,
      filter: isCluster,
      layout: {
        ...countLayout,
        'icon-image': ['concat', 'cluster/', countSegments(faultyCount), '/', countSegments(notOkCount)],
        'icon-size': ['step', assetCount, 0.72, 20, 0.82, 100, 0.92, 1000, 1],
        'text-field': formatCount(assetCount),
        'text-size': 13,
      },
      paint: { ...opacityPaint, 'text-color': colors.text },
    },
    {
      id: `${source}-fault-count`,
      type: 'symbol',
      source,
      filter: ['all', isCluster, ['>', faultyCount, 0]],
      layout: {
        ...countLayout,
        'icon-image': ['concat', 'badge/', ['length', formatCount(faultyCount)]],
        'icon-offset': [16.5, -16.5],
        'text-field': formatCount(faultyCount),
        'text-offset': [1.5, -1.5],
        'text-size': 11,
      },
      paint: { ...opacityPaint, 'text-color': colors.textOnFill },
    },
  ];
}

export const markerLayerIds = [sourceIds.assets, sourceIds.selection].flatMap((source) => [
  `${source}-dot`,
  `${source}-status`,
  `${source}-type`,
]);

export const clusterLayerIds = [`${sourceIds.assets}-cluster`, `${sourceIds.cells}-cluster`];

export function buildInventoryLayers(colors: Colors): LayerSpecification[] {
  const isOutdated: ExpressionSpecification = ['to-boolean', ['feature-state', 'isOutdated']];
  return [
    // Layers higher in this list lose collisions, so a reference never covers a marker.
    {
      id: 'reference',
      type: 'symbol',
      source: sourceIds.assets,
      minzoom: DETAIL_ZOOM,
      layout: {
        'text-field': ['get', 'reference'],
        'text-font': fonts.semibold,
        // In ems. It clears the ring of a focused marker.
        'text-radial-offset': 2.2,
        'text-size': 11,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      },
      paint: { 'text-color': colors.text, 'text-halo-color': colors.map.land, 'text-halo-width': 1.5 },
    },
    ...buildMarkerLayers(sourceIds.assets, colors, ['case', isOutdated, 0, backgroundOpacity]),
    ...buildClusterLayers(sourceIds.assets, colors),
    ...buildClusterLayers(sourceIds.cells, colors),
    ...buildMarkerLayers(sourceIds.selection, colors, 1),
  ];
}
