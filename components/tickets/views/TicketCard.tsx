import Flag from 'lucide-react-native/icons/flag';

import { PriorityPill } from '@/components/faults/views/PriorityPill';
import { Pill } from '@/components/ui/Pill';
import { QueuedPill } from '@/components/ui/QueuedPill';
import { RecordCard } from '@/components/ui/RecordCard';
import { usePermission } from '@/contexts/SessionContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { useTicket } from '@/hooks/useTicket';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import { formatDistance } from '@/lib/format/numbers';
import { formatTicketNumber, joinDetails } from '@/lib/format/text';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import { formatTicketTitle } from '@/lib/tickets/ticketText';
import type { Position, TicketSummary } from '@/types/api';

import { DuePill } from './DuePill';
import { TicketStatusPill } from './TicketStatusPill';

interface TicketCardProps {
  ticket: TicketSummary;
  /** The position from which to show the ticket's distance. */
  origin?: Position;
  isSelected: boolean;
  onPress: () => void;
}

export function TicketCard(props: TicketCardProps) {
  return useQueuedIds().has(props.ticket.id) ? <QueuedCard {...props} /> : <CardLayout {...props} />;
}

/** The server's list does not reflect queued writes, so this card reads the ticket with them applied. */
function QueuedCard(props: TicketCardProps) {
  const { data: ticket = props.ticket } = useTicket(props.ticket.id);
  return <CardLayout {...props} ticket={ticket} isQueued />;
}

function CardLayout({
  ticket,
  origin,
  isSelected,
  onPress,
  isQueued,
}: TicketCardProps & { isQueued?: boolean }) {
  const lookups = useLookups();
  const { formatDay } = useDateFormat();
  const canManage = usePermission('manage_tickets');
  const { first_asset: asset, assignee_id, closed_at, status } = ticket;

  return (
    <RecordCard
      title={formatTicketTitle(ticket, lookups)}
      subtitle={joinDetails(
        formatTicketNumber(ticket.number),
        ticket.asset_ids.length === 1 && asset.reference,
        asset.street,
      )}
      badge={<PriorityPill priority={ticket.priority} />}
      pills={
        <>
          <DuePill ticket={ticket} />
          {status !== 'new' && status !== 'assigned' && <TicketStatusPill status={status} />}
          {ticket.needs_review && canManage && <Pill label="To review" tone="warning" icon={Flag} />}
          {isQueued && <QueuedPill />}
        </>
      }
      footnote={joinDetails(
        origin && formatDistance(measureDistanceMetres(origin, asset)),
        closed_at && formatDay(closed_at),
        canManage && (assignee_id ? lookups.getUserName(assignee_id) : 'Unassigned'),
      )}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
