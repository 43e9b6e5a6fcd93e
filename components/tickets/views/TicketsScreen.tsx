import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';
import type { TicketQuery } from '@/lib/tickets/ticketList';

import { TicketDetailScreen } from './TicketDetailScreen';
import { TicketListPane } from './TicketListPane';
import { useTicketFilter } from '../data/useTicketFilter';
import { useTicketList } from '../data/useTicketList';

export function TicketsScreen() {
  const router = useRouter();
  const { isTablet } = useLayout();
  const filter = useTicketFilter();
  const list = useTicketList(filter);
  const [selection, setSelection] = useState<{ ticketId: string | undefined; query: TicketQuery }>();

  // Each filter opens its first ticket, which then stays open even when a live update reorders the list.
  const firstTicketId = list.rows.data?.find((row) => row.type === 'ticket')?.id;
  const isSelectionOutdated = selection?.query !== filter.query || (!selection.ticketId && firstTicketId);
  if (list.rows.data && isSelectionOutdated) {
    setSelection({ ticketId: firstTicketId, query: filter.query });
  }
  const selectedId = isTablet ? selection?.ticketId : undefined;

  function openTicket(ticketId: string): void {
    setSelection({ ticketId, query: filter.query });
    if (!isTablet) {
      router.push(`/ticket/${ticketId}`);
    }
  }

  return (
    <SplitView
      list={<TicketListPane filter={filter} list={list} selectedId={selectedId} onTicketPress={openTicket} />}
      detail={
        selectedId ? (
          <TicketDetailScreen key={selectedId} ticketId={selectedId} />
        ) : (
          <EmptyState
            icon={ClipboardList}
            tone="neutral"
            title="No ticket selected"
            message="A ticket's assets, faults and work appear here."
          />
        )
      }
    />
  );
}
