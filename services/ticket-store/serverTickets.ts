import { createEmitter } from '@/lib/async/emitter';
import { isTicketOpen } from '@/lib/tickets/ticketRules';
import type { ApiClient } from '@/services/api/apiClient';
import type { OfflineCache } from '@/services/offline-cache/offlineCache';
import type { Ticket } from '@/types/api';

const TICKET_ENTRY_PREFIX = 'ticket:';
const OWN_IDS_ENTRY_NAME = 'own-ticket-ids';

/** Besides the user's own tickets and those with queued work, this many recently loaded ones are kept. */
const MAX_OTHER_TICKET_COUNT = 50;
const MAX_PAGE_SIZE = 200;

/** The device's copy of the server's tickets, without pending writes. The highest version of a ticket wins. */
export interface ServerTickets {
  ticketsById: ReadonlyMap<string, Ticket>;
  /** The user's open tickets. Undefined until the first refresh after sign-in. */
  listOwnTickets: () => Ticket[] | undefined;
  /** Resolves once the tickets are in the offline cache. */
  saveTickets: (tickets: Ticket[]) => Promise<void>;
  fetchTicket: (id: string) => Promise<void>;
  refreshOwnTickets: () => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

interface ServerTicketsOptions {
  api: ApiClient;
  cache: OfflineCache;
  userId: string;
  listRetainedIds: () => string[];
}

export async function openServerTickets(options: ServerTicketsOptions): Promise<ServerTickets> {
  const { api, cache, userId, listRetainedIds } = options;
  const listTicketEntryNames = () => cache.listNames(TICKET_ENTRY_PREFIX);
  const cachedTickets = await Promise.all(listTicketEntryNames().map(cache.readEntry<Ticket>));
  const cachedOwnIds = await cache.readEntry<string[]>(OWN_IDS_ENTRY_NAME);
  cache.pinEntries(() => [OWN_IDS_ENTRY_NAME, ...listTicketEntryNames()]);

  /** Ordered from the least to the most recently loaded. */
  const ticketsById = new Map(cachedTickets.flatMap((ticket) => (ticket ? [[ticket.id, ticket]] : [])));
  const ownIds = new Set(cachedOwnIds);
  const changes = createEmitter();
  let hasOwnList = cachedOwnIds !== undefined;

  /** Returns whether the stored ticket changed. */
  function mergeTicket(ticket: Ticket): boolean {
    const storedTicket = ticketsById.get(ticket.id);
    if (storedTicket && storedTicket.version > ticket.version) {
      return false;
    }
    if (ticket.assignee_id === userId && isTicketOpen(ticket)) {
      ownIds.add(ticket.id);
    } else {
      ownIds.delete(ticket.id);
    }
    // The assets that a ticket embeds change without its version.
    const isUnchanged = storedTicket !== undefined && JSON.stringify(storedTicket) === JSON.stringify(ticket);
    ticketsById.delete(ticket.id);
    ticketsById.set(ticket.id, isUnchanged ? storedTicket : ticket);
    return !isUnchanged;
  }

  /** Full storage evicts even pinned entries. */
  function isMissingFromCache({ id, version }: Ticket): boolean {
    return ticketsById.get(id)?.version === version && cache.getEntrySize(TICKET_ENTRY_PREFIX + id) === 0;
  }

  function evictOtherTickets(): string[] {
    const retainedIds = new Set([...ownIds, ...listRetainedIds()]);
    const evictedIds = [...ticketsById.keys()]
      .filter((id) => !retainedIds.has(id))
      .slice(0, -MAX_OTHER_TICKET_COUNT);
    evictedIds.forEach((id) => ticketsById.delete(id));
    return evictedIds;
  }

  async function saveTickets(tickets: Ticket[]): Promise<void> {
    const changedTickets = tickets.filter((ticket) => mergeTicket(ticket) || isMissingFromCache(ticket));
    const evictedIds = evictOtherTickets();
    changes.emit();
    await cache.writeEntries({
      ...Object.fromEntries(changedTickets.map((ticket) => [TICKET_ENTRY_PREFIX + ticket.id, ticket])),
      ...(hasOwnList && { [OWN_IDS_ENTRY_NAME]: [...ownIds] }),
    });
    if (evictedIds.length > 0) {
      await cache.removeEntries(evictedIds.map((id) => TICKET_ENTRY_PREFIX + id));
    }
  }

  const listOwnTickets = () => [...ownIds].flatMap((id) => ticketsById.get(id) ?? []);

  async function refreshOwnTickets(): Promise<void> {
    const ticketsBeforeRequest = listOwnTickets();
    const items = await fetchOwnTickets(api);
    const fetchedIds = new Set(items.map((ticket) => ticket.id));
    // A ticket that was saved during the request may be newer than the response.
    ticketsBeforeRequest
      .filter((ticket) => !fetchedIds.has(ticket.id) && ticketsById.get(ticket.id) === ticket)
      .forEach((ticket) => ownIds.delete(ticket.id));
    hasOwnList = true;
    await saveTickets(items);
  }

  return {
    ticketsById,
    listOwnTickets: () => (hasOwnList ? listOwnTickets() : undefined),
    saveTickets,
    fetchTicket: async (id) => saveTickets([await api.get('/tickets/{id}', { path: { id } })]),
    refreshOwnTickets,
    subscribe: changes.subscribe,
  };
}

async function fetchOwnTickets(api: ApiClient): Promise<Ticket[]> {
  const tickets: Ticket[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/tickets/own', { query: { cursor, limit: MAX_PAGE_SIZE } });
    tickets.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return tickets;
}
