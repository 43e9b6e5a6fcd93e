import type { Bounds } from '@/types/api';

import type { TileArchiveStorage } from './mapDependencies';

/** A PMTiles version 3 header holds west, south, east and north here, as little-endian 32-bit integers. */
const BOUNDS_OFFSET = 102;
const BOUNDS_LENGTH = 16;
const UNITS_PER_DEGREE = 10_000_000;

/** The area covered by the archive that ships with the app. */
export async function readBundledBounds(archives: Pick<TileArchiveStorage, 'readRange'>): Promise<Bounds> {
  const bytes = await archives.readRange(undefined, BOUNDS_OFFSET, BOUNDS_LENGTH);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [west, south, east, north] = [0, 4, 8, 12].map(
    (offset) => view.getInt32(offset, true) / UNITS_PER_DEGREE,
  );
  return { west, south, east, north };
}
