import { countCellAssets } from '@/lib/assets/countCellAssets';
import { groupBy } from '@/lib/collections';
import { getCellId } from '@/lib/geometry/cells';

import type { CellMarker, Marker } from './messages';

/** Copying more features than this to MapLibre's worker, and clustering them there, causes a visible pause. */
const MAX_UNGROUPED_COUNT = 5000;
/** From this zoom, cells hold too few markers to save anything. */
const UNGROUPED_ZOOM = 14;
/** Cells are 32 to 64 pt wide, which is less than half of a cluster's radius at that zoom. */
const CELL_ZOOM_OFFSET = 4;

/** The zoom of the cells in which to group markerCount markers, or undefined if they are not grouped. */
export function chooseCellZoom(markerCount: number, mapZoom: number): number | undefined {
  const isGrouped = markerCount > MAX_UNGROUPED_COUNT && mapZoom < UNGROUPED_ZOOM;
  return isGrouped ? Math.floor(mapZoom) + CELL_ZOOM_OFFSET : undefined;
}

/** Replaces the markers that share a cell with their counts. */
export function groupMarkers(
  markers: Marker[],
  cellZoom: number,
): { singleMarkers: Marker[]; cells: CellMarker[] } {
  const groups = [...groupBy(markers, ([, lng, lat]) => getCellId({ lat, lng }, cellZoom)).values()];
  const cells = groups
    .filter((group) => group.length > 1)
    .map((group): CellMarker => {
      const assets = group.map(([, lng, lat, status]) => ({ lat, lng, status }));
      const cell = countCellAssets(assets, cellZoom);
      return [cell.lng, cell.lat, group.length, cell.faulty_count, cell.in_work_count];
    });
  return { singleMarkers: groups.filter((group) => group.length === 1).map(([marker]) => marker), cells };
}
