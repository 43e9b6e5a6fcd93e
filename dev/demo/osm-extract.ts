import { execFileSync } from 'node:child_process';

/** A position in metres east and north of the origin of longitude and latitude, true to scale near Helsinki. */
export interface Point {
  x: number;
  y: number;
}

export type Tags = Partial<Record<string, string>>;

export interface OsmNode extends Point {
  tags: Tags;
}

export interface OsmWay {
  points: Point[];
  tags: Tags;
}

type Coordinates = [lng: number, lat: number];

interface Feature {
  geometry: { type: 'Point'; coordinates: Coordinates } | { type: 'LineString'; coordinates: Coordinates[] };
  properties: Tags;
}

const METRES_PER_DEGREE_LAT = 111_415;
const METRES_PER_DEGREE_LNG = 55_510;

function toPoint([lng, lat]: Coordinates): Point {
  return { x: lng * METRES_PER_DEGREE_LNG, y: lat * METRES_PER_DEGREE_LAT };
}

export function toPosition({ x, y }: Point): { lat: number; lng: number } {
  return {
    lat: Number((y / METRES_PER_DEGREE_LAT).toFixed(6)),
    lng: Number((x / METRES_PER_DEGREE_LNG).toFixed(6)),
  };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function findNearest<Candidate extends Point>(point: Point, candidates: Candidate[]): Candidate {
  return candidates.reduce((nearest, candidate) =>
    measureDistance(point, candidate) < measureDistance(point, nearest) ? candidate : nearest,
  );
}

/** Returns a point every `spacingM` along a way, `offsetM` to the right of its centre line. */
export function sampleWay({ points }: OsmWay, spacingM: number, offsetM: number): Point[] {
  const samples: Point[] = [];
  let nextDistanceM = 0;
  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const lengthM = measureDistance(start, end);
    for (; nextDistanceM < lengthM; nextDistanceM += spacingM) {
      const [unitX, unitY] = [(end.x - start.x) / lengthM, (end.y - start.y) / lengthM];
      samples.push({
        x: start.x + unitX * nextDistanceM + unitY * offsetM,
        y: start.y + unitY * nextDistanceM - unitX * offsetM,
      });
    }
    nextDistanceM -= lengthM;
  });
  return samples;
}

export function readExtract(path: string): { nodes: OsmNode[]; ways: OsmWay[] } {
  const geoJson = execFileSync(
    'osmium',
    ['export', path, '--output-format=geojson', '--geometry-types=point,linestring'],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  for (const { geometry, properties } of (JSON.parse(geoJson) as { features: Feature[] }).features) {
    if (geometry.type === 'Point') {
      nodes.push({ ...toPoint(geometry.coordinates), tags: properties });
    } else {
      ways.push({ points: geometry.coordinates.map(toPoint), tags: properties });
    }
  }
  return { nodes, ways };
}
