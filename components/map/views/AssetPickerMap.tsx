import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssetToggle } from '@/components/selection/data/useAssetToggle';
import { useLasso } from '@/components/selection/data/useLasso';
import { LassoOverlay } from '@/components/selection/views/LassoOverlay';
import { spacing } from '@/constants/design/tokens';
import { appendMissing } from '@/lib/collections';
import { calculateBounds } from '@/lib/geometry/bounds';
import { NO_FILTER } from '@/lib/selection/assetFilter';
import { assertSelectionSize } from '@/lib/selection/selectionLimit';
import type { AssetSummary } from '@/types/api';

import { buildHighlightOverlay } from '../data/buildHighlightOverlay';
import { useMapController } from '../data/useMapController';
import { useMarkerFactory } from '../data/useMarkerFactory';
import { useTrackPositions } from '../data/useTrackPositions';
import { AssetMarkers } from './AssetMarkers';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { useAssetTap } from './useAssetTap';

interface AssetPickerMapProps {
  selectedAssets: AssetSummary[];
  onChange: (assets: AssetSummary[]) => void;
}

/** A map on which a tap adds or removes an asset and a loop adds many, up to 2,000. It fills its parent. */
export function AssetPickerMap({ selectedAssets, onChange }: AssetPickerMapProps) {
  const controller = useMapController(
    selectedAssets.length > 0 ? { kind: 'fit', bounds: calculateBounds(selectedAssets) } : undefined,
  );
  const createMarker = useMarkerFactory();
  const overlay = useMemo(
    () => buildHighlightOverlay(selectedAssets.map(createMarker)),
    [selectedAssets, createMarker],
  );
  const selectedIds = useMemo(() => new Set(selectedAssets.map((asset) => asset.id)), [selectedAssets]);
  useTrackPositions(controller, 'reveal', selectedAssets);

  function addAssets(assets: AssetSummary[]): void {
    const nextAssets = appendMissing(selectedAssets, assets);
    assertSelectionSize(nextAssets.length);
    onChange(nextAssets);
  }

  const toggleAsset = useAssetToggle((asset) =>
    selectedIds.has(asset.id)
      ? onChange(selectedAssets.filter(({ id }) => id !== asset.id))
      : addAssets([asset]),
  );
  const { handleTap, chooser } = useAssetTap({ onAssetTap: toggleAsset, selectedIds });
  const lasso = useLasso({ controller, filter: NO_FILTER, onSelect: (_loop, assets) => addAssets(assets) });

  return (
    <View style={styles.container}>
      <MapCanvas controller={controller} overlay={overlay} onTap={handleTap} />
      <AssetMarkers controller={controller} style={styles.notice} />
      {lasso.status === 'off' ? (
        <MapButtons onSelectArea={lasso.startDrawing} />
      ) : (
        <LassoOverlay lasso={lasso} />
      )}
      {chooser}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, notice: { padding: spacing.lg } });
