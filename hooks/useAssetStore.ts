import { useSessionServices } from '@/contexts/SessionContext';
import type { AssetStore } from '@/services/asset-store/assetStore';

export function useAssetStore(): AssetStore {
  return useSessionServices().assetStore;
}
