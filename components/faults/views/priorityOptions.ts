import { PRIORITIES } from '@/lib/tickets/ticketRules';
import { formatPriority } from '@/lib/tickets/ticketText';

export const priorityOptions = PRIORITIES.map((priority) => ({
  value: priority,
  label: formatPriority(priority),
}));
