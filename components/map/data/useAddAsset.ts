import { useRouter } from 'expo-router';

import { usePermission } from '@/contexts/SessionContext';
import type { MapController } from '@/services/map/mapController';

/** Returns a function that opens the new asset form at the map's centre, or undefined for a role that may not. */
export function useAddAsset(controller: MapController): (() => void) | undefined {
  const router = useRouter();
  const canEditAssets = usePermission('edit_assets');
  if (!canEditAssets) {
    return undefined;
  }
  return () => router.push({ pathname: '/asset/new', params: controller.store.getState().viewport?.centre });
}
