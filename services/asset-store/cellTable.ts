import { createEmitter } from '@/lib/async/emitter';
import { createSerialExecutor } from '@/lib/async/serialExecutor';
import { upsertById } from '@/lib/collections';
import { type CellId, getCellId } from '@/lib/geometry/cells';
import type { AssetSummary } from '@/types/api';

import type { CachedCell, CellCache } from './cellCache';

/** Lets the screen draw a change before its cells are serialised. */
const FLUSH_DELAY_MS = 250;

export interface AssetChanges<Item = AssetSummary> {
  upserted: Item[];
  removedIds: string[];
}

interface Cell<Item> {
  items: Map<string, Item>;
  isComplete: boolean;
  /** Whether items already includes, or supersedes, the cached copy of the cell. */
  isRestored: boolean;
  isDirty: boolean;
}

/**
 * The server's assets in memory, indexed by id and by cell, and written through to the offline cache.
 * The highest version of an asset wins. A removed asset stays, so that a slow response cannot bring it back.
 */
export interface CellTable<Item extends AssetSummary> {
  zoom: number;
  cellCache: CellCache<Item>;
  itemsById: ReadonlyMap<string, Item>;
  /** The cells in memory. */
  listCellIds: () => CellId[];
  listCellItems: (cellId: CellId) => Item[];
  isCellComplete: (cellId: CellId) => boolean;
  /** What memory and the cache together hold of a cell, without loading it into memory. */
  readCell: (cellId: CellId) => Promise<CachedCell<Item>>;
  /** Loads cached cells into memory and marks them as the most recently used. */
  restoreCells: (cellIds: CellId[]) => Promise<void>;
  mergeItems: (items: Item[]) => void;
  /** Replaces the content of cellIds with the result of fetchItems. Items merged in the meantime are kept. */
  replaceCells: (cellIds: CellId[], fetchItems: () => Promise<Item[]>) => Promise<void>;
  /** Writes changed cells to the cache now, then evicts cells from memory above the limit. */
  flush: () => Promise<void>;
  /** Eviction from memory is not a change. */
  subscribe: (listener: (changes: AssetChanges<Item>) => void) => () => void;
}

interface CellTableOptions<Item> {
  zoom: number;
  cellCache: CellCache<Item>;
  /** Each cell counts as one more item, so that empty cells are limited too. */
  maxItemCount: number;
  /** For items that embed other records, which can change while the asset's version does not. */
  replacesEqualVersion: boolean;
  /** The assets whose cells must stay in memory. */
  listRetainedIds: () => string[];
}

