import { z } from 'zod';

import { createTextSchema, MAX_NOTE_LENGTH } from '@/lib/forms/textSchemas';

import { PRIORITIES } from './ticketRules';

/** Instructions, a reason or notes, within the API's limit. */
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

const prioritySchema = z.enum(PRIORITIES);

export const editTicketSchema = z.object({ priority: prioritySchema, instructions: noteSchema });

/** In the form, null stands for no assignee and for the priority of the faults. */
export const raiseTicketsSchema = z.object({
  grouping: z.enum(['per_asset', 'grouped']),
  only_faulty: z.boolean(),
  assignee_id: z
    .string()
    .nullable()
    .transform((id) => id ?? undefined),
  priority: prioritySchema.nullable().transform((priority) => priority ?? undefined),
  instructions: noteSchema,
});
