import { useMemo, useState } from 'react';

import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useGpsFix } from '@/hooks/useGpsFix';
import type { TicketQuery } from '@/lib/tickets/ticketList';
import type { Position, TicketSort, TicketStatus } from '@/types/api';

export type TicketView = 'open' | 'review' | Exclude<TicketStatus, 'assigned'>;

export interface TicketFilter {
  view: TicketView;
  setView: (view: TicketView) => void;
  assigneeId: string | undefined;
  setAssigneeId: (assigneeId: string | undefined) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  setSort: (sort: TicketSort) => void;
  /** The user's position while the list is sorted by distance. */
  origin: Position | undefined;
  /** Why a requested sort by distance is not in effect. */
  locationStatus: 'locating' | 'denied' | 'unavailable' | undefined;
  query: TicketQuery;
}

export function useTicketFilter(): TicketFilter {
  const [view, setView] = useState<TicketView>('open');
  const [assigneeId, setAssigneeId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const gps = useGpsFix();
  const origin = gps.fix;

  const query = useMemo(
    (): TicketQuery => ({
      statuses: view === 'open' || view === 'review' ? undefined : [view],
      needs_review: view === 'review' || undefined,
      assignee_id: assigneeId,
      search: search || undefined,
      ...(origin && { sort: 'distance', lat: origin.lat, lng: origin.lng }),
    }),
    [view, assigneeId, search, origin],
  );

  return {
    view,
    setView,
    assigneeId,
    setAssigneeId,
    searchText,
    setSearchText,
    setSort: (sort) => (sort === 'distance' ? gps.requestFix() : gps.cancelFix()),
    origin,
    locationStatus: gps.isLocating ? 'locating' : gps.failure,
    query,
  };
}
