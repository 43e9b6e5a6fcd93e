import type { CellId } from '@/lib/geometry/cells';
import type { OfflineCache } from '@/services/offline-cache/offlineCache';

export interface CachedCell<Item> {
  /** Whether items is everything in the cell, rather than single assets such as those of a ticket. */
  isComplete: boolean;
  items: Item[];
}

/** The offline cache's entries for one kind of cell. */
export interface CellCache<Item> {
  listCellIds: () => CellId[];
  /** The length of the cell's JSON, or 0 if it is not cached. */
  getCellSize: (cellId: CellId) => number;
  readCell: (cellId: CellId) => Promise<CachedCell<Item>>;
  writeCells: (cells: [CellId, CachedCell<Item>][]) => Promise<void>;
  markCellsUsed: (cellIds: CellId[]) => void;
  pinCells: (listPinnedCellIds: () => CellId[]) => void;
}

export function createCellCache<Item>(cache: OfflineCache, kind: 'summaries' | 'details'): CellCache<Item> {
  const prefix = `${kind}:`;
  const getEntryName = (cellId: CellId) => prefix + cellId;
  return {
    listCellIds: () => cache.listNames(prefix).map((name) => Number(name.slice(prefix.length))),
    getCellSize: (cellId) => cache.getEntrySize(getEntryName(cellId)),
    readCell: async (cellId) =>
      (await cache.readEntry<CachedCell<Item>>(getEntryName(cellId))) ?? { isComplete: false, items: [] },
    writeCells: (cells) =>
      cache.writeEntries(Object.fromEntries(cells.map(([cellId, cell]) => [getEntryName(cellId), cell]))),
    markCellsUsed: (cellIds) => cache.markEntriesUsed(cellIds.map(getEntryName)),
    pinCells: (listPinnedCellIds) => cache.pinEntries(() => listPinnedCellIds().map(getEntryName)),
  };
}
