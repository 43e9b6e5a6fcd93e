import simplify from 'simplify-js';

import type { Point } from './mercator';

/** The API's limit for a polygon. */
const MAX_VERTEX_COUNT = 2000;
const SIMPLIFY_TOLERANCE_POINTS = 0.5;
/** A narrower stroke is a tap or a line drawn by an unsteady finger. */
const MIN_WIDTH_POINTS = 10;

/** How far the stroke extends on both sides of the line from its start to its farthest point. */
function measureWidth(stroke: readonly Point[]): number {
  const offsets = stroke.map(({ x, y }) => ({ x: x - stroke[0].x, y: y - stroke[0].y }));
  const lengths = offsets.map(({ x, y }) => Math.hypot(x, y));
  const axisLength = Math.max(...lengths);
  if (axisLength === 0) {
    return 0;
  }
  const axis = offsets[lengths.indexOf(axisLength)];
  const distances = offsets.map(({ x, y }) => (x * axis.y - y * axis.x) / axisLength);
  return Math.max(...distances) - Math.min(...distances);
}

/** The vertices of the loop that a stroke in screen points draws, or undefined if it encloses no area. */
export function convertStrokeToLoop(stroke: Point[]): Point[] | undefined {
  let tolerance = SIMPLIFY_TOLERANCE_POINTS;
  let loop = simplify(stroke, tolerance);
  while (loop.length > MAX_VERTEX_COUNT) {
    tolerance *= 2;
    loop = simplify(stroke, tolerance);
  }
  return loop.length >= 3 && measureWidth(loop) >= MIN_WIDTH_POINTS ? loop : undefined;
}
