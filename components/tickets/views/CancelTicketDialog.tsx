import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { useToast } from '@/contexts/ToastContext';
import { formatTicketNumber } from '@/lib/format/text';
import { noteSchema } from '@/lib/tickets/ticketSchemas';
import type { Ticket } from '@/types/api';

import { ticketErrorMessages } from '../data/ticketMessages';
import { useCancelTicket } from '../data/useTicketMutations';

export function CancelTicketDialog({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const cancelTicket = useCancelTicket(ticket.id);
  const { showToast } = useToast();
  const ticketNumber = formatTicketNumber(ticket.number);

  async function submitReason(reason: string): Promise<void> {
    await cancelTicket.mutateAsync(reason);
    showToast({ tone: 'success', message: `${ticketNumber} cancelled` });
  }

  return (
    <TextPromptDialog
      title={`Cancel ${ticketNumber}?`}
      subtitle="Its unfixed faults go back to the Faults tab. Work that is already recorded is kept."
      field={{ label: 'Reason', placeholder: 'Optional', multiline: true, autoFocus: false }}
      schema={noteSchema}
      submitLabel="Yes, cancel it"
      cancelLabel="Keep ticket"
      isDestructive
      errorMessages={ticketErrorMessages}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
