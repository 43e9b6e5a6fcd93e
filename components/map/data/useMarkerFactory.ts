import { useMemo } from 'react';

import { toAssetTypeIconName } from '@/constants/assetTypeIcons';
import { useLookups } from '@/hooks/useLookups';
import type { Marker } from '@/map-page/messages';
import type { AssetSummary } from '@/types/api';

export type MarkerSource = Pick<AssetSummary, 'id' | 'type_id' | 'reference' | 'lat' | 'lng' | 'status'>;

/** Returns a function that creates an asset's marker. It changes only when the asset types do. */
export function useMarkerFactory(): (asset: MarkerSource) => Marker {
  const assetTypes = useLookups().asset_types;
  return useMemo(() => {
    const iconsByTypeId = new Map(assetTypes.map(({ id, icon }) => [id, toAssetTypeIconName(icon)]));
    return ({ id, lng, lat, status, type_id: typeId, reference }) => [
      id,
      lng,
      lat,
      status,
      iconsByTypeId.get(typeId) ?? 'pin',
      reference,
    ];
  }, [assetTypes]);
}
