import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useSessionServices } from '@/contexts/SessionContext';
import { buildStoreQuery } from '@/services/session/storeQueries';
import type { Ticket } from '@/types/api';

import { buildOfflineRead, type OfflineRead } from './offlineRead';

/** A ticket that was reassigned to someone else keeps its cached data, so that work on it can still be sent. */
export function useTicket(id: string): OfflineRead<Ticket> {
  const { ticketStore } = useSessionServices();
  const query = useQuery(buildStoreQuery(['tickets', 'detail', id], () => ticketStore.loadTicket(id)));
  const ticket = useSyncExternalStore(ticketStore.subscribe, () => ticketStore.getTicket(id));
  return buildOfflineRead(ticket, query);
}
