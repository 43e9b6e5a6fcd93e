import { groupBy } from '@/lib/collections';
import { isTicketOpen, toTicketReference } from '@/lib/tickets/ticketRules';
import { findFault, toAssetSummary } from '@/lib/writes/recordSet';
import type { Asset, CableFault, Fault, FaultCode, Role, Ticket, TicketReference } from '@/types/api';

import { hasPermission } from './access';
import { getPage } from './pagination';
import { createConflictError, createForbiddenError, getById, requireFound } from './refusals';
import type { Scope } from './router';
import type { ApiState, StoredCableFault, StoredUser } from './state';

const LATEST_HISTORY_COUNT = 10;

export function listActiveAssets(state: ApiState): Asset[] {
  return [...state.assets.values()].filter((asset) => asset.status !== 'removed');
}

export function getActiveAsset(state: ApiState, id: string): Asset {
  const asset = getById(state.assets, 'asset', id);
  if (asset.status === 'removed') {
    throw createConflictError('asset_removed', `asset ${id} is removed`, { references: [asset.reference] });
  }
  return asset;
}

/** A stored asset as a response carries it, with only its latest history. */
export function toAssetResponse(asset: Asset): Asset {
  const { items, next_cursor } = getPage(asset.history, { limit: LATEST_HISTORY_COUNT });
  return { ...asset, history: items, history_next_cursor: next_cursor };
}

export function listFaults(state: ApiState): Fault[] {
  return [...state.assets.values()].flatMap((asset) => asset.history.flatMap((entry) => entry.fault ?? []));
}

export function getFault(state: ApiState, id: string): Fault {
  return requireFound(findFault(state, id), 'fault', id);
}

export function isTicketVisible({ user }: Scope, ticket: Ticket): boolean {
  return hasPermission(user, 'manage_tickets') || ticket.assignee_id === user.id;
}

export function getVisibleTicket(scope: Scope, id: string): Ticket {
  const ticket = getById(scope.state.tickets, 'ticket', id);
  if (!isTicketVisible(scope, ticket)) {
    throw createForbiddenError(`ticket ${id} is assigned to another user`);
  }
  return ticket;
}

export function getOpenTicket(scope: Scope, id: string): Ticket {
  const ticket = getVisibleTicket(scope, id);
  if (!isTicketOpen(ticket)) {
    throw createConflictError('ticket_closed', `ticket ${id} is ${ticket.status}`);
  }
  return ticket;
}

export function requireNoOpenTickets(tickets: TicketReference[]): void {
  const ticket_numbers = tickets.filter(isTicketOpen).map((ticket) => ticket.number);
  if (ticket_numbers.length > 0) {
    throw createConflictError('open_tickets', `tickets ${ticket_numbers} are open`, { ticket_numbers });
  }
}

export function sortByReference<Item extends Pick<Asset, 'reference'>>(assets: Item[]): Item[] {
  return [...assets].sort((first, second) => first.reference.localeCompare(second.reference));
}

export function getCableFault(state: ApiState, id: string): CableFault {
  const cableFault = getById(state.cableFaults, 'cable fault', id);
  const assets = sortByReference(
    cableFault.asset_ids.map((assetId) => getById(state.assets, 'asset', assetId)),
  );
  const [mostCommonStreet] = [...groupBy(assets, (asset) => asset.street)].sort(
    ([, firstAssets], [, secondAssets]) => secondAssets.length - firstAssets.length,
  );
  return {
    ...cableFault,
    street: mostCommonStreet?.[0] ?? '',
    asset_count: assets.length,
    assets: assets.map(toAssetSummary),
    tickets: [...state.tickets.values()]
      .filter((ticket) => ticket.cable_fault_id === id)
      .map(toTicketReference),
  };
}

export function getOpenCableFault(state: ApiState, id: string): StoredCableFault {
  const cableFault = getById(state.cableFaults, 'cable fault', id);
  if (cableFault.status === 'closed') {
    throw createConflictError('cable_fault_closed', `cable fault ${id} is closed`);
  }
  return cableFault;
}

export function getCableFaultCode(state: ApiState): FaultCode {
  return requireFound(
    state.fault_codes.find((code) => code.is_cable_fault),
    'fault code',
    'CABLE',
  );
}

export function getUserWithRole(state: ApiState, role: Role): StoredUser {
  return requireFound(
    state.users.find((user) => user.role === role),
    'user with role',
    role,
  );
}
