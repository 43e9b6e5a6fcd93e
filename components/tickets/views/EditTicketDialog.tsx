import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { priorityOptions } from '@/components/faults/views/priorityOptions';
import { Field } from '@/components/ui/Field';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDateFormat } from '@/hooks/useDateFormat';
import { pickDifferences } from '@/lib/collections';
import { formatTicketNumber } from '@/lib/format/text';
import { calculateDueAt } from '@/lib/tickets/ticketRules';
import { editTicketSchema } from '@/lib/tickets/ticketSchemas';
import { lowercaseDayName } from '@/lib/tickets/ticketText';
import type { Ticket } from '@/types/api';

import { ticketErrorMessages } from '../data/ticketMessages';
import { useUpdateTicket } from '../data/useTicketMutations';

export function EditTicketDialog({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const updateTicket = useUpdateTicket(ticket.id);
  const { formatDateTime } = useDateFormat();
  const [initialValues] = useState({ priority: ticket.priority, instructions: ticket.instructions });
  const form = useForm({ resolver: zodResolver(editTicketSchema), defaultValues: initialValues });

  return (
    <FormDialog
      title={`Edit ${formatTicketNumber(ticket.number)}`}
      submitLabel="Save"
      form={form}
      mutation={updateTicket}
      errorMessages={ticketErrorMessages}
      onSubmit={(values) =>
        updateTicket.mutate(pickDifferences(initialValues, values), { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <Controller
        control={form.control}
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
      <FormTextField control={form.control} name="instructions" label="Instructions" multiline />
    </FormDialog>
  );
}
