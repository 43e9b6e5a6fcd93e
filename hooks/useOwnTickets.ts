import { useQuery } from '@tanstack/react-query';

import { usePermission, useSessionServices } from '@/contexts/SessionContext';
import { buildOwnTicketsQuery } from '@/services/session/storeQueries';
import type { Ticket } from '@/types/api';

import { buildOfflineRead, type OfflineRead } from './offlineRead';
import { useShallowSnapshot } from './useShallowSnapshot';

/** The user's open tickets by due date, including those whose completion is still queued. */
export function useOwnTickets(): OfflineRead<Ticket[]> {
  const { ticketStore } = useSessionServices();
  const query = useQuery({
    ...buildOwnTicketsQuery(ticketStore, usePermission('complete_work')),
    // SessionProvider keeps this query fresh, and opening an asset must not cause a request.
    refetchOnMount: false,
  });
  const tickets = useShallowSnapshot(ticketStore.subscribe, ticketStore.listOwnTickets);
  return buildOfflineRead(tickets, query);
}
