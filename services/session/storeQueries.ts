import type { UseQueryOptions } from '@tanstack/react-query';

import type { TicketStore } from '@/services/ticket-store/ticketStore';
import type { EventTopic } from '@/types/api';

export type StoreQuery = UseQueryOptions<null>;

/**
 * A query that fills a store and holds no data itself. It is always stale, because the store may have
 * evicted the records and knows better whether they are fresh.
 */
export function buildStoreQuery(queryKey: [EventTopic, ...unknown[]], load: () => Promise<void>): StoreQuery {
  return {
    queryKey,
    queryFn: () => load().then(() => null),
    staleTime: 0,
    gcTime: 0,
  };
}

export function buildOwnTicketsQuery(ticketStore: TicketStore, canCompleteWork: boolean): StoreQuery {
  return { ...buildStoreQuery(['tickets', 'own'], ticketStore.loadOwnTickets), enabled: canCompleteWork };
}
