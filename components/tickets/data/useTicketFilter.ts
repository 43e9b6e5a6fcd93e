import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { TicketQuery } from '@/lib/tickets/ticketList';
import type { LocationService } from '@/services/dependencies';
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

const SEARCH_DEBOUNCE_MS = 250;

export function useTicketFilter(): TicketFilter {
  const { location } = useDependencies();
  const [view, setView] = useState<TicketView>('open');
  const [assigneeId, setAssigneeId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const originRequest = useMutation({ mutationFn: () => requestPosition(location) });
  const origin = originRequest.data;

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

  const locationStatuses = {
    idle: undefined,
    pending: 'locating',
    error: 'unavailable',
    success: origin ? undefined : 'denied',
  } as const;

  return {
    view,
    setView,
    assigneeId,
    setAssigneeId,
    searchText,
    setSearchText,
    setSort: (sort) => (sort === 'distance' ? originRequest.mutate() : originRequest.reset()),
    origin,
    locationStatus: locationStatuses[originRequest.status],
    query,
  };
}

/** Resolves to undefined when the permission is refused. */
async function requestPosition(location: LocationService): Promise<Position | undefined> {
  const permission = await location.requestPermission();
  return permission === 'granted' ? location.getCurrentFix() : undefined;
}
