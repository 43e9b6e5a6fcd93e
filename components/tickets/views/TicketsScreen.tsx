import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { EmptyState } from '@/components/ui/EmptyState';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';
import { useOpenItem } from '@/hooks/useOpenItem';

import { useTicketFilter } from '../data/useTicketFilter';
import { useTicketList } from '../data/useTicketList';
import { TicketDetailScreen } from './TicketDetailScreen';
import { TicketListPane } from './TicketListPane';

export function TicketsScreen() {
  const router = useRouter();
  const { isTablet } = useLayout();
  const filter = useTicketFilter();
  const list = useTicketList(filter);
  const firstTicketId = list.rows.data?.find((row) => row.type === 'ticket')?.id;
  const [openId, setOpenId] = useOpenItem(firstTicketId, JSON.stringify(filter.query));
  const selectedId = isTablet ? openId : undefined;

  function openTicket(ticketId: string): void {
    setOpenId(ticketId);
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
