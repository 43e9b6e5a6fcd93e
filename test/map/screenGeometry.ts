import { calculateBounds, calculateCentre } from '@/lib/geometry/bounds';
import {
  calculateWorldSize,
  measureDistanceMetres,
  measureParallelMetres,
  type Point,
  projectPosition,
  unprojectPoint,
} from '@/lib/geometry/mercator';
import type { Viewport } from '@/map-page/messages';
import type { Position } from '@/types/api';

/** Where a map with viewport draws position, in points from its top left corner. */
export function projectToScreen(position: Position, { centre, zoom, size }: Viewport): Point {
  const worldSize = calculateWorldSize(zoom);
  const point = projectPosition(position);
  const centrePoint = projectPosition(centre);
  return {
    x: size.width / 2 + (point.x - centrePoint.x) * worldSize,
    y: size.height / 2 + (point.y - centrePoint.y) * worldSize,
  };
}

export function offsetPosition(origin: Position, eastMetres: number, northMetres: number): Position {
  const { x, y } = projectPosition(origin);
  const metresPerUnit = measureParallelMetres(origin.lat);
  return unprojectPoint({ x: x + eastMetres / metresPerUnit, y: y - northMetres / metresPerUnit });
}

/** A circle that passes marginMetres outside the bounding box of positions. */
export function buildLoopAround(positions: Position[], marginMetres = 12, vertexCount = 24): Position[] {
  const bounds = calculateBounds(positions);
  const centre = calculateCentre(bounds);
  const radius = measureDistanceMetres(centre, { lat: bounds.north, lng: bounds.east }) + marginMetres;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return offsetPosition(centre, radius * Math.cos(angle), radius * Math.sin(angle));
  });
}
