import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatTicketNumber } from '@/lib/format/text';
import { calculateDueAt, PRIORITIES } from '@/lib/tickets/ticketRules';
import { editTicketSchema } from '@/lib/tickets/ticketSchemas';
import { formatPriority, lowercaseDayName } from '@/lib/tickets/ticketText';
import type { Ticket } from '@/types/api';

import { ticketErrorMessages } from '../data/ticketMessages';
import { useUpdateTicket } from '../data/useTicketMutations';

const priorityOptions = PRIORITIES.map((priority) => ({ value: priority, label: formatPriority(priority) }));

export function EditTicketDialog({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const updateTicket = useUpdateTicket(ticket.id);
  const { formatDateTime } = useDateFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(editTicketSchema),
    defaultValues: { priority: ticket.priority, instructions: ticket.instructions },
  });

  return (
    <ConfirmDialog
      title={`Edit ${formatTicketNumber(ticket.number)}`}
      confirmLabel="Save"
      isLoading={updateTicket.isPending}
      onConfirm={handleSubmit((patch) => updateTicket.mutate(patch, { onSuccess: onClose }))}
      onCancel={onClose}
    >
      <Controller
        control={control}
        name="priority"
        render={({ field }) => {
          const dueTime = lowercaseDayName(formatDateTime(calculateDueAt(field.value, ticket.created_at)));
          return (
            <Field label="Priority" hint={`Due ${dueTime}, counted from when it was raised.`}>
              <SegmentedControl
                label="Priority"
                options={priorityOptions}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          );
        }}
      />
      <FormTextField control={control} name="instructions" label="Instructions" multiline />
      <ErrorBanner error={updateTicket.error} messages={ticketErrorMessages} />
    </ConfirmDialog>
  );
}
