import { useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { TicketStatusPill } from '@/components/tickets/views/TicketStatusPill';
import { ListRow } from '@/components/ui/ListRow';
import { useCanOpenTicket } from '@/hooks/useCanOpenTicket';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatTicketNumber } from '@/lib/format/text';
import { lowercaseDayName } from '@/lib/tickets/ticketText';
import type { TicketReference } from '@/types/api';

/** The number, status and due date that every role may read out. */
export function TicketReferenceRow({ ticket }: { ticket: TicketReference }) {
  const router = useRouter();
  const { formatDateTime } = useDateFormat();
  const canOpen = useCanOpenTicket()(ticket.id);
  return (
    <ListRow
      title={formatTicketNumber(ticket.number)}
      subtitle={`Due ${lowercaseDayName(formatDateTime(ticket.due_at))}`}
      icon={ClipboardList}
      tone="primary"
      trailing={<TicketStatusPill status={ticket.status} />}
      hasChevron={canOpen}
      onPress={canOpen ? () => router.push(`/ticket/${ticket.id}`) : undefined}
    />
  );
}
