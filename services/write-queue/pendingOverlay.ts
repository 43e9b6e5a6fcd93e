import { createEmitter } from '@/lib/async/emitter';
import { indexById } from '@/lib/collections';
import { applyPendingWrites, applyPendingWritesToSummary } from '@/lib/writes/applyPendingWrites';
import { listAffectedIds } from '@/lib/writes/listAffectedIds';
import { listQueuedFaults } from '@/lib/writes/listQueuedFaults';
import { toAssetSummary } from '@/lib/writes/recordSet';
import type { AssetChanges } from '@/services/asset-store/cellTable';
import type { ServerAssets } from '@/services/asset-store/serverAssets';
import type { LookupsStore } from '@/services/session/lookupsStore';
import type { ServerTickets } from '@/services/ticket-store/serverTickets';
import type { Asset, AssetSummary, FaultDetail, Ticket } from '@/types/api';

import type { WriteQueue } from './writeQueue';

export interface OverlayRecords {
  summaries: Map<string, AssetSummary>;
  assets: Map<string, Asset>;
  tickets: Map<string, Ticket>;
  /** Includes those of assets whose details are not cached. */
  queuedFaults: FaultDetail[];
}

/**
 * The records that pending writes create or change, as they will be once the server has applied them.
 * It is recomputed from the server's data, so a refetch never reverts a pending change, and its cost
 * follows the length of the queue rather than the size of the inventory.
 */
export interface PendingOverlay {
  getRecords: () => OverlayRecords;
  /** The listener receives the previous records. */
  subscribe: (listener: (previousRecords: OverlayRecords) => void) => () => void;
  stop: () => void;
}

interface PendingOverlayOptions {
  queue: WriteQueue;
  serverAssets: ServerAssets;
  serverTickets: ServerTickets;
  lookupsStore: LookupsStore;
}

export function startPendingOverlay(options: PendingOverlayOptions): PendingOverlay {
  const { queue, serverAssets, serverTickets, lookupsStore } = options;
  const changes = createEmitter<OverlayRecords>();
  let records: OverlayRecords = {
    summaries: new Map(),
    assets: new Map(),
    tickets: new Map(),
    queuedFaults: [],
  };
  let affectedAssetIds = new Set<string>();
  let releaseAssets = () => {};

  function findAffectedRecords(): { assetIds: string[]; tickets: Ticket[] } {
    const { sendableItems } = queue.store.getState();
    const namedIds = sendableItems.map((item) => listAffectedIds(item.write));
    const namedTicketIds = new Set(namedIds.flatMap((ids) => ids.ticketIds));
    const assetIds = new Set([
      ...namedIds.flatMap((ids) => ids.assetIds),
      ...sendableItems.flatMap((item) => item.subject.asset?.id ?? []),
      ...[...namedTicketIds].flatMap((id) => serverTickets.ticketsById.get(id)?.asset_ids ?? []),
    ]);
    const tickets = [...serverTickets.ticketsById.values()].filter((ticket) =>
      ticket.asset_ids.some((id) => assetIds.has(id)),
    );
    return { assetIds: [...assetIds], tickets };
  }

  function recompute(): void {
    const lookups = lookupsStore.getLookups();
    const { pendingWrites } = queue.store.getState();
    if (!lookups || (pendingWrites.length === 0 && affectedAssetIds.size === 0)) {
      return;
    }
    const { assetIds, tickets } = findAffectedRecords();
    affectedAssetIds = new Set(assetIds);
    releaseAssets();
    releaseAssets = serverAssets.retainAssets(assetIds);

    const assets = assetIds.flatMap((id) => serverAssets.details.itemsById.get(id) ?? []);
    const applied = applyPendingWrites({ assets, tickets }, pendingWrites, lookups);
    const appliedAssets = indexById(applied.assets);
    const summariesWithoutDetails = assetIds
      .filter((id) => !appliedAssets.has(id))
      .flatMap((id) => serverAssets.summaries.itemsById.get(id) ?? [])
      .map((summary) => applyPendingWritesToSummary(summary, pendingWrites));

    const previousRecords = records;
    records = {
      summaries: indexById([...applied.assets.map(toAssetSummary), ...summariesWithoutDetails]),
      assets: appliedAssets,
      tickets: indexById(applied.tickets),
      queuedFaults: listQueuedFaults(
        { assets: applied.assets, summariesWithoutDetails },
        pendingWrites,
        lookups,
      ),
    };
    changes.emit(previousRecords);
  }

  function recomputeIfAffected({ upserted, removedIds }: AssetChanges): void {
    const isAffected = (id: string) => affectedAssetIds.has(id);
    if (upserted.some((asset) => isAffected(asset.id)) || removedIds.some(isAffected)) {
      recompute();
    }
  }

  serverAssets.details.subscribe(recomputeIfAffected);
  serverAssets.summaries.subscribe(recomputeIfAffected);
  serverTickets.subscribe(recompute);
  lookupsStore.subscribe(recompute);
  // The queue is the only source that outlives the session.
  const stop = queue.store.subscribe((state, previousState) => {
    if (state.pendingWrites !== previousState.pendingWrites) {
      recompute();
    }
  });
  recompute();

  return { getRecords: () => records, subscribe: changes.subscribe, stop };
}
