import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';

import { useStoredWorkDraft } from '@/components/complete-work/data/useWorkDraftStorage';
import { Banner } from '@/components/ui/Banner';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { usePermission } from '@/contexts/SessionContext';
import type { Ticket } from '@/types/api';

import { useUpdateTicket } from '../data/useTicketMutations';

export function TicketNotices({ ticket }: { ticket: Ticket }) {
  const router = useRouter();
  const canManage = usePermission('manage_tickets');
  const updateTicket = useUpdateTicket(ticket.id);
  const { draft } = useStoredWorkDraft(ticket);

  return (
    <>
      {ticket.needs_review && canManage && (
        <Banner
          tone="warning"
          icon={Flag}
          title="Late or conflicting work"
          message="Check that the work on this ticket is right."
          action={{ label: 'Mark reviewed', onPress: () => updateTicket.mutate({ needs_review: false }) }}
        />
      )}
      <ErrorBanner error={updateTicket.error} />
      {!!ticket.cancel_reason && (
        <Banner tone="neutral" icon={Ban} title="Reason for cancelling" message={ticket.cancel_reason} />
      )}
      {draft && (
        <Banner
          icon={FilePen}
          message="You have a draft of the work that is not submitted yet."
          action={{ label: 'Continue', onPress: () => router.push(`/ticket/complete/${ticket.id}`) }}
        />
      )}
    </>
  );
}
