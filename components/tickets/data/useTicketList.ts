import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { useApi, usePermission } from '@/contexts/SessionContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOwnTickets } from '@/hooks/useOwnTickets';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import {
  addTicketCounts,
  countTickets,
  insertUnsentTickets,
  matchesAssignee,
  queryTickets,
  type TicketQuery,
} from '@/lib/tickets/ticketList';
import { OPEN_TICKET_STATUSES, isTicketOpen } from '@/lib/tickets/ticketRules';
import { buildTicketRows, type TicketListRow } from '@/lib/tickets/ticketSections';
import type { Ticket, TicketCounts, TicketSummary } from '@/types/api';

import type { TicketFilter } from './useTicketFilter';

export interface TicketList {
  rows: PagedQuery<TicketListRow>;
  counts: TicketCounts | undefined;
  /** True when a user who may see every ticket is shown only the ones that the device holds. */
  isLimitedToOwn: boolean;
}

interface TicketSource {
  data: TicketSummary[] | undefined;
  error: unknown;
  counts: TicketCounts | undefined;
}

/** An operative's open tickets always come from the device, so their list is the same with or without signal. */
export function useTicketList({ view, query }: TicketFilter): TicketList {
  const api = useApi();
  const isOnline = useIsOnline();
  const canManage = usePermission('manage_tickets');
  const invalidateTopics = useInvalidateTopics();
  const { now, timeZone } = useDateFormat();
  const isOpenView = view === 'open' || view === 'in_progress';

  const serverList = usePagedQuery(
    ['tickets', 'list', query],
    (cursor) => api.get('/tickets', { query: { ...query, cursor } }),
    { enabled: canManage || !isOpenView },
  );
  const serverCounts = useQuery({
    queryKey: ['tickets', 'counts', query.assignee_id],
    queryFn: () => api.get('/tickets/counts', { query: { assignee_id: query.assignee_id } }),
    enabled: canManage,
    // Tickets become overdue without any event.
    refetchInterval: isOnline && millisecondsInMinute,
  });
  const fullList = useWithUnsentTickets({ ...serverList, counts: serverCounts.data }, query);
  const deviceList = useDeviceTickets(query);

  const usesDevice = isOpenView && (!canManage || (!isOnline && !serverList.data));
  const { data: tickets, error } = usesDevice ? deviceList : fullList;
  const { counts } = canManage && !usesDevice ? fullList : deviceList;

  const sectionCounts = view === 'open' && !query.search ? counts : undefined;
  const sort = query.sort ?? 'due_at';
  const rows = useMemo(
    () => tickets && buildTicketRows(tickets, { sort, now, timeZone, counts: sectionCounts }),
    [tickets, sort, now, timeZone, sectionCounts],
  );

  return {
    rows: { ...serverList, data: rows, error, refetch: () => invalidateTopics('tickets') },
    counts,
    isLimitedToOwn: canManage && usesDevice,
  };
}

/** The user's open tickets, and those whose completion has not reached the server. */
function useDeviceTickets(query: TicketQuery): TicketSource {
  const { data: ownTickets, error } = useOwnTickets();
  const queuedIds = useQueuedIds();
  const { now, timeZone } = useDateFormat();

  return useMemo(() => {
    const tickets = ownTickets?.filter((ticket) => isTicketOpen(ticket) || queuedIds.has(ticket.id));
    return {
      data: tickets && queryDeviceTickets(tickets, query),
      error,
      counts: tickets && countTickets(tickets, now, timeZone),
    };
  }, [ownTickets, error, queuedIds, query, now, timeZone]);
}

/** Adds the "Fix now" tickets that exist only in the write queue to the server's list and counts. */
function useWithUnsentTickets({ data, error, counts }: TicketSource, query: TicketQuery): TicketSource {
  const ownTickets = useOwnTickets().data;
  const { now, timeZone } = useDateFormat();

  return useMemo(() => {
    const unsentTickets = (ownTickets ?? []).filter(
      (ticket) => ticket.number === UNASSIGNED_NUMBER && matchesAssignee(ticket, query),
    );
    return {
      data: data && insertUnsentTickets(data, queryDeviceTickets(unsentTickets, query), query),
      error,
      counts: counts && addTicketCounts(counts, countTickets(unsentTickets, now, timeZone)),
    };
  }, [data, error, counts, ownTickets, query, now, timeZone]);
}

/** A ticket whose completion is queued stays in the open view. */
function queryDeviceTickets(tickets: Ticket[], query: TicketQuery): Ticket[] {
  const statuses = query.statuses ?? [...OPEN_TICKET_STATUSES, 'completed'];
  return queryTickets(tickets, { ...query, statuses });
}
