import { OptionDialog } from '@/components/ui/OptionDialog';
import { useToast } from '@/contexts/ToastContext';
import { useLookups } from '@/hooks/useLookups';
import { formatTicketNumber } from '@/lib/format/text';
import { describeError } from '@/services/api/describeError';
import type { Ticket } from '@/types/api';

import { ticketErrorMessages } from '../data/ticketMessages';
import { useAssigneeOptions } from '../data/useAssigneeOptions';
import { useUpdateTicket } from '../data/useTicketMutations';

export function AssignTicketDialog({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const options = useAssigneeOptions();
  const updateTicket = useUpdateTicket(ticket.id);
  const { getUserName } = useLookups();
  const { showToast } = useToast();
  const ticketNumber = formatTicketNumber(ticket.number);

  // The dialog closes on selection, so the outcome is reported by a toast.
  function assignTicket(assigneeId: string | null): void {
    const outcome = assigneeId ? `assigned to ${getUserName(assigneeId)}` : 'is now unassigned';
    updateTicket.mutateAsync({ assignee_id: assigneeId }).then(
      () => showToast({ tone: 'success', message: `${ticketNumber} ${outcome}` }),
      (error) => showToast({ tone: 'danger', message: describeError(error, ticketErrorMessages) }),
    );
  }

  return (
    <OptionDialog<string | null>
      title={`Assign ${ticketNumber} to`}
      options={ticket.assignee_id ? [...options, { value: null, label: 'Nobody' }] : options}
      value={ticket.assignee_id}
      onSelect={assignTicket}
      onClose={onClose}
    />
  );
}
