import { useMemo } from 'react';

import type { MapPadding, MapTap } from '@/map-page/messages';

import { buildHighlightOverlay } from '../data/buildHighlightOverlay';
import { useMapController } from '../data/useMapController';
import { type MarkerSource, useMarkerFactory } from '../data/useMarkerFactory';
import { useTrackPositions } from '../data/useTrackPositions';
import { AssetMarkers } from './AssetMarkers';
import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';

/** Keeps markers clear of a button in a top corner and of the attribution. */
const PADDING: MapPadding = { top: 0, right: 44, bottom: 16, left: 44 };

interface EmbeddedMapProps {
  assets: readonly MarkerSource[];
  height: number;
  /** Called for one of assets, never for a neighbour. */
  onAssetPress?: (assetId: string) => void;
}

/** Fits and highlights assets among their neighbours. It does not pan, so the page around it scrolls. */
export function EmbeddedMap({ assets, height, onAssetPress }: EmbeddedMapProps) {
  const controller = useMapController();
  useTrackPositions(controller, 'fit', assets, PADDING);
  const createMarker = useMarkerFactory();
  const overlay = useMemo(() => buildHighlightOverlay(assets.map(createMarker)), [assets, createMarker]);

  function handleTap({ assetIds }: MapTap): void {
    const assetId = assetIds.find((id) => assets.some((asset) => asset.id === id));
    if (assetId) {
      onAssetPress?.(assetId);
    }
  }

  return (
    <MapFrame height={height}>
      <MapCanvas controller={controller} overlay={overlay} isMovable={false} onTap={handleTap} />
      <AssetMarkers controller={controller} hidesNotices />
    </MapFrame>
  );
}
