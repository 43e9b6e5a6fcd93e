import { useSyncExternalStore } from 'react';

import type { FaultDetail } from '@/types/api';

import { useAssetStore } from './useAssetStore';

/** The faults that were reported on this device and have not reached the server, oldest first. */
export function useQueuedFaults(): FaultDetail[] {
  const assetStore = useAssetStore();
  return useSyncExternalStore(assetStore.subscribeToDetails, assetStore.listQueuedFaults);
}
