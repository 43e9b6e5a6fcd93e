import { differenceInMilliseconds } from 'date-fns';

import { standardFieldLabels, ticketStatusLabels } from '@/constants/labels';
import { formatDuration, type Instant } from '@/lib/format/dates';
import { formatWattage } from '@/lib/format/numbers';
import { formatTicketNumber, formatValueByKey, joinDetails, UNASSIGNED_NUMBER } from '@/lib/format/text';
import { isTicketOpen } from '@/lib/tickets/ticketRules';
import { lowercaseDayName } from '@/lib/tickets/ticketText';
import type {
  AppliedComponentChange,
  ChangeSource,
  Fault,
  FieldChange,
  FieldDefinition,
  StandardFieldKey,
  TicketReference,
  WorkRecord,
} from '@/types/api';

export interface HistoryText {
  title: string;
  subtitle: string;
}

type FormatDay = (instant: Instant) => string;

/** "Fixed in 2 days", "On T-311" or "No ticket yet". */
export function describeFaultProgress(fault: Fault): string {
  if (fault.fixed_at) {
    return `Fixed in ${formatDuration(differenceInMilliseconds(fault.fixed_at, fault.raised_at))}`;
  }
  if (fault.status === 'cancelled') {
    return 'Cancelled';
  }
  if (fault.status === 'ticketed' && fault.ticket) {
    return fault.ticket.number === UNASSIGNED_NUMBER
      ? 'Ticketed'
      : `On ${formatTicketNumber(fault.ticket.number)}`;
  }
  return fault.cable_fault_id ? 'Supply failure' : 'No ticket yet';
}

export function describeTicketEntry(ticket: TicketReference, formatDay: FormatDay): HistoryText {
  return {
    title:
      ticket.number === UNASSIGNED_NUMBER
        ? 'Ticket raised'
        : `Ticket ${formatTicketNumber(ticket.number)} raised`,
    subtitle: joinDetails(
      ticketStatusLabels[ticket.status],
      isTicketOpen(ticket) && `Due ${lowercaseDayName(formatDay(ticket.due_at))}`,
    ),
  };
}

function summariseComponentChange({ removed_component, new_component }: AppliedComponentChange): string {
  if (!new_component) {
    return `${removed_component?.kind} removed`;
  }
  if (!removed_component) {
    return `${new_component.kind} added`;
  }
  const [before, after] = [removed_component.wattage_w, new_component.wattage_w];
  return before !== undefined && after !== undefined && before !== after
    ? `${formatWattage(before)} to ${formatWattage(after)}`
    : `New ${new_component.kind}`;
}

export function describeWorkEntry(workRecord: WorkRecord): HistoryText {
  return {
    title: workRecord.work_type,
    subtitle: joinDetails(
      formatTicketNumber(workRecord.ticket_number),
      ...workRecord.component_changes.map(summariseComponentChange),
      workRecord.needs_return_visit && 'Needs a return visit',
    ),
  };
}

const changeSourceLabels: Record<ChangeSource, string | undefined> = {
  edit: undefined,
  work: 'On site',
  bulk_update: 'Bulk update',
  bulk_undo: 'Bulk update undone',
  import: 'Import',
};

export function describeChangeEntry(
  change: FieldChange,
  fields: FieldDefinition[],
  userName: string,
): HistoryText {
  const field = fields.find(({ key }) => key === change.field_key);
  const label = field?.label ?? standardFieldLabels[change.field_key as StandardFieldKey] ?? 'Deleted field';
  const before = formatValueByKey(change.field_key, change.before, field?.kind);
  const after = formatValueByKey(change.field_key, change.after, field?.kind);
  const origin = joinDetails(changeSourceLabels[change.source], userName);

  if (change.review_reason === 'value_not_applied') {
    return { title: `${label} not saved`, subtitle: joinDetails(after, origin) };
  }
  if (before === undefined) {
    return { title: `${label} added`, subtitle: joinDetails(after, origin) };
  }
  if (after === undefined) {
    return { title: `${label} removed`, subtitle: joinDetails(`Was ${before}`, origin) };
  }
  return { title: `${label} changed`, subtitle: joinDetails(`${before} to ${after}`, origin) };
}
