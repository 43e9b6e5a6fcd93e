import { useRouter } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';

import { DetailMap } from '@/components/assets/views/DetailMap';
import { type Detail, DetailGrid } from '@/components/ui/DetailGrid';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { QueuedPill } from '@/components/ui/QueuedPill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ticketStatusLabels } from '@/constants/labels';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { useTicket } from '@/hooks/useTicket';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import { formatTicketNumber, joinDetails } from '@/lib/format/text';
import { getDueGroup } from '@/lib/tickets/ticketList';
import { isTicketOpen } from '@/lib/tickets/ticketRules';
import { formatPriority, formatTicketTitle, lowercaseDayName } from '@/lib/tickets/ticketText';
import type { Ticket } from '@/types/api';

import { ticketErrorMessages } from '../data/ticketMessages';
import { EditTicketButton, TicketActions } from './TicketActions';
import { TicketAssets } from './TicketAssets';
import { TicketNotices } from './TicketNotices';
import { TicketStatusPill } from './TicketStatusPill';
import { TicketWork } from './TicketWork';

interface TicketDetailScreenProps {
  ticketId: string;
  hasBackButton?: boolean;
}

export function TicketDetailScreen({ ticketId, hasBackButton }: TicketDetailScreenProps) {
  const query = useTicket(ticketId);
  const { isWide } = useLayout();
  const lookups = useLookups();
  const { formatDateTime } = useDateFormat();
  const isQueued = useQueuedIds().has(ticketId);
  const ticket = query.data;

  if (!ticket) {
    return (
      <Screen title="Ticket" background="surface" hasBackButton={hasBackButton}>
        <QueryContent query={query} errorMessages={ticketErrorMessages}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  const pills = (
    <>
      <TicketStatusPill status={ticket.status} />
      {isQueued && <QueuedPill />}
    </>
  );
  const subtitle = joinDetails(
    formatTicketNumber(ticket.number),
    `raised ${lowercaseDayName(formatDateTime(ticket.created_at))}`,
  );
  // In a narrow pane the title fills the header's row.
  const headerProps = isWide
    ? { titleAccessory: pills, subtitle }
    : {
        toolbar: (
          <Row wraps>
            {pills}
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          </Row>
        ),
      };
  return (
    <Screen
      title={formatTicketTitle(ticket, lookups)}
      {...headerProps}
      background="surface"
      hasBackButton={hasBackButton}
      actions={<EditTicketButton ticket={ticket} />}
      footer={isTicketOpen(ticket) && <TicketActions ticket={ticket} />}
      onRefresh={query.refetch}
    >
      <ErrorBanner error={isQueued ? undefined : query.error} messages={ticketErrorMessages} />
      <TicketNotices ticket={ticket} />
      <TicketOverview ticket={ticket} />
      <TicketAssets ticket={ticket} />
      {ticket.work_records.length > 0 && <TicketWork ticket={ticket} />}
    </Screen>
  );
}

function TicketOverview({ ticket }: { ticket: Ticket }) {
  const router = useRouter();
  const { getUserName } = useLookups();
  const { formatDateTime, now, timeZone } = useDateFormat();
  const isOverdue = getDueGroup(ticket, now, timeZone) === 'overdue';

  const details: Detail[] = [
    { label: 'Priority', value: formatPriority(ticket.priority) },
    {
      label: isOverdue ? 'Overdue since' : 'Due',
      value: formatDateTime(ticket.due_at),
      color: isOverdue ? 'danger' : undefined,
    },
    { label: 'Assigned to', value: ticket.assignee_id ? getUserName(ticket.assignee_id) : 'Nobody' },
  ];
  if (ticket.closed_at) {
    details.push({ label: ticketStatusLabels[ticket.status], value: formatDateTime(ticket.closed_at) });
  }

  return (
    <>
      <DetailMap assets={ticket.assets} />
      <DetailGrid details={details} columnCount="auto" />
      {!!ticket.instructions && (
        <Section title="Instructions">
          <Text>{ticket.instructions}</Text>
        </Section>
      )}
      {!!ticket.cable_fault_id && (
        <ListRow
          icon={Cable}
          tone="danger"
          title="Open the cable fault"
          subtitle="These assets stay faulty until it is closed."
          hasChevron
          onPress={() => router.push(`/cable-fault/${ticket.cable_fault_id}`)}
        />
      )}
    </>
  );
}
