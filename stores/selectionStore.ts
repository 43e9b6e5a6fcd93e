import { createStore, type StoreApi } from 'zustand';

import { indexById, upsertById } from '@/lib/collections';
import { assertSelectionSize } from '@/lib/selection/selectionLimit';
import { sortByUrgency } from '@/lib/selection/summariseSelection';
import type { AssetSummary, Position } from '@/types/api';

interface Selection {
  loops: Position[][];
  /** The rows of the selection sheet. An unticked asset stays listed, so that it can be ticked again. */
  listedAssets: AssetSummary[];
  selectedAssets: AssetSummary[];
  selectedIds: ReadonlySet<string>;
}

interface SelectionState extends Selection {
  /** addLoop and toggleAsset throw SelectionLimitError, and change nothing, if too many would be selected. */
  addLoop: (loop: Position[], assets: AssetSummary[]) => void;
  toggleAsset: (asset: AssetSummary) => void;
  applyAssetChanges: (changes: { upserted: AssetSummary[]; removedIds: string[] }) => void;
  clearSelection: () => void;
}

function buildSelection(
  listedAssets: AssetSummary[],
  tickedIds: ReadonlySet<string>,
): Omit<Selection, 'loops'> {
  const selectedAssets = listedAssets.filter((asset) => tickedIds.has(asset.id));
  assertSelectionSize(selectedAssets.length);
  return { listedAssets, selectedAssets, selectedIds: new Set(selectedAssets.map((asset) => asset.id)) };
}

const emptySelection: Selection = { loops: [], ...buildSelection([], new Set()) };

export function createSelectionStore(): StoreApi<SelectionState> {
  return createStore<SelectionState>((set, get) => ({
    ...emptySelection,

    addLoop(loop, assets) {
      const { loops, listedAssets, selectedIds } = get();
      const tickedIds = new Set([...selectedIds, ...assets.map((asset) => asset.id)]);
      set({
        loops: [...loops, loop],
        ...buildSelection(sortByUrgency(upsertById(listedAssets, assets)), tickedIds),
      });
    },

    toggleAsset(asset) {
      const tickedIds = new Set(get().selectedIds);
      if (!tickedIds.delete(asset.id)) {
        tickedIds.add(asset.id);
      }
      set(buildSelection(upsertById(get().listedAssets, [asset]), tickedIds));
    },

    applyAssetChanges({ upserted, removedIds }) {
      const assetsById = indexById(get().listedAssets);
      const changedAssets = upserted.filter((asset) => assetsById.has(asset.id));
      changedAssets.forEach((asset) => assetsById.set(asset.id, asset));
      const removedCount = removedIds.filter((assetId) => assetsById.delete(assetId)).length;
      if (changedAssets.length > 0 || removedCount > 0) {
        set(buildSelection([...assetsById.values()], get().selectedIds));
      }
    },

    clearSelection: () => set(emptySelection),
  }));
}
