import { differenceInMilliseconds } from 'date-fns';

import { priorityLabels, responseTimeLabels } from '@/constants/labels';
import { formatComponentRating } from '@/lib/assets/components';
import { formatDuration, formatRelativeDay, formatTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { formatTypeCount } from '@/lib/format/typeCount';
import type {
  AppliedComponentChange,
  AssetType,
  Component,
  Priority,
  TicketReference,
  TicketSummary,
} from '@/types/api';

import { getDueGroup } from './ticketList';

interface TitleLookups {
  getFaultLabel: (faultCodeId: string) => string;
  getAssetType: (id: string) => AssetType | undefined;
}

/** "Lamp out", "Door missing and 1 more · 3 columns", "Cable fault" or "Planned work". */
export function formatTicketTitle(
  ticket: TicketSummary,
  { getFaultLabel, getAssetType }: TitleLookups,
): string {
  const [firstLabel, ...otherLabels] = ticket.fault_code_ids.map(getFaultLabel);
  const subject = firstLabel ?? (ticket.cable_fault_id ? 'Cable fault' : 'Planned work');
  const assetCount = ticket.asset_ids.length;
  const typeName = ticket.asset_type_id && getAssetType(ticket.asset_type_id)?.name;
  return joinDetails(
    otherLabels.length > 0 ? `${subject} and ${otherLabels.length} more` : subject,
    assetCount > 1 && formatTypeCount(assetCount, typeName),
  );
}

/** "40 min overdue", "Due 16:30", "Due tomorrow" or "Due 26 Jan". */
export function formatDueLabel(ticket: TicketReference, now: Date, timeZone: string): string {
  switch (getDueGroup(ticket, now, timeZone)) {
    case 'overdue':
      return `${formatDuration(differenceInMilliseconds(now, ticket.due_at))} overdue`;
    case 'today':
      return `Due ${formatTime(ticket.due_at, timeZone)}`;
    default:
      return `Due ${lowercaseDayName(formatRelativeDay(ticket.due_at, timeZone, now))}`;
  }
}

/** Fits "Today, 16:30" into a sentence. Month names keep their capital. */
export function lowercaseDayName(text: string): string {
  return text.replace(/^(Yesterday|Today|Tomorrow)/, (dayName) => dayName.toLowerCase());
}

/** "P2 · 3 days". */
export function formatPriority(priority: Priority): string {
  return joinDetails(priorityLabels[priority], responseTimeLabels[priority]);
}

/** One line for each component that change took out or put in. */
export function describeComponentChange(change: AppliedComponentChange): { label: string; value: string }[] {
  const describe = (label: string, component?: Component) =>
    component ? [{ label, value: joinDetails(component.kind, formatComponentRating(component)) }] : [];
  return [...describe('Removed', change.removed_component), ...describe('Fitted', change.new_component)];
}
