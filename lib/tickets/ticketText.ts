import { differenceInMilliseconds } from 'date-fns';

import { priorityLabels, responseTimeLabels } from '@/constants/labels';
import { formatComponentRating } from '@/lib/assets/components';
import { formatDuration, formatRelativeDay, formatTime } from '@/lib/format/dates';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type {
  AppliedComponentChange,
  Component,
  FaultCode,
  Priority,
  TicketReference,
  TicketSummary,
} from '@/types/api';

import { getDueGroup } from './ticketList';

/** "Lamp out", "Door missing and 1 more · 3 assets", "Cable fault" or "Planned work". */
export function formatTicketTitle(
  ticket: TicketSummary,
  getFaultCode: (id: string) => FaultCode | undefined,
): string {
  const [firstLabel, ...otherLabels] = ticket.fault_code_ids.map((id) => getFaultCode(id)?.label ?? 'Fault');
  const subject = firstLabel ?? (ticket.cable_fault_id ? 'Cable fault' : 'Planned work');
  const assetCount = ticket.asset_ids.length;
  return joinDetails(
    otherLabels.length > 0 ? `${subject} and ${otherLabels.length} more` : subject,
    assetCount > 1 && formatCount(assetCount, 'asset'),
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

/** "350 m" or "1.2 km". */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres / 10) * 10;
  return roundedMetres < 1000 ? `${roundedMetres} m` : `${formatNumber(metres / 1000, 1)} km`;
}

/** One line for each component that change took out or put in. */
export function describeComponentChange(change: AppliedComponentChange): { label: string; value: string }[] {
  const describe = (label: string, component?: Component) =>
    component ? [{ label, value: joinDetails(component.kind, formatComponentRating(component)) }] : [];
  return [...describe('Removed', change.removed_component), ...describe('Fitted', change.new_component)];
}
