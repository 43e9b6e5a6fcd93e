import type { Bounds, Position } from '@/types/api';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const EARTH_CIRCUMFERENCE_METRES = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, from (0, 0) in the north-west to (1, 1). Multiply by 2 ** zoom for tile coordinates. */
export function projectPosition({ lat, lng }: Position): Point {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Position {
  return { lat: Math.atan(Math.sinh(2 * Math.PI * (0.5 - y))) / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}

/** The position under screenPoint on a north-up map of the given size that shows bounds. */
export function unprojectScreenPoint(screenPoint: Point, bounds: Bounds, size: Size): Position {
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southEast = projectPosition({ lat: bounds.south, lng: bounds.east });
  return unprojectPoint({
    x: northWest.x + ((southEast.x - northWest.x) * screenPoint.x) / size.width,
    y: northWest.y + ((southEast.y - northWest.y) * screenPoint.y) / size.height,
  });
}

/** The length in metres of the parallel at lat, which one unit of projectPosition spans there. */
export function measureParallelMetres(lat: number): number {
  return EARTH_CIRCUMFERENCE_METRES * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** A planar approximation for distances within a region. */
export function measureDistanceMetres(from: Position, to: Position): number {
  const fromPoint = projectPosition(from);
  const toPoint = projectPosition(to);
  const projectedDistance = Math.hypot(toPoint.x - fromPoint.x, toPoint.y - fromPoint.y);
  return projectedDistance * measureParallelMetres((from.lat + to.lat) / 2);
}

/** The width of the world in points at a MapLibre zoom level. */
export function calculateWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

/** What a north-up map of the given size shows around centre. */
export function calculateViewBounds(centre: Position, zoom: number, size: Size): Bounds {
  const { x, y } = projectPosition(centre);
  const halfWidth = size.width / 2 / calculateWorldSize(zoom);
  const halfHeight = size.height / 2 / calculateWorldSize(zoom);
  const { lat: north, lng: west } = unprojectPoint({ x: Math.max(x - halfWidth, 0), y: y - halfHeight });
  const { lat: south, lng: east } = unprojectPoint({ x: Math.min(x + halfWidth, 1), y: y + halfHeight });
  return { west, south, east, north };
}
