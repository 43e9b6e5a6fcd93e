import { countTickets, queryTickets } from '@/lib/tickets/ticketList';
import { calculateDueAt } from '@/lib/tickets/ticketRules';
import { reopenFault } from '@/lib/writes/ticketWrites';
import type { Ticket, TicketPatch } from '@/types/api';

import { commitUpdate } from './commit';
import { getPage } from './pagination';
import { getOpenTicket, getVisibleTicket, isTicketVisible } from './queries';
import { getById } from './refusals';
import { defineRoute, type Scope } from './router';
import { validateAssignee } from './ticketCreation';
import { applyWrite } from './writes';

export const ticketRoutes = [
  defineRoute('get', '/tickets', 'complete_work', (scope, { query }) =>
    getPage(queryTickets(listVisibleTickets(scope), query), query),
  ),

  defineRoute('get', '/tickets/own', 'complete_work', (scope, { query }) =>
    getPage(queryTickets(listVisibleTickets(scope), { assignee_id: scope.user.id }), query),
  ),

  defineRoute('get', '/tickets/counts', 'complete_work', (scope, { query }) => {
    const tickets = listVisibleTickets(scope).filter(
      (ticket) => !query.assignee_id || ticket.assignee_id === query.assignee_id,
    );
    return countTickets(tickets, new Date(scope.now), scope.state.organisation.time_zone);
  }),

  defineRoute('get', '/tickets/{id}', 'complete_work', (scope, { path }) => getVisibleTicket(scope, path.id)),

  defineRoute('patch', '/tickets/{id}', 'manage_tickets', (scope, { path, body }) => {
    const isReviewOnly = Object.keys(body).every((key) => key === 'needs_review');
    const ticket = isReviewOnly ? getVisibleTicket(scope, path.id) : getOpenTicket(scope, path.id);
    validateAssignee(scope.state, body.assignee_id ?? undefined);
    commitUpdate(scope, { tickets: [patchTicket(ticket, body)] });
    return getVisibleTicket(scope, path.id);
  }),

  defineRoute('post', '/tickets/{id}/cancel', 'manage_tickets', (scope, { path, body }) => {
    const ticket = getOpenTicket(scope, path.id);
    const cancel_reason = body.reason?.trim() || undefined;
    commitUpdate(scope, {
      tickets: [{ ...ticket, status: 'cancelled', closed_at: scope.now, cancel_reason }],
      faults: ticket.faults
        .filter((fault) => fault.status === 'ticketed' && fault.ticket?.id === ticket.id)
        .map(reopenFault),
    });
    return getVisibleTicket(scope, path.id);
  }),

  defineRoute('post', '/tickets/{id}/start', 'complete_work', (scope, { path, body }) => {
    const payload = { ticket_id: getOpenTicket(scope, path.id).id };
    applyWrite(scope, { kind: 'start_ticket', payload }, body.device_created_id);
    return getVisibleTicket(scope, path.id);
  }),

  defineRoute('post', '/tickets/{id}/complete', 'complete_work', (scope, { path, body }) => {
    const payload = { ticket_id: path.id, work_records: body.work_records };
    applyWrite(scope, { kind: 'complete_ticket', payload }, body.device_created_id);
    return getById(scope.state.tickets, 'ticket', path.id);
  }),
];

function listVisibleTickets(scope: Scope): Ticket[] {
  return [...scope.state.tickets.values()].filter((ticket) => isTicketVisible(scope, ticket));
}

export function patchTicket(ticket: Ticket, patch: TicketPatch): Ticket {
  const priority = patch.priority ?? ticket.priority;
  const patchedTicket: Ticket = {
    ...ticket,
    priority,
    due_at: calculateDueAt(priority, ticket.created_at),
    instructions: patch.instructions?.trim() ?? ticket.instructions,
    needs_review: patch.needs_review ?? ticket.needs_review,
  };
  if (patch.assignee_id === undefined || patch.assignee_id === ticket.assignee_id) {
    return patchedTicket;
  }
  return {
    ...patchedTicket,
    assignee_id: patch.assignee_id ?? undefined,
    status: patch.assignee_id ? 'assigned' : 'new',
  };
}
