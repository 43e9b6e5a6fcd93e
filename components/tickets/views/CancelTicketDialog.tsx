import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useToast } from '@/contexts/ToastContext';
import { formatTicketNumber } from '@/lib/format/text';
import { cancelTicketSchema } from '@/lib/tickets/ticketSchemas';
import type { Ticket } from '@/types/api';

import { ticketErrorMessages } from '../data/ticketMessages';
import { useCancelTicket } from '../data/useTicketMutations';

export function CancelTicketDialog({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const cancelTicket = useCancelTicket(ticket.id);
  const { showToast } = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cancelTicketSchema),
    defaultValues: { reason: '' },
  });
  const ticketNumber = formatTicketNumber(ticket.number);

  function handleSuccess(): void {
    showToast({ tone: 'success', message: `${ticketNumber} cancelled` });
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Cancel ${ticketNumber}?`}
      message="Its unfixed faults go back to the Faults tab. Work that is already recorded is kept."
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep ticket"
      isDestructive
      isLoading={cancelTicket.isPending}
      onConfirm={handleSubmit(({ reason }) => cancelTicket.mutate(reason, { onSuccess: handleSuccess }))}
      onCancel={onClose}
    >
      <FormTextField control={control} name="reason" label="Reason" placeholder="Optional" multiline />
      <ErrorBanner error={cancelTicket.error} messages={ticketErrorMessages} />
    </ConfirmDialog>
  );
}
