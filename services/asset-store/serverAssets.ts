import {
  containsCell,
  DETAIL_CELL_ZOOM,
  getCellId,
  getCellRange,
  SUMMARY_CELL_ZOOM,
} from '@/lib/geometry/cells';
import { toAssetSummary } from '@/lib/writes/recordSet';
import type { ApiClient } from '@/services/api/apiClient';
import type { OfflineCache } from '@/services/offline-cache/offlineCache';
import type { Asset, AssetSummary, Bounds, Position } from '@/types/api';

import { createCellCache } from './cellCache';
import { type CellFetcher, createCellFetcher } from './cellFetcher';
import { type CellTable, createCellTable } from './cellTable';

const MAX_SUMMARY_COUNT_IN_MEMORY = 30_000;
const MAX_DETAIL_COUNT_IN_MEMORY = 6_000;
const MAX_IDS_PER_REQUEST = 500;

/** The device's copy of the server's assets, without pending writes. */
export interface ServerAssets {
  summaries: CellTable<AssetSummary>;
  details: CellTable<Asset>;
  summaryFetcher: CellFetcher;
  detailFetcher: CellFetcher;
  /** Resolves once the assets are in the offline cache. */
  saveAssets: (assets: Asset[]) => Promise<void>;
  fetchAssets: (ids: string[]) => Promise<void>;
  /** Writes fetched assets to the offline cache now instead of shortly afterwards. */
  flushTables: () => Promise<void>;
  /** Loads the details of ids from the cache, and from the server unless their cell is fresh. */
  loadAssets: (ids: string[]) => Promise<void>;
  /** Loads the cached summaries and details at positions, without a request. */
  restoreAssets: (positions: Position[]) => Promise<void>;
  /** Scans every summary in memory and in the cache. */
  findSummaries: (isMatch: (summary: AssetSummary) => boolean) => Promise<AssetSummary[]>;
  /** Keeps ids in memory until the returned function is called. */
  retainAssets: (ids: readonly string[]) => () => void;
  /** Without bounds, every asset may have changed. */
  invalidateArea: (bounds?: Bounds) => void;
  isAreaLoaded: (bounds: Bounds) => boolean;
  isAssetLoaded: (id: string) => boolean;
}

interface ServerAssetsOptions {
  api: ApiClient;
  cache: OfflineCache;
  /** The assets whose cells are exempt from the cache's budget. */
  listPinnedAssets: () => AssetSummary[];
}

export function createServerAssets({ api, cache, listPinnedAssets }: ServerAssetsOptions): ServerAssets {
  const retainedIdLists = new Set<string[]>();
  const listRetainedIds = () => [...retainedIdLists].flat();

  const summaries = createCellTable<AssetSummary>({
    zoom: SUMMARY_CELL_ZOOM,
    cellCache: createCellCache(cache, 'summaries'),
    maxItemCount: MAX_SUMMARY_COUNT_IN_MEMORY,
    replacesEqualVersion: false,
    listRetainedIds,
  });
  const details = createCellTable<Asset>({
    zoom: DETAIL_CELL_ZOOM,
    cellCache: createCellCache(cache, 'details'),
    maxItemCount: MAX_DETAIL_COUNT_IN_MEMORY,
    replacesEqualVersion: true,
    listRetainedIds,
  });
  const tables = [summaries, details];
  tables.forEach(({ cellCache, zoom }) => cellCache.pinCells(() => listCellIdsAt(listPinnedAssets(), zoom)));

  const summaryFetcher = createCellFetcher(summaries, async (bbox) => {
    const { items } = await api.get('/assets', { query: { bbox } });
    return items;
  });
  const detailFetcher = createCellFetcher(details, async (bbox) => {
    const { items } = await api.post('/assets/details', { body: { bbox } });
    summaries.mergeItems(items.map(toAssetSummary));
    return items;
  });

  function mergeAssets(assets: Asset[]): void {
    details.mergeItems(assets);
    summaries.mergeItems(assets.map(toAssetSummary));
  }

  async function flushTables(): Promise<void> {
    await Promise.all(tables.map((table) => table.flush()));
  }

  function saveAssets(assets: Asset[]): Promise<void> {
    mergeAssets(assets);
    return flushTables();
  }

  async function fetchAssets(ids: string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += MAX_IDS_PER_REQUEST) {
      const body = { asset_ids: ids.slice(start, start + MAX_IDS_PER_REQUEST) };
      mergeAssets((await api.post('/assets/details', { body })).items);
    }
  }

  async function findSummaries(isMatch: (summary: AssetSummary) => boolean): Promise<AssetSummary[]> {
    const matchesByCell: AssetSummary[][] = [];
    for (const cellId of new Set([...summaries.cellCache.listCellIds(), ...summaries.listCellIds()])) {
      matchesByCell.push((await summaries.readCell(cellId)).items.filter(isMatch));
    }
    return matchesByCell.flat();
  }

  async function restoreAssets(positions: Position[]): Promise<void> {
    await Promise.all(tables.map((table) => table.restoreCells(listCellIdsAt(positions, table.zoom))));
  }

  /** Assets are cached by position, so an id has to be located first. */
  async function restoreDetails(ids: string[], findAssets: typeof findSummaries): Promise<void> {
    const missingIds = new Set(ids.filter((id) => !details.itemsById.has(id)));
    if (missingIds.size > 0) {
      await restoreAssets(await findAssets((asset) => missingIds.has(asset.id)));
    }
  }

  async function fetchStaleDetails(ids: string[]): Promise<void> {
    const listLoadedAssets = () => ids.flatMap((id) => details.itemsById.get(id) ?? []);
    const isFresh = (asset: Asset) => detailFetcher.isCellFresh(getCellId(asset, details.zoom));
    await detailFetcher.refreshCells(listCellIdsAt(listLoadedAssets().filter(isFresh), details.zoom));
    const freshIds = new Set(
      listLoadedAssets()
        .filter(isFresh)
        .map((asset) => asset.id),
    );
    await fetchAssets(ids.filter((id) => !freshIds.has(id)));
  }

  async function loadAssets(ids: string[]): Promise<void> {
    await restoreDetails(ids, async (isMatch) =>
      [...ids.flatMap((id) => summaries.itemsById.get(id) ?? []), ...listPinnedAssets()].filter(isMatch),
    );
    try {
      await fetchStaleDetails(ids);
    } catch (error) {
      await restoreDetails(ids, findSummaries);
      throw error;
    }
  }

  return {
    summaries,
    details,
    summaryFetcher,
    detailFetcher,
    saveAssets,
    fetchAssets,
    flushTables,
    loadAssets,
    restoreAssets,
    findSummaries,
    retainAssets(ids) {
      const retainedIds = [...ids];
      retainedIdLists.add(retainedIds);
      return () => void retainedIdLists.delete(retainedIds);
    },
    invalidateArea(bounds) {
      summaryFetcher.invalidateCells(bounds);
      detailFetcher.invalidateCells(bounds);
    },
    isAreaLoaded(bounds) {
      const range = getCellRange(bounds, summaries.zoom);
      return summaries.listCellIds().some((cellId) => containsCell(range, cellId));
    },
    isAssetLoaded: (id) => tables.some((table) => table.itemsById.has(id)),
  };
}

function listCellIdsAt(positions: Position[], zoom: number): number[] {
  return [...new Set(positions.map((position) => getCellId(position, zoom)))];
}
