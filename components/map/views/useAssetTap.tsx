import { type ReactNode, useState } from 'react';

import { useAssetStore } from '@/hooks/useAssetStore';
import type { MapTap } from '@/map-page/messages';
import type { AssetSummary } from '@/types/api';

import { AssetChooser } from './AssetChooser';

interface AssetTapOptions {
  onAssetTap: (asset: AssetSummary) => void;
  onBackgroundTap?: () => void;
  /** Defined while a tap ticks or unticks an asset instead of opening it. */
  selectedIds?: ReadonlySet<string>;
}

/** Resolves a tap on a map to one asset. Render chooser, which asks when the tap could mean several. */
export function useAssetTap({ onAssetTap, onBackgroundTap, selectedIds }: AssetTapOptions): {
  handleTap: (tap: MapTap) => void;
  chooser: ReactNode;
} {
  const assetStore = useAssetStore();
  const [candidates, setCandidates] = useState<AssetSummary[]>();

  function handleTap({ assetIds }: MapTap): void {
    const assets = assetIds.flatMap((assetId) => assetStore.getSummary(assetId) ?? []);
    if (assets.length > 1) {
      setCandidates(assets);
    } else if (assets.length === 1) {
      onAssetTap(assets[0]);
    } else {
      onBackgroundTap?.();
    }
  }

  function chooseAsset(asset: AssetSummary): void {
    onAssetTap(asset);
    if (!selectedIds) {
      setCandidates(undefined);
    }
  }

  return {
    handleTap,
    chooser: candidates && (
      <AssetChooser
        assets={candidates}
        selectedIds={selectedIds}
        onChoose={chooseAsset}
        onClose={() => setCandidates(undefined)}
      />
    ),
  };
}
