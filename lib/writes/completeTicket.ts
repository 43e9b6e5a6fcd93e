import { indexById, upsertById } from '@/lib/collections';
import { toCalendarDate } from '@/lib/format/dates';
import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import type { Asset, Fault, ReviewReason, Ticket, WorkRecord, WorkRecordInput } from '@/types/api';

import { applyCustomValues } from './assetFields';
import { applyComponentChanges, resolveComponentChanges } from './components';
import type { PendingWrite } from './fieldWrite';
import { findTicketReference, type RecordSet, type RecordUpdate, type WriteLookups } from './recordSet';
import { reopenFault } from './ticketWrites';

type CompletionWrite = PendingWrite<'complete_ticket'>;

/** Late work still changes components and history, but leaves faults and the ticket's progress alone. */
export function completeTicket(
  records: RecordSet,
  write: CompletionWrite,
  lookups: WriteLookups,
): RecordUpdate {
  const { ticket_id, work_records: inputs } = write.payload;
  const ticket = records.tickets.get(ticket_id);
  const ticketNumber = findTicketReference(records, ticket_id)?.number ?? UNASSIGNED_NUMBER;
  const calendarDate = toCalendarDate(write.occurred_at, lookups.organisation.time_zone);
  const storedWorkRecords = indexById(ticket?.work_records ?? []);
  const ticketAssets = indexById(ticket?.assets ?? []);
  const ticketReviewReason = ticket && findReviewReason(ticket, write, lookups);

  const workRecords = inputs.map(
    (input): WorkRecord =>
      storedWorkRecords.get(input.id) ?? {
        ...buildWorkRecord(input, write, records.assets.get(input.asset_id), calendarDate),
        ticket_number: ticketNumber,
        review_reason: ticketAssets.get(input.asset_id)?.done_at ? 'already_completed' : ticketReviewReason,
      },
  );
  const assets = inputs.flatMap((input, index) => {
    const asset = records.assets.get(input.asset_id);
    return asset ? [applyWork(asset, workRecords[index], input)] : [];
  });

  const acceptedWork = new Map(
    workRecords.filter((record) => !record.review_reason).map((record) => [record.asset_id, record]),
  );
  const knownFaults = upsertById(
    ticket?.faults ?? [],
    assets.flatMap((asset) => asset.unresolved_faults),
  );
  const faults = knownFaults.flatMap((fault) => {
    const workRecord = acceptedWork.get(fault.asset_id);
    const isCovered = fault.status === 'ticketed' && fault.ticket?.id === ticket_id;
    return workRecord && isCovered ? [resolveFault(fault, workRecord)] : [];
  });

  const tickets = ticket ? [recordProgress(ticket, acceptedWork, write)] : [];
  return { assets, tickets, faults, workRecords };
}

function findReviewReason(
  ticket: Ticket,
  write: CompletionWrite,
  lookups: WriteLookups,
): ReviewReason | undefined {
  if (ticket.status === 'cancelled') {
    return 'ticket_cancelled';
  }
  const isOperative = lookups.users.some((user) => user.id === write.user_id && user.role === 'operative');
  return isOperative && ticket.assignee_id !== write.user_id ? 'former_assignee' : undefined;
}

function buildWorkRecord(
  input: WorkRecordInput,
  write: CompletionWrite,
  asset: Asset | undefined,
  calendarDate: string,
): Omit<WorkRecord, 'ticket_number'> {
  const datedChanges = (input.component_changes ?? []).map(({ removed_component_id, new_component }) => ({
    removed_component_id,
    new_component: new_component && {
      ...new_component,
      installed_on: new_component.installed_on ?? calendarDate,
    },
  }));
  return {
    id: input.id,
    ticket_id: write.payload.ticket_id,
    asset_id: input.asset_id,
    work_type: input.work_type.trim(),
    notes: input.notes?.trim() ?? '',
    component_changes: resolveComponentChanges(
      asset ?? { id: input.asset_id, components: [] },
      datedChanges,
      calendarDate,
    ),
    readings: input.readings ?? [],
    needs_return_visit: input.needs_return_visit ?? false,
    photos: [],
    done_by: write.user_id,
    done_at: write.occurred_at,
  };
}

function applyWork(asset: Asset, workRecord: WorkRecord, { custom = {} }: WorkRecordInput): Asset {
  return applyCustomValues(applyComponentChanges(asset, workRecord.component_changes), custom, {
    id: workRecord.id,
    occurred_at: workRecord.done_at,
    user_id: workRecord.done_by,
    source: 'work',
  });
}

function resolveFault(fault: Fault, workRecord: WorkRecord): Fault {
  return workRecord.needs_return_visit
    ? reopenFault(fault)
    : { ...fault, status: 'fixed', fixed_at: workRecord.done_at };
}

function recordProgress(
  ticket: Ticket,
  acceptedWork: Map<string, WorkRecord>,
  write: CompletionWrite,
): Ticket {
  const needsReview = ticket.needs_review || acceptedWork.size < write.payload.work_records.length;
  if (acceptedWork.size === 0) {
    return { ...ticket, needs_review: needsReview };
  }
  const assets = ticket.assets.map((asset) =>
    acceptedWork.has(asset.id) ? { ...asset, done_at: asset.done_at ?? write.occurred_at } : asset,
  );
  const isComplete = assets.every((asset) => asset.done_at);
  return {
    ...ticket,
    assets,
    assignee_id: ticket.assignee_id ?? write.user_id,
    status: isComplete ? 'completed' : 'in_progress',
    closed_at: isComplete ? (ticket.closed_at ?? write.occurred_at) : undefined,
    needs_review: needsReview,
  };
}
