import {
  type CellId,
  containsCell,
  encloseCells,
  formatBoundingBox,
  getCellRange,
} from '@/lib/geometry/cells';
import type { AssetSummary, Bounds } from '@/types/api';

import type { CellTable } from './cellTable';

/** Keeps a table's cells fresh. A cell is fresh from its request until it is invalidated or evicted. */
export interface CellFetcher {
  /** Fetches those of cellIds that are not fresh in one request, and waits for any already in flight. */
  refreshCells: (cellIds: CellId[]) => Promise<void>;
  isCellFresh: (cellId: CellId) => boolean;
  /** Whether the cell is fresh and its response has arrived. */
  isCellCurrent: (cellId: CellId) => boolean;
  /** Without bounds, every cell is invalidated. Their data stays until it is fetched again. */
  invalidateCells: (bounds?: Bounds) => void;
}

interface CellRequest {
  completion: Promise<void>;
  isInFlight: boolean;
}

export function createCellFetcher<Item extends AssetSummary>(
  table: CellTable<Item>,
  fetchItems: (boundingBox: string) => Promise<Item[]>,
): CellFetcher {
  const requests = new Map<CellId, CellRequest>();

  function isCellFresh(cellId: CellId): boolean {
    const request = requests.get(cellId);
    return request !== undefined && (request.isInFlight || table.isCellComplete(cellId));
  }

  function deleteRequests(isMatch: (cellId: CellId) => boolean): void {
    [...requests.keys()].filter(isMatch).forEach((cellId) => requests.delete(cellId));
  }

  function startRequest(cellIds: CellId[]): void {
    const boundingBox = formatBoundingBox(encloseCells(cellIds, table.zoom));
    const request = {
      completion: table.replaceCells(cellIds, () => fetchItems(boundingBox)),
      isInFlight: true,
    };
    request.completion.then(
      () => (request.isInFlight = false),
      () => deleteRequests((cellId) => requests.get(cellId) === request),
    );
    cellIds.forEach((cellId) => requests.set(cellId, request));
  }

  return {
    async refreshCells(cellIds) {
      deleteRequests((cellId) => !isCellFresh(cellId));
      const staleCellIds = cellIds.filter((cellId) => !requests.has(cellId));
      if (staleCellIds.length > 0) {
        startRequest(staleCellIds);
      }
      await Promise.all(cellIds.map((cellId) => requests.get(cellId)?.completion));
    },
    isCellFresh,
    isCellCurrent: (cellId) => isCellFresh(cellId) && !requests.get(cellId)?.isInFlight,
    invalidateCells(bounds) {
      const range = bounds && getCellRange(bounds, table.zoom);
      deleteRequests((cellId) => !range || containsCell(range, cellId));
    },
  };
}
