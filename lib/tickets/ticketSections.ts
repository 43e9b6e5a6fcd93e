import { groupBy } from '@/lib/collections';
import type { TicketCounts, TicketSort, TicketSummary } from '@/types/api';

import { type DueGroup, getDueGroup } from './ticketList';

export type TicketSection = DueGroup | 'nearest' | 'completed' | 'cancelled';

export type TicketListRow =
  | { type: 'header'; id: TicketSection; count: number | undefined }
  | { type: 'ticket'; id: string; ticket: TicketSummary };

interface SectionOptions {
  sort: TicketSort;
  now: Date;
  timeZone: string;
  /** The totals behind tickets, which may be only the first pages. Without them a header shows no count. */
  counts: TicketCounts | undefined;
}

export function countOpenTickets(counts: TicketCounts): number {
  return counts.new_count + counts.assigned_count + counts.in_progress_count;
}

/** Puts a header row before each section of sorted tickets. */
export function buildTicketRows(
  tickets: TicketSummary[],
  { sort, now, timeZone, counts }: SectionOptions,
): TicketListRow[] {
  const sections = groupBy(tickets, (ticket): TicketSection => {
    const dueGroup = getDueGroup(ticket, now, timeZone);
    if (!dueGroup) {
      return ticket.status === 'cancelled' ? 'cancelled' : 'completed';
    }
    return sort === 'distance' ? 'nearest' : dueGroup;
  });
  return [...sections].flatMap(([section, sectionTickets]): TicketListRow[] => [
    { type: 'header', id: section, count: counts && countSections(counts)[section] },
    ...sectionTickets.map((ticket): TicketListRow => ({ type: 'ticket', id: ticket.id, ticket })),
  ]);
}

function countSections(counts: TicketCounts): Partial<Record<TicketSection, number>> {
  const openCount = countOpenTickets(counts);
  return {
    overdue: counts.overdue_count,
    today: counts.due_today_count,
    later: openCount - counts.overdue_count - counts.due_today_count,
    nearest: openCount,
  };
}
