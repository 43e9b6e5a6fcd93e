import { countCellAssets } from '@/lib/assets/countCellAssets';
import { sumValues } from '@/lib/collections';
import {
  type CellId,
  type CellRange,
  containsCell,
  countCells,
  formatBoundingBox,
  getCellRange,
  getRangeBounds,
  listCellIds,
} from '@/lib/geometry/cells';
import type { ApiClient } from '@/services/api/apiClient';
import { ConnectionError, hasErrorCode } from '@/services/api/errors';
import type { Bounds, CellCount } from '@/types/api';

import type { ServerAssets } from './serverAssets';

/** The server's limit for one bounding box. It applies to the whole cells around a view, not to the view. */
const MAX_ASSET_COUNT = 25_000;
const TYPICAL_SUMMARY_SIZE = 220;

/** A wider view shows counts however few assets it has, because each cell is a cache entry. */
export const MAX_CELL_COUNT = 600;
/** A view of this many cells so rarely exceeds MAX_ASSET_COUNT that it is fetched without a count first. */
const MAX_UNCOUNTED_CELL_COUNT = 16;
/** Street zoom: from about 14.7 on a phone and 15.4 on a tablet. */
const MAX_DETAIL_CELL_COUNT = 20;

/** Counts are for tiles this many levels below the map's zoom, which are 64 to 128 pt wide. */
const COUNT_ZOOM_OFFSET = 3;
const MAX_COUNT_ZOOM = 18;

export interface MapView {
  bounds: Bounds;
  /** MapLibre's zoom level. */
  zoom: number;
  /** Filters the counts only. Summaries are loaded for every type. */
  typeIds?: string[];
}

/** With "assets", the summaries in view are in the asset store. */
export type ViewContent = { mode: 'assets' } | { mode: 'cells'; cells: CellCount[] };

export function createViewLoader(
  api: ApiClient,
  serverAssets: ServerAssets,
): (view: MapView) => Promise<ViewContent> {
  const { summaries, details, summaryFetcher, detailFetcher } = serverAssets;

  async function fetchCounts(range: CellRange, { zoom, typeIds }: MapView): Promise<CellCount[]> {
    const countZoom = Math.max(0, Math.min(Math.floor(zoom) + COUNT_ZOOM_OFFSET, MAX_COUNT_ZOOM));
    // Whole tiles are counted, so that a count does not change as the map pans.
    const bbox = formatBoundingBox(getCellRange(getRangeBounds(range), Math.min(countZoom, range.zoom)));
    const { items } = await api.get('/assets/cells', { query: { bbox, zoom: countZoom, type_ids: typeIds } });
    return items;
  }

  /** Resolves to false for a view that is wider than street zoom. */
  async function loadDetails(bounds: Bounds): Promise<boolean> {
    const range = getCellRange(bounds, details.zoom);
    if (countCells(range) > MAX_DETAIL_CELL_COUNT) {
      return false;
    }
    await details.restoreCells(listCellIds(range));
    await detailFetcher.refreshCells(listCellIds(range));
    return true;
  }

  async function fetchContent(range: CellRange, view: MapView): Promise<ViewContent> {
    if (countCells(range) > MAX_CELL_COUNT) {
      return { mode: 'cells', cells: await fetchCounts(range, view) };
    }
    const cellIds = listCellIds(range);
    if (cellIds.every(summaries.isCellComplete)) {
      summaryFetcher.refreshCells(cellIds).catch(ignoreBackgroundFailure);
      return { mode: 'assets' };
    }

    const cells = cellIds.length > MAX_UNCOUNTED_CELL_COUNT ? await fetchCounts(range, view) : undefined;
    if (cells && sumCounts(cells) > MAX_ASSET_COUNT) {
      return { mode: 'cells', cells };
    }
    try {
      await summaries.restoreCells(cellIds);
      await summaryFetcher.refreshCells(cellIds);
      return { mode: 'assets' };
    } catch (error) {
      if (!hasErrorCode(error, 'too_many_assets')) {
        throw error;
      }
      // Detail cells are smaller, so they still supply the markers where a summary cell is too dense.
      const hasMarkers = await loadDetails(view.bounds).catch(() => false);
      return hasMarkers
        ? { mode: 'assets' }
        : { mode: 'cells', cells: cells ?? (await fetchCounts(range, view)) };
    }
  }

  async function countCachedAssets(cellIds: CellId[]): Promise<CellCount[]> {
    const counts: CellCount[] = [];
    for (const cellId of cellIds) {
      const assets = (await summaries.readCell(cellId)).items.filter((asset) => asset.status !== 'removed');
      if (assets.length > 0) {
        counts.push(countCellAssets(assets, summaries.zoom));
      }
    }
    return counts;
  }

  return async function loadView(view) {
    const range = getCellRange(view.bounds, summaries.zoom);
    const cachedCellIds = summaries.cellCache.listCellIds().filter((cellId) => containsCell(range, cellId));
    const cachedSize = sumValues(cachedCellIds.map(summaries.cellCache.getCellSize));
    const fitsInMemory = cachedSize <= MAX_ASSET_COUNT * TYPICAL_SUMMARY_SIZE;
    if (fitsInMemory) {
      await summaries.restoreCells(cachedCellIds);
    }
    try {
      return await fetchContent(range, view);
    } catch (error) {
      if (!(error instanceof ConnectionError)) {
        throw error;
      }
      return fitsInMemory
        ? { mode: 'assets' }
        : { mode: 'cells', cells: await countCachedAssets(cachedCellIds) };
    } finally {
      loadDetails(view.bounds).catch(ignoreBackgroundFailure);
    }
  };
}

/** The cells stay stale, so the next camera move or invalidation requests them again. */
function ignoreBackgroundFailure(): void {}

function sumCounts(cells: CellCount[]): number {
  return sumValues(cells.map((cell) => cell.ok_count + cell.faulty_count + cell.in_work_count));
}
