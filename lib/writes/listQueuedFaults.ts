import { indexById } from '@/lib/collections';
import type { Asset, AssetSummary, FaultDetail } from '@/types/api';

import { applyPendingWrites } from './applyPendingWrites';
import type { PendingWrite } from './fieldWrite';
import { findAssetFault, toAssetSummary, type WriteLookups } from './recordSet';

interface KnownAssets {
  /** With the writes already applied. */
  assets: Asset[];
  summariesWithoutDetails: AssetSummary[];
}

/** The faults that writes report, with later writes applied to them. A duplicate report has none. */
export function listQueuedFaults(
  { assets, summariesWithoutDetails }: KnownAssets,
  writes: readonly PendingWrite[],
  lookups: WriteLookups,
): FaultDetail[] {
  const reports = writes.flatMap(({ kind, payload }) => (kind === 'create_fault' ? payload : []));
  const reportedAssetIds = new Set(reports.map((report) => report.asset_id));
  const emptyAssets = summariesWithoutDetails.filter(({ id }) => reportedAssetIds.has(id)).map(toEmptyAsset);
  const estimatedAssets =
    emptyAssets.length > 0
      ? applyPendingWrites({ assets: emptyAssets, tickets: [] }, writes, lookups).assets
      : [];
  const assetsById = indexById([...estimatedAssets, ...assets]);

  return reports.flatMap((report) => {
    const asset = assetsById.get(report.asset_id);
    const fault = asset && findAssetFault(asset, report.id);
    return fault ? { ...fault, asset: toAssetSummary(asset) } : [];
  });
}

function toEmptyAsset(summary: AssetSummary): Asset {
  return {
    ...summary,
    custom: {},
    components: [],
    unresolved_faults: [],
    open_tickets: [],
    history: [],
    created_at: '',
    updated_at: '',
  };
}
