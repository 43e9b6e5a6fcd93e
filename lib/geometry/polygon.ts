import type { Position } from '@/types/api';

import { calculateBounds, containsPosition } from './bounds';

type Edge = readonly [start: Position, end: Position];

/** Edges are grouped into this many bands of latitude, so a point is tested against a few edges, not all. */
const BAND_COUNT = 64;

/** The signed number of edges that cross the ray from position to the east. */
function calculateWindingNumber({ lat, lng }: Position, edges: readonly Edge[]): number {
  let windingNumber = 0;
  for (const [start, end] of edges) {
    const isStartSouth = start.lat <= lat;
    const isEndSouth = end.lat <= lat;
    if (isStartSouth !== isEndSouth) {
      const crossingLng = start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng);
      if (crossingLng > lng) {
        windingNumber += isStartSouth ? 1 : -1;
      }
    }
  }
  return windingNumber;
}

/**
 * The items inside polygon, whose last vertex joins its first. Like the server, it uses the nonzero winding
 * rule, under which a loop that overshoots or is drawn twice still contains what it visibly encloses.
 */
export function selectInPolygon<Item extends Position>(
  items: readonly Item[],
  polygon: readonly Position[],
): Item[] {
  const bounds = calculateBounds(polygon);
  const bandHeight = (bounds.north - bounds.south) / BAND_COUNT;
  if (bandHeight <= 0) {
    return [];
  }
  const getBandIndex = (lat: number) =>
    Math.min(Math.floor((lat - bounds.south) / bandHeight), BAND_COUNT - 1);

  const edgesByBand = Array.from({ length: BAND_COUNT }, (): Edge[] => []);
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const lastBandIndex = getBandIndex(Math.max(start.lat, end.lat));
    for (
      let bandIndex = getBandIndex(Math.min(start.lat, end.lat));
      bandIndex <= lastBandIndex;
      bandIndex++
    ) {
      edgesByBand[bandIndex].push([start, end]);
    }
  });

  return items.filter(
    (item) =>
      containsPosition(bounds, item) &&
      calculateWindingNumber(item, edgesByBand[getBandIndex(item.lat)]) !== 0,
  );
}
