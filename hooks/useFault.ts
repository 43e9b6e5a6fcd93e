import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/SessionContext';
import type { PendingWrite } from '@/lib/writes/fieldWrite';
import { findDuplicateFault } from '@/lib/writes/findDuplicateFault';
import { findAssetFault, toAssetSummary } from '@/lib/writes/recordSet';
import type { Asset, Fault, FaultDetail } from '@/types/api';

import { buildOfflineRead, type OfflineRead } from './offlineRead';
import { useAssets } from './useAssets';
import { usePendingWrites } from './usePendingWrites';
import { useQueuedFaults } from './useQueuedFaults';

/** Also reads a fault that is still queued. For an "already reported" one, data is the existing fault. */
export function useFault(requestedId: string): OfflineRead<FaultDetail> {
  const { api, assetStore, queue } = useSessionServices();
  const id = useStore(queue.store, () => queue.resolveFaultId(requestedId));
  const queuedReport = usePendingWrites()
    .filter((write) => write.kind === 'create_fault')
    .find((write) => write.payload.id === id);
  const queuedFault = useQueuedFaults().find((fault) => fault.id === id);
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
    const cachedFault = asset && (findAssetFault(asset, id) ?? findExistingFault(asset, queuedReport));
    if (!cachedFault || (serverFault && serverFault.asset.version > asset.version)) {
      return serverFault;
    }
    return { ...cachedFault, asset: toAssetSummary(asset), cable_fault: serverFault?.cable_fault };
  }, [asset, id, queuedReport, serverFault]);

  return buildOfflineRead(queuedFault ?? fault, queuedReport ? assetRead : query);
}

/** The fault with which the server will answer a queued report that is a duplicate. */
function findExistingFault(asset: Asset, report?: PendingWrite<'create_fault'>): Fault | undefined {
  const faultCodeId = report?.payload.fault_code_id;
  return faultCodeId ? findDuplicateFault(asset, faultCodeId, report.occurred_at) : undefined;
}