export function createCellTable<Item extends AssetSummary>(options: CellTableOptions<Item>): CellTable<Item> {
  const { zoom, cellCache, maxItemCount, replacesEqualVersion, listRetainedIds } = options;
  const itemsById = new Map<string, Item>();
  /** Ordered from the least to the most recently used. */
  const cells = new Map<CellId, Cell<Item>>();
  const changes = createEmitter<AssetChanges<Item>>();
  const runSerially = createSerialExecutor();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const listCellItems = (cellId: CellId) => [...(cells.get(cellId)?.items.values() ?? [])];
  const isNewer = (item: Item) => item.version > (itemsById.get(item.id)?.version ?? -1);
  const isNotOlder = (item: Item) => item.version >= (itemsById.get(item.id)?.version ?? -1);
  const isReplacement = replacesEqualVersion ? isNotOlder : isNewer;

  function ensureCell(cellId: CellId): Cell<Item> {
    let cell = cells.get(cellId);
    if (!cell) {
      cell = { items: new Map(), isComplete: false, isRestored: false, isDirty: false };
      cells.set(cellId, cell);
    }
    return cell;
  }

  function markCellUsed(cellId: CellId): Cell<Item> {
    const cell = ensureCell(cellId);
    cells.delete(cellId);
    cells.set(cellId, cell);
    return cell;
  }

  function deleteItem(item: Item): void {
    const cell = ensureCell(getCellId(item, zoom));
    cell.items.delete(item.id);
    cell.isDirty = true;
    itemsById.delete(item.id);
  }

  function putItem(item: Item, source: 'server' | 'cache'): void {
    const previousItem = itemsById.get(item.id);
    if (previousItem) {
      deleteItem(previousItem);
    }
    const cell = ensureCell(getCellId(item, zoom));
    cell.items.set(item.id, item);
    cell.isDirty ||= source === 'server';
    itemsById.set(item.id, item);
  }

  function applyChanges(upserted: Item[], removed: Item[], source: 'server' | 'cache'): void {
    upserted.forEach((item) => putItem(item, source));
    removed.forEach(deleteItem);
    flushTimer ??= setTimeout(flush, FLUSH_DELAY_MS);
    if (upserted.length > 0 || removed.length > 0) {
      changes.emit({ upserted, removedIds: removed.map((item) => item.id) });
    }
  }

  async function readCell(cellId: CellId): Promise<CachedCell<Item>> {
    const cell = cells.get(cellId);
    if (cell?.isRestored) {
      return { isComplete: cell.isComplete, items: listCellItems(cellId) };
    }
    const { isComplete, items } = await cellCache.readCell(cellId);
    return { isComplete, items: upsertById(listCellItems(cellId), items.filter(isNewer)) };
  }

  async function restoreCells(cellIds: CellId[]): Promise<void> {
    cellCache.markCellsUsed(cellIds);
    const missingIds = cellIds.filter((cellId) => !markCellUsed(cellId).isRestored);
    const cachedCells = await Promise.all(missingIds.map(cellCache.readCell));
    cachedCells.forEach(({ isComplete, items }, index) => {
      const cell = ensureCell(missingIds[index]);
      if (!cell.isRestored) {
        Object.assign(cell, { isComplete, isRestored: true });
        applyChanges(items.filter(isNewer), [], 'cache');
      }
    });
  }

  async function replaceCells(cellIds: CellId[], fetchItems: () => Promise<Item[]>): Promise<void> {
    const itemsBeforeRequest = cellIds.flatMap(listCellItems);
    const items = await fetchItems();
    const fetchedIds = new Set(items.map((item) => item.id));
    const absentItems = itemsBeforeRequest.filter(
      (item) => !fetchedIds.has(item.id) && itemsById.get(item.id) === item && item.status !== 'removed',
    );
    for (const cellId of cellIds) {
      const cell = markCellUsed(cellId);
      const isCached = cell.isComplete && cellCache.getCellSize(cellId) > 0;
      Object.assign(cell, { isDirty: cell.isDirty || !isCached, isComplete: true, isRestored: true });
    }
    applyChanges(items.filter(isReplacement), absentItems, 'server');
  }

  async function writeDirtyCells(): Promise<void> {
    const dirtyCells: [CellId, CachedCell<Item>][] = [];
    for (const [cellId, cell] of [...cells].filter(([, { isDirty }]) => isDirty)) {
      cell.isDirty = false;
      dirtyCells.push([cellId, await readCell(cellId)]);
    }
    if (dirtyCells.length > 0) {
      await cellCache.writeCells(dirtyCells);
    }
  }

  function evictCells(): void {
    const retainedItems = listRetainedIds().flatMap((id) => itemsById.get(id) ?? []);
    const retainedCellIds = new Set(retainedItems.map((item) => getCellId(item, zoom)));
    for (const [cellId, cell] of cells) {
      if (itemsById.size + cells.size > maxItemCount && !cell.isDirty && !retainedCellIds.has(cellId)) {
        cell.items.forEach((item) => itemsById.delete(item.id));
        cells.delete(cellId);
      }
    }
  }

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    return runSerially(() => writeDirtyCells().then(evictCells));
  }

  return {
    zoom,
    cellCache,
    itemsById,
    listCellIds: () => [...cells.keys()],
    listCellItems,
    isCellComplete: (cellId) => cells.get(cellId)?.isComplete ?? false,
    readCell,
    restoreCells,
    mergeItems: (items) => applyChanges(items.filter(isReplacement), [], 'server'),
    replaceCells,
    flush,
    subscribe: changes.subscribe,
  };
}
