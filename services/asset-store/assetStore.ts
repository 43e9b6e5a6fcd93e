import { shallow } from 'zustand/vanilla/shallow';

import { type AssetSearchResult, createAssetMatcher, searchAssets } from '@/lib/assets/searchAssets';
import { createEmitter } from '@/lib/async/emitter';
import { upsertById } from '@/lib/collections';
import { containsPosition } from '@/lib/geometry/bounds';
import { type CellId, containsCell, countCells, getCellRange, listCellIds } from '@/lib/geometry/cells';
import { findAssetFault, toAssetSummary } from '@/lib/writes/recordSet';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, ConnectionError } from '@/services/api/errors';
import type { OverlayRecords, PendingOverlay } from '@/services/write-queue/pendingOverlay';
import type { Asset, AssetSummary, Bounds, FaultDetail } from '@/types/api';

import type { AssetChanges } from './cellTable';
import type { ServerAssets } from './serverAssets';
import { createViewLoader, type MapView, MAX_CELL_COUNT, type ViewContent } from './viewLoader';

/** The assets that screens show: the server's, with pending writes applied. */
export interface AssetStore {
  /** Resolves at once for a cached area and refreshes it afterwards. Offline, it loads what is cached. */
  loadView: (view: MapView) => Promise<ViewContent>;
  /** The summaries in memory that are not removed. */
  listSummaries: (bounds?: Bounds) => AssetSummary[];
  getSummary: (id: string) => AssetSummary | undefined;
  /** Whether listSummaries(bounds) is every asset in bounds. */
  isAreaCached: (bounds: Bounds) => boolean;
  /** Whether the area is cached, and no change on the server has been reported or missed since. */
  isAreaCurrent: (bounds: Bounds) => boolean;
  /** Adds summaries that another request returned. */
  mergeSummaries: (summaries: readonly AssetSummary[]) => void;
  /** Reports summaries that enter memory or change, and assets that no longer exist. */
  subscribe: (listener: (changes: AssetChanges) => void) => () => void;
  getAsset: (id: string) => Asset | undefined;
  /** Makes the details of ids available to getAsset. Rejects with not_found if none of them exists. */
  loadAssets: (ids: readonly string[]) => Promise<void>;
  retainAssets: ServerAssets['retainAssets'];
  findAssetOfFault: (faultId: string) => Asset | undefined;
  listQueuedFaults: () => FaultDetail[];
  subscribeToDetails: (listener: () => void) => () => void;
  searchCache: (text: string) => Promise<AssetSearchResult>;
  /** Falls back to searchCache when the server is unreachable. */
  searchServer: (text: string) => Promise<AssetSearchResult>;
}

export function createAssetStore(
  api: ApiClient,
  serverAssets: ServerAssets,
  overlay: PendingOverlay,
): AssetStore {
  const { summaries, details } = serverAssets;
  const summaryChanges = createEmitter<AssetChanges>();
  const detailChanges = createEmitter();

  const listOverlaySummaries = () => [...overlay.getRecords().summaries.values()];
  const isInOverlay = (id: string) => overlay.getRecords().summaries.has(id);
  const getSummary = (id: string) => overlay.getRecords().summaries.get(id) ?? summaries.itemsById.get(id);
  const getAsset = (id: string) => overlay.getRecords().assets.get(id) ?? details.itemsById.get(id);
  const isUnsent = (id: string) => getSummary(id)?.version === 0;

  function emitSummaryChanges(ids: string[]): void {
    const changes: AssetChanges = { upserted: [], removedIds: [] };
    for (const id of ids) {
      const summary = getSummary(id);
      if (summary && summary.status !== 'removed') {
        changes.upserted.push(summary);
      } else {
        changes.removedIds.push(id);
      }
    }
    if (ids.length > 0) {
      summaryChanges.emit(changes);
    }
  }

  function emitOverlayChanges(previousRecords: OverlayRecords): void {
    const getPreviousSummary = (id: string) =>
      previousRecords.summaries.get(id) ?? summaries.itemsById.get(id);
    const ids = new Set([...previousRecords.summaries.keys(), ...overlay.getRecords().summaries.keys()]);
    emitSummaryChanges([...ids].filter((id) => !shallow(getPreviousSummary(id), getSummary(id))));
    detailChanges.emit();
  }

  summaries.subscribe(({ upserted, removedIds }) =>
    emitSummaryChanges(upserted.map(({ id }) => id).concat(removedIds)),
  );
  details.subscribe(() => detailChanges.emit());
  overlay.subscribe(emitOverlayChanges);

  function listSummaries(bounds?: Bounds): AssetSummary[] {
    const range = bounds && getCellRange(bounds, summaries.zoom);
    return summaries
      .listCellIds()
      .filter((cellId) => !range || containsCell(range, cellId))
      .flatMap(summaries.listCellItems)
      .filter((summary) => !isInOverlay(summary.id))
      .concat(listOverlaySummaries())
      .filter((summary) => summary.status !== 'removed' && (!bounds || containsPosition(bounds, summary)));
  }

  function matchesEveryCell(bounds: Bounds, isMatch: (cellId: CellId) => boolean): boolean {
    const range = getCellRange(bounds, summaries.zoom);
    return countCells(range) <= MAX_CELL_COUNT && listCellIds(range).every(isMatch);
  }

  async function loadAssets(ids: readonly string[]): Promise<void> {
    await serverAssets.loadAssets(ids.filter((id) => !isUnsent(id)));
    if (ids.length > 0 && !ids.some(getAsset)) {
      throw new ApiError(404, { code: 'not_found', message: `none of ${ids.length} asset ids exists` });
    }
  }

  async function searchCache(text: string): Promise<AssetSearchResult> {
    const cachedMatches = await serverAssets.findSummaries(createAssetMatcher(text));
    const candidates = upsertById(cachedMatches, listOverlaySummaries()).filter(
      ({ status }) => status !== 'removed',
    );
    return searchAssets(candidates, text);
  }

  async function searchServer(text: string): Promise<AssetSearchResult> {
    try {
      const { items, streets = [] } = await api.get('/assets', { query: { search: text } });
      return { items: upsertById(items, listOverlaySummaries().filter(createAssetMatcher(text))), streets };
    } catch (error) {
      if (error instanceof ConnectionError) {
        return searchCache(text);
      }
      throw error;
    }
  }

  return {
    loadView: createViewLoader(api, serverAssets),
    listSummaries,
    getSummary,
    isAreaCached: (bounds) => matchesEveryCell(bounds, summaries.isCellComplete),
    isAreaCurrent: (bounds) => matchesEveryCell(bounds, serverAssets.summaryFetcher.isCellCurrent),
    // A summary with a pending write applied must not be stored as the server's.
    mergeSummaries: (items) =>
      summaries.mergeItems(items.filter(({ id }) => !isInOverlay(id)).map(toAssetSummary)),
    subscribe: summaryChanges.subscribe,
    getAsset,
    loadAssets,
    retainAssets: serverAssets.retainAssets,
    findAssetOfFault: (faultId) =>
      [...overlay.getRecords().assets.values(), ...details.itemsById.values()].find((asset) =>
        findAssetFault(asset, faultId),
      ),
    listQueuedFaults: () => overlay.getRecords().queuedFaults,
    subscribeToDetails: detailChanges.subscribe,
    searchCache,
    searchServer,
  };
}
