import { useRouter } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';

import { useDraftTicketIds, useStoredWorkDraft } from '@/components/complete-work/data/useWorkDraftStorage';
import { Banner } from '@/components/ui/Banner';
import { useSessionServices } from '@/contexts/SessionContext';
import { useOwnTickets } from '@/hooks/useOwnTickets';
import { formatTicketNumber } from '@/lib/format/text';
import type { Ticket } from '@/types/api';

/** Leads to the drafts of tickets that have left the user's list, because they were reassigned or closed. */
export function UnlistedDraftNotices() {
  const { ticketStore } = useSessionServices();
  const { data: ownTickets = [] } = useOwnTickets();
  return useDraftTicketIds(ownTickets.map((ticket) => ticket.id))
    .flatMap((id) => ticketStore.getTicket(id) ?? [])
    .map((ticket) => <DraftNotice key={ticket.id} ticket={ticket} />);
}

function DraftNotice({ ticket }: { ticket: Ticket }) {
  const router = useRouter();
  const { draft } = useStoredWorkDraft(ticket);
  return (
    draft && (
      <Banner
        tone="warning"
        icon={FilePen}
        message={`Your work on ${formatTicketNumber(ticket.number)} is not submitted yet.`}
        action={{ label: 'Continue', onPress: () => router.push(`/ticket/complete/${ticket.id}`) }}
      />
    )
  );
}
