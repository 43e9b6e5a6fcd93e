import { usePermission } from '@/contexts/SessionContext';

import { useOwnTickets } from './useOwnTickets';

/** Every role sees a ticket's number, but only supervisors and its assignee can open it. */
export function useCanOpenTicket(): (ticketId: string) => boolean {
  const canManageTickets = usePermission('manage_tickets');
  const { data: ownTickets = [] } = useOwnTickets();
  return (ticketId) => canManageTickets || ownTickets.some(({ id }) => id === ticketId);
}
