import { useMemo } from 'react';

import { useAssets } from '@/hooks/useAssets';
import { useLookups } from '@/hooks/useLookups';
import type { AssetSummary } from '@/types/api';

/** This many consecutive rows share one request, which a prefetched area does not need. */
const BATCH_SIZE = 25;

/** The unresolved faults of assets[index] by name. It is empty until that asset's details are on the device. */
export function useFaultLabels(assets: AssetSummary[], index: number): string[] {
  const { getFaultLabel } = useLookups();
  const startIndex = index - (index % BATCH_SIZE);
  const batchIds = useMemo(
    () =>
      assets
        .slice(startIndex, startIndex + BATCH_SIZE)
        .filter((asset) => asset.status !== 'ok')
        .map((asset) => asset.id),
    [assets, startIndex],
  );
  const faults = useAssets(batchIds).data?.find(({ id }) => id === assets[index].id)?.unresolved_faults ?? [];
  return [...new Set(faults.map((fault) => getFaultLabel(fault.fault_code_id)))];
}
