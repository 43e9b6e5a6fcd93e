import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import type { MapColors } from '@/constants/design/colors';

import { fonts, sourceIds } from './constants';

const source = sourceIds.streets;

/** Line widths in points at zoom 12, 16 and 20. */
type Widths = readonly [number, number, number];

const widthsByRoadClass = {
  service: [0, 3.5, 36],
  minor: [0.6, 9, 90],
  major: [1.6, 14, 130],
} satisfies Record<string, Widths>;

function interpolateWidth([low, middle, high]: Widths, extraWidth = 0): ExpressionSpecification {
  const stops = [12, low + extraWidth / 4, 16, middle + extraWidth, 20, high + extraWidth];
  return ['interpolate', ['exponential', 1.7], ['zoom'], ...stops];
}

function buildFillLayer(sourceLayer: string, color: string, opacity = 1): LayerSpecification {
  const paint = { 'fill-color': color, 'fill-opacity': opacity };
  return { id: sourceLayer, type: 'fill', source, 'source-layer': sourceLayer, paint };
}

function buildRoadLayers(colors: MapColors, part: 'casing' | 'surface'): LayerSpecification[] {
  return Object.entries(widthsByRoadClass).map(([roadClass, widths]) => {
    const surfaceColor = roadClass === 'major' ? colors.majorRoad : colors.road;
    return {
      id: `road-${roadClass}-${part}`,
      type: 'line',
      source,
      'source-layer': 'road',
      filter: ['==', ['get', 'class'], roadClass],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint:
        part === 'casing'
          ? { 'line-color': colors.casing, 'line-width': interpolateWidth(widths, 2) }
          : { 'line-color': surfaceColor, 'line-width': interpolateWidth(widths) },
    };
  });
}

/**
 * The muted street map, from the layers that tile-profile/process.lua writes. The land is the page's
 * background colour, because a background layer would shade every pixel in every frame.
 */
export function buildBaseLayers(colors: MapColors): LayerSpecification[] {
  const labelPaint = { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2 };
  return [
    buildFillLayer('square', colors.road, 0.45),
    buildFillLayer('park', colors.park),
    buildFillLayer('water', colors.water),
    {
      id: 'waterway',
      type: 'line',
      source,
      'source-layer': 'waterway',
      paint: { 'line-color': colors.water, 'line-width': interpolateWidth([1, 4, 20]) },
    },
    {
      id: 'building',
      type: 'fill',
      source,
      'source-layer': 'building',
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': colors.casing,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 14, 0.2, 15.5, 1],
      },
    },
    {
      id: 'railway',
      type: 'line',
      source,
      'source-layer': 'railway',
      paint: {
        'line-color': colors.label,
        'line-opacity': 0.2,
        'line-width': interpolateWidth([0.6, 1.5, 8]),
      },
    },
    {
      id: 'path',
      type: 'line',
      source,
      'source-layer': 'road',
      filter: ['==', ['get', 'class'], 'path'],
      paint: { 'line-color': colors.road, 'line-width': interpolateWidth([0, 1.5, 14]) },
    },
    ...buildRoadLayers(colors, 'casing'),
    ...buildRoadLayers(colors, 'surface'),
    {
      id: 'road-label',
      type: 'symbol',
      source,
      'source-layer': 'road',
      minzoom: 14.5,
      filter: ['in', ['get', 'class'], ['literal', ['major', 'minor']]],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-field': ['get', 'name'],
        'text-font': fonts.regular,
        'text-size': ['interpolate', ['linear'], ['zoom'], 15, 11, 18, 14],
      },
      paint: labelPaint,
    },
    {
      id: 'place-label',
      type: 'symbol',
      source,
      'source-layer': 'place',
      maxzoom: 14.5,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': fonts.semibold,
        'text-size': 12,
        'text-padding': 16,
      },
      paint: labelPaint,
    },
  ];
}
