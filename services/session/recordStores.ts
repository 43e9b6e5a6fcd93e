import { listAffectedIds } from '@/lib/writes/listAffectedIds';
import type { ApiClient } from '@/services/api/apiClient';
import { type AssetStore, createAssetStore } from '@/services/asset-store/assetStore';
import { createServerAssets, type ServerAssets } from '@/services/asset-store/serverAssets';
import type { OfflineCache } from '@/services/offline-cache/offlineCache';
import { openServerTickets, type ServerTickets } from '@/services/ticket-store/serverTickets';
import { createTicketStore, type TicketStore } from '@/services/ticket-store/ticketStore';
import { type PendingOverlay, startPendingOverlay } from '@/services/write-queue/pendingOverlay';
import type { WriteQueue } from '@/services/write-queue/writeQueue';

import { type LookupsStore, openLookupsStore } from './lookupsStore';

export interface RecordStores {
  lookupsStore: LookupsStore;
  serverAssets: ServerAssets;
  serverTickets: ServerTickets;
  overlay: PendingOverlay;
  assetStore: AssetStore;
  ticketStore: TicketStore;
}

interface RecordStoresOptions {
  api: ApiClient;
  cache: OfflineCache;
  queue: WriteQueue;
  userId: string;
}

/** Resolves with the lookups, the tickets and the assets of queued writes read from the cache. */
export async function openRecordStores({
  api,
  cache,
  queue,
  userId,
}: RecordStoresOptions): Promise<RecordStores> {
  const listQueuedAssets = () => queue.store.getState().items.flatMap((item) => item.subject.asset ?? []);

  const lookupsStore = await openLookupsStore(api, cache);
  const serverTickets = await openServerTickets({
    api,
    cache,
    userId,
    listRetainedIds: () =>
      queue.store.getState().items.flatMap((item) => listAffectedIds(item.write).ticketIds),
  });
  const serverAssets = createServerAssets({
    api,
    cache,
    listPinnedAssets: () => [
      ...listQueuedAssets(),
      ...(serverTickets.listOwnTickets() ?? []).flatMap((ticket) => ticket.assets),
    ],
  });
  const overlay = startPendingOverlay({ queue, serverAssets, serverTickets, lookupsStore });
  await serverAssets.restoreAssets(listQueuedAssets());

  return {
    lookupsStore,
    serverAssets,
    serverTickets,
    overlay,
    assetStore: createAssetStore(api, serverAssets, overlay),
    ticketStore: createTicketStore({ userId, serverTickets, serverAssets, overlay }),
  };
}
