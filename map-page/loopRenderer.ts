import type { MapLibreMap } from 'maplibre-gl';

import type { Position } from '@/types/api';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/**
 * Returns a function that draws loops anchored to the map. They are SVG polygons, whose nonzero fill is exactly
 * the selected area; a MapLibre fill layer cannot draw a ring that crosses itself.
 */
export function createLoopRenderer(map: MapLibreMap): (loops: Position[][]) => void {
  const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
  svg.classList.add('loops');
  map.getCanvasContainer().append(svg);
  let currentLoops: Position[][] = [];

  function createPolygon(loop: Position[]): SVGPolygonElement {
    const polygon = document.createElementNS(SVG_NAMESPACE, 'polygon');
    const points = loop.map((position) => map.project(position));
    polygon.setAttribute('points', points.map(({ x, y }) => `${x},${y}`).join(' '));
    return polygon;
  }

  function drawLoops(loops: Position[][]): void {
    currentLoops = loops;
    svg.replaceChildren(...loops.map(createPolygon));
  }

  map.on('move', () => drawLoops(currentLoops));
  return drawLoops;
}
