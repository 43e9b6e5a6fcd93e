import { upsertById } from '@/lib/collections';
import type { ServerAssets } from '@/services/asset-store/serverAssets';
import type { PendingOverlay } from '@/services/write-queue/pendingOverlay';
import type { Ticket } from '@/types/api';

import type { ServerTickets } from './serverTickets';

/** The tickets that screens show: the server's, with pending writes applied. */
export interface TicketStore {
  getTicket: (id: string) => Ticket | undefined;
  /** By due date. A ticket stays in the list until the server has acknowledged its completion. */
  listOwnTickets: () => Ticket[] | undefined;
  loadTicket: (id: string) => Promise<void>;
  /** Fetches the user's tickets and the details of their assets, so that all of them can be worked offline. */
  loadOwnTickets: () => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

interface TicketStoreOptions {
  userId: string;
  serverTickets: ServerTickets;
  serverAssets: ServerAssets;
  overlay: PendingOverlay;
}

export function createTicketStore({
  userId,
  serverTickets,
  serverAssets,
  overlay,
}: TicketStoreOptions): TicketStore {
  let prefetchedAssetVersions = new Map<string, number>();

  const getTicket = (id: string) => overlay.getRecords().tickets.get(id) ?? serverTickets.ticketsById.get(id);

  function listOwnTickets(): Ticket[] | undefined {
    const ownTickets = serverTickets.listOwnTickets()?.map((ticket) => getTicket(ticket.id) ?? ticket);
    const newlyOwnTickets = [...overlay.getRecords().tickets.values()].filter(
      ({ id, assignee_id }) =>
        assignee_id === userId && serverTickets.ticketsById.get(id)?.assignee_id !== userId,
    );
    return ownTickets && sortByDueDate(upsertById(ownTickets, newlyOwnTickets));
  }

  async function loadOwnTickets(): Promise<void> {
    await serverTickets.refreshOwnTickets();
    const assets = (serverTickets.listOwnTickets() ?? []).flatMap((ticket) => ticket.assets);
    const versions = new Map(assets.map((asset) => [asset.id, asset.version]));
    await serverAssets.fetchAssets(
      [...versions.keys()].filter((id) => prefetchedAssetVersions.get(id) !== versions.get(id)),
    );
    await serverAssets.flushTables();
    prefetchedAssetVersions = versions;
  }

  return {
    getTicket,
    listOwnTickets,
    async loadTicket(id) {
      const isUnsent = getTicket(id)?.version === 0;
      if (!isUnsent) {
        await serverTickets.fetchTicket(id);
      }
    },
    loadOwnTickets,
    subscribe(listener) {
      const unsubscribeFunctions = [serverTickets.subscribe(listener), overlay.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** This runs during render, so each due_at is parsed once rather than at each comparison. */
function sortByDueDate(tickets: Ticket[]): Ticket[] {
  return tickets
    .map((ticket) => ({ ticket, dueTime: Date.parse(ticket.due_at) }))
    .sort((first, second) => first.dueTime - second.dueTime || first.ticket.number - second.ticket.number)
    .map(({ ticket }) => ticket);
}
