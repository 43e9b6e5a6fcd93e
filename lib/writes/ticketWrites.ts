import { toCalendarDate } from '@/lib/format/dates';
import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import {
  calculateDueAt,
  getHighestPriority,
  listTicketableFaults,
  toTicketReference,
} from '@/lib/tickets/ticketRules';
import type { Asset, Fault, Priority, Ticket, TicketStatus } from '@/types/api';

import { isUnderGuarantee } from './components';
import type { PendingWrite } from './fieldWrite';
import {
  findTicketReference,
  type RecordSet,
  type RecordUpdate,
  toAssetSummary,
  type WriteLookups,
} from './recordSet';

export interface NewTicket extends Pick<
  Ticket,
  'id' | 'created_by' | 'created_at' | 'assignee_id' | 'cable_fault_id'
> {
  assets: Asset[];
  faults: Fault[];
  priority?: Priority;
  instructions?: string;
}

export function buildTicket(input: NewTicket, timeZone: string): Ticket {
  const { assets, faults, priority = getHighestPriority(faults), instructions = '', ...fields } = input;
  const reference = toTicketReference({
    id: fields.id,
    number: UNASSIGNED_NUMBER,
    status: fields.assignee_id ? 'assigned' : 'new',
    due_at: calculateDueAt(priority, fields.created_at),
  });
  const calendarDate = toCalendarDate(fields.created_at, timeZone);
  return {
    ...fields,
    ...reference,
    priority,
    instructions: instructions.trim(),
    asset_ids: assets.map((asset) => asset.id),
    first_asset: toAssetSummary(assets[0]),
    asset_type_id: assets.every(({ type_id }) => type_id === assets[0].type_id)
      ? assets[0].type_id
      : undefined,
    assets: assets.map((asset) => ({
      ...toAssetSummary(asset),
      is_under_guarantee: asset.components.some((component) => isUnderGuarantee(component, calendarDate)),
    })),
    faults: faults.map((fault) => ({ ...fault, status: 'ticketed', ticket: reference })),
    fault_ids: [],
    fault_code_ids: [],
    work_records: [],
    done_count: 0,
    needs_review: false,
    version: 0,
  };
}

export function createOwnTicket(
  records: RecordSet,
  { payload, user_id, occurred_at }: PendingWrite<'create_own_ticket'>,
  lookups: WriteLookups,
): RecordUpdate {
  const asset = records.assets.get(payload.asset_id);
  if (!asset || records.tickets.has(payload.id)) {
    return {};
  }
  // An asset that was fetched after the server applied this write already refers to the ticket.
  const takenFaults = asset.unresolved_faults.filter((fault) => fault.ticket?.id === payload.id);
  const ticket = buildTicket(
    {
      id: payload.id,
      created_by: user_id,
      created_at: occurred_at,
      assignee_id: user_id,
      assets: [asset],
      faults: [...takenFaults, ...listTicketableFaults(asset)],
    },
    lookups.organisation.time_zone,
  );
  return { tickets: [ticket], faults: ticket.faults };
}

export function startTicket(records: RecordSet, write: PendingWrite<'start_ticket'>): RecordUpdate {
  return changeTicketStatus(records, write, ['new', 'assigned'], 'in_progress');
}

export function unstartTicket(records: RecordSet, write: PendingWrite<'unstart_ticket'>): RecordUpdate {
  return changeTicketStatus(records, write, ['in_progress'], 'assigned');
}

function changeTicketStatus(
  records: RecordSet,
  { payload, user_id }: PendingWrite<'start_ticket' | 'unstart_ticket'>,
  sourceStatuses: TicketStatus[],
  status: TicketStatus,
): RecordUpdate {
  const reference = findTicketReference(records, payload.ticket_id);
  if (!reference || !sourceStatuses.includes(reference.status)) {
    return {};
  }
  const ticket = records.tickets.get(payload.ticket_id);
  return ticket
    ? { tickets: [{ ...ticket, status, assignee_id: ticket.assignee_id ?? user_id }] }
    : { ticketReferences: [{ ...reference, status }] };
}

export function reopenFault(fault: Fault): Fault {
  return { ...fault, status: 'open', ticket: undefined };
}
