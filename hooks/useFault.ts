import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/SessionContext';
import { findAssetFault, toAssetSummary } from '@/lib/writes/recordSet';
import type { FaultDetail } from '@/types/api';

import { buildOfflineRead, type OfflineRead } from './offlineRead';
import { useAssets } from './useAssets';
import { usePendingWrites } from './usePendingWrites';

/** Also reads a fault that is still queued. For an "already reported" one, data is the existing fault. */
export function useFault(requestedId: string): OfflineRead<FaultDetail> {
  const { api, assetStore, queue } = useSessionServices();
  const id = useStore(queue.store, () => queue.resolveFaultId(requestedId));
  const queuedReport = usePendingWrites()
    .filter((write) => write.kind === 'create_fault')
    .find((write) => write.payload.id === id);
  const query = useQuery({
    queryKey: ['faults', 'detail', id],
    queryFn: () => api.get('/faults/{id}', { path: { id } }),
    enabled: !queuedReport,
  });
  const serverFault = query.data;

  // Faults are cached, and have their pending writes applied, as part of their asset.
  const assetId = useSyncExternalStore(
    assetStore.subscribeToDetails,
    () => (serverFault ?? queuedReport?.payload)?.asset_id ?? assetStore.findAssetOfFault(id)?.id,
  );
  const assetRead = useAssets(assetId ? [assetId] : []);
  const asset = assetRead.data?.[0];

  const fault = useMemo(() => {
    const cachedFault = asset && findAssetFault(asset, id);
    if (!cachedFault || (serverFault && serverFault.asset.version > asset.version)) {
      return serverFault;
    }
    return { ...cachedFault, asset: toAssetSummary(asset), cable_fault: serverFault?.cable_fault };
  }, [asset, id, serverFault]);

  return buildOfflineRead(fault, queuedReport ? assetRead : query);
}
