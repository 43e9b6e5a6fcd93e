import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findNearest, measureDistance, readExtract, sampleWay, toPosition } from './osm-extract';
import type { OsmWay, Point, Tags } from './osm-extract';

const ATTRIBUTION = 'Derived from OpenStreetMap. © OpenStreetMap contributors, ODbL 1.0.';
const MAIN_ROADS = ['primary', 'secondary', 'tertiary'];
const SIDE_STREETS = ['residential', 'unclassified', 'pedestrian'];
const PATHS = ['cycleway', 'footway'];

const COLUMN_SPACING_M = 30;
const KERB_OFFSET_M = 6.5;
const CIRCUIT_CELL_SIZE_M = 200;
const MIN_COLUMNS_PER_CIRCUIT = 8;
const MAX_ROADSIDE_DISTANCE_M = 20;

const { nodes, ways } = readExtract(join(__dirname, 'helsinki-centre.osm.pbf'));
const highways = ways.filter(({ tags }) => tags.highway && !tags.tunnel && !tags.indoor && !tags.area);
const addresses = nodes.filter(({ tags }) => /^\d+$/.test(tags['addr:housenumber'] ?? ''));
const streetPoints = highways
  .filter(({ tags }) => tags.name)
  .flatMap((way) => sampleWay(way, 10, 0).map((point) => ({ ...point, tags: way.tags })));

function selectNodes(isMatch: (tags: Tags) => boolean): Point[] {
  return nodes.filter(({ tags }) => isMatch(tags));
}

function selectHighways(classes: string[]): OsmWay[] {
  return highways.filter(({ tags }) => classes.includes(tags.highway ?? ''));
}

/** Returns the mapped lamps, and further columns along the streets and lit paths that have none. */
function generateColumns(): Point[] {
  const columns = selectNodes((tags) => tags.highway === 'street_lamp');
  const streets = selectHighways([...MAIN_ROADS, ...SIDE_STREETS]);
  const litPaths = selectHighways(PATHS).filter(({ tags }) => tags.lit === 'yes');
  const addColumns = (candidates: Point[], minGapM: number): void => {
    for (const point of candidates) {
      if (columns.every((column) => measureDistance(point, column) >= minGapM)) columns.push(point);
    }
  };
  addColumns(
    streets.flatMap((way) => sampleWay(way, COLUMN_SPACING_M, KERB_OFFSET_M)),
    20,
  );
  // Only the points midway between two columns are far enough from both, so the second side is staggered.
  addColumns(
    streets.flatMap((way) => sampleWay(way, 1, -KERB_OFFSET_M)),
    19,
  );
  addColumns(
    litPaths.flatMap((way) => sampleWay(way, 5, 2)),
    24,
  );
  return columns;
}

/** Puts a feeder pillar beside the most central column of each grid cell that has enough columns. */
function generatePillars(columns: Point[]): Point[] {
  const columnsByCell = new Map<string, Point[]>();
  for (const column of columns) {
    const cell = [column.x, column.y].map((metres) => Math.floor(metres / CIRCUIT_CELL_SIZE_M)).join();
    columnsByCell.set(cell, [...(columnsByCell.get(cell) ?? []), column]);
  }
  return [...columnsByCell.values()]
    .filter((members) => members.length >= MIN_COLUMNS_PER_CIRCUIT)
    .map((members) => {
      const calculateMean = (axis: keyof Point): number =>
        members.reduce((sum, member) => sum + member[axis], 0) / members.length;
      const column = findNearest({ x: calculateMean('x'), y: calculateMean('y') }, members);
      return { x: column.x + 5, y: column.y + 5 };
    });
}

interface Location extends Point {
  street: string;
  description: string;
  setting: 'main_road' | 'side_street' | 'path';
}

function describeLocation(point: Point): Location {
  const streetPoint = findNearest(point, streetPoints);
  const street = streetPoint.tags.name ?? '';
  if (measureDistance(point, streetPoint) > MAX_ROADSIDE_DISTANCE_M) {
    return { ...point, street, description: 'on the footpath', setting: 'path' };
  }
  const address = findNearest(point, addresses);
  const isOutsideAddress =
    address.tags['addr:street'] === street && measureDistance(point, address) < COLUMN_SPACING_M;
  return {
    ...point,
    street,
    description: isOutsideAddress ? `outside ${address.tags['addr:housenumber']}` : '',
    setting: MAIN_ROADS.includes(streetPoint.tags.highway ?? '') ? 'main_road' : 'side_street',
  };
}

/** Numbers the assets street by street, from north-west to south-east. */
function buildAssets(
  type: string,
  prefix: string,
  points: Point[],
): (Location & { type: string; reference: string })[] {
  const digitCount = String(points.length).length;
  return points
    .map(describeLocation)
    .sort((a, b) => a.street.localeCompare(b.street, 'fi') || a.x - a.y - (b.x - b.y))
    .map((location, index) => ({
      ...location,
      type,
      reference: `${prefix}-${String(index + 1).padStart(digitCount, '0')}`,
    }));
}

const columns = generateColumns();
const pillars = buildAssets('pillar', 'FP', generatePillars(columns));
// Pillars come first, because the seed command creates assets in file order and columns refer to them.
const lines = [
  ...pillars,
  ...buildAssets('column', 'LC', columns),
  ...buildAssets(
    'bollard',
    'BL',
    selectNodes((tags) => tags.barrier === 'bollard'),
  ),
  ...buildAssets(
    'sign',
    'SG',
    selectNodes((tags) => tags.highway === 'bus_stop'),
  ),
  ...buildAssets(
    'tree',
    'TR',
    selectNodes((tags) => tags.natural === 'tree'),
  ),
  ...buildAssets(
    'manhole',
    'MH',
    selectNodes((tags) => tags.manhole !== undefined),
  ),
].map((asset) =>
  JSON.stringify({
    type: asset.type,
    reference: asset.reference,
    ...toPosition(asset),
    street: asset.street,
    location: asset.description || undefined,
    ...(asset.type === 'column' && {
      setting: asset.setting,
      circuit: findNearest(asset, pillars).reference,
    }),
  }),
);

writeFileSync(
  join(__dirname, 'inventory.json'),
  `{"attribution":${JSON.stringify(ATTRIBUTION)},"assets":[\n${lines.join(',\n')}\n]}\n`,
);
console.log(`Wrote ${lines.length} assets to inventory.json`);
