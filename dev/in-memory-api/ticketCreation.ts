import { groupBy } from '@/lib/collections';
import { listTicketableFaults } from '@/lib/tickets/ticketRules';
import { buildTicket } from '@/lib/writes/ticketWrites';
import type { CreateTicketsRequest, Ticket } from '@/types/api';

import { hasPermission } from './access';
import { commitUpdate } from './commit';
import { runOnce } from './idempotency';
import { getActiveAsset, getCableFaultCode, getOpenCableFault, sortByReference } from './queries';
import { createConflictError, getById } from './refusals';
import { defineRoute, type Scope } from './router';
import { type ApiState, createId } from './state';

export const ticketCreationRoutes = [
  defineRoute('post', '/tickets/preview', 'manage_tickets', (scope, { body }) => {
    const { tickets, skippedCount } = planTickets(scope, body);
    const hasCableFault = (id: string) =>
      getActiveAsset(scope.state, id).unresolved_faults.some((fault) => fault.cable_fault_id);
    return {
      ticket_count: tickets.length,
      asset_count: tickets.flatMap((ticket) => ticket.asset_ids).length,
      skipped_count: skippedCount,
      cable_fault_asset_count: body.cable_fault_id ? 0 : body.asset_ids.filter(hasCableFault).length,
      groups: [...groupBy(tickets, (ticket) => ticket.priority)]
        .map(([priority, group]) => ({ priority, ticket_count: group.length, due_at: group[0].due_at }))
        .sort((first, second) => first.priority.localeCompare(second.priority)),
    };
  }),

  defineRoute('post', '/tickets', 'manage_tickets', (scope, { body }) =>
    runOnce(scope, body.device_created_id, () => createTickets(scope, body)),
  ),
];

export function createTickets(
  scope: Scope,
  request: CreateTicketsRequest,
): { items: Ticket[]; skipped_count: number } {
  const { tickets, skippedCount } = planTickets(scope, request);
  commitUpdate(scope, { tickets, faults: tickets.flatMap((ticket) => ticket.faults) });
  return {
    items: tickets.map(({ id }) => getById(scope.state.tickets, 'ticket', id)),
    skipped_count: skippedCount,
  };
}

export function validateAssignee(state: ApiState, assigneeId: string | undefined): void {
  const assignee = assigneeId && getById(state.users, 'user', assigneeId);
  if (assignee && !(assignee.active && hasPermission(assignee, 'complete_work'))) {
    throw createConflictError('assignee_unavailable', `user ${assigneeId} cannot complete work`);
  }
}

function planTickets(
  { state, user, now }: Scope,
  request: CreateTicketsRequest,
): { tickets: Ticket[]; skippedCount: number } {
  const { assignee_id, cable_fault_id, instructions } = request;
  validateAssignee(state, assignee_id);
  const cableFault = cable_fault_id && getOpenCableFault(state, cable_fault_id);

  const candidates = sortByReference(
    [...new Set(request.asset_ids)].map((id) => getActiveAsset(state, id)),
  ).filter(
    (asset) =>
      cableFault || !request.only_faulty || asset.unresolved_faults.some((fault) => !fault.cable_fault_id),
  );
  const assets = candidates.filter((asset) =>
    cableFault
      ? asset.open_tickets.every(({ id }) => state.tickets.get(id)?.cable_fault_id !== cable_fault_id)
      : asset.open_tickets.length === 0 || listTicketableFaults(asset).length > 0,
  );
  const assetGroups = groupBy(assets, (asset) => (request.grouping === 'per_asset' ? asset.id : 'all'));

  const tickets = [...assetGroups.values()].map((group) =>
    buildTicket(
      {
        id: createId(state),
        created_by: user.id,
        created_at: now,
        assignee_id,
        cable_fault_id,
        instructions,
        assets: group,
        faults: cableFault ? [] : group.flatMap(listTicketableFaults),
        priority: request.priority ?? (cableFault ? getCableFaultCode(state).default_priority : undefined),
      },
      state.organisation.time_zone,
    ),
  );
  return { tickets, skippedCount: candidates.length - assets.length };
}
