import { compareAsc, differenceInHours, isBefore } from 'date-fns';

import { appendMissing } from '@/lib/collections';
import { toCalendarDate } from '@/lib/format/dates';
import { measureDistanceMetres } from '@/lib/geometry/mercator';
import type { operations, Ticket, TicketCounts, TicketReference, TicketSummary } from '@/types/api';

import { createRecordMatcher } from './recordSearch';
import { isTicketOpen, OPEN_TICKET_STATUSES } from './ticketRules';

export type TicketQuery = NonNullable<operations['listTickets']['parameters']['query']>;

export type DueGroup = 'overdue' | 'today' | 'later';

const MAX_HOURS_IN_DAY = 25;

/** Returns undefined for a completed or cancelled ticket. */
export function getDueGroup(ticket: TicketReference, now: Date, timeZone: string): DueGroup | undefined {
  if (!isTicketOpen(ticket)) {
    return undefined;
  }
  if (isBefore(ticket.due_at, now)) {
    return 'overdue';
  }
  // Time zone conversion is slow in Hermes, so a long list skips it for tickets that cannot be due today.
  const isDueToday =
    differenceInHours(ticket.due_at, now) < MAX_HOURS_IN_DAY &&
    toCalendarDate(ticket.due_at, timeZone) === toCalendarDate(now, timeZone);
  return isDueToday ? 'today' : 'later';
}

export function matchesAssignee(ticket: TicketSummary, query: TicketQuery): boolean {
  return !query.assignee_id || ticket.assignee_id === query.assignee_id;
}

/** Whether ticket meets every condition of query except search. */
function matchesTicketFilter(ticket: TicketSummary, query: TicketQuery): boolean {
  const statuses = query.statuses ?? (query.needs_review ? undefined : OPEN_TICKET_STATUSES);
  return (
    (!statuses || statuses.includes(ticket.status)) &&
    matchesAssignee(ticket, query) &&
    (query.needs_review === undefined || ticket.needs_review === query.needs_review)
  );
}

/** Open tickets by due time or distance, then closed tickets with the latest first. */
function sortTickets<Item extends TicketSummary>(tickets: Item[], query: TicketQuery): Item[] {
  const { sort, lat = 0, lng = 0 } = query;
  const measureDistance = (ticket: Item) => measureDistanceMetres({ lat, lng }, ticket.first_asset);
  const openTickets = tickets.filter(isTicketOpen).sort((first, second) => {
    const order =
      sort === 'distance'
        ? measureDistance(first) - measureDistance(second)
        : compareAsc(first.due_at, second.due_at);
    return order || first.number - second.number;
  });
  const closedTickets = tickets
    .filter((ticket) => !isTicketOpen(ticket))
    .sort((first, second) => compareAsc(second.closed_at ?? 0, first.closed_at ?? 0));
  return [...openTickets, ...closedTickets];
}

/** What GET /tickets returns for query from tickets. */
export function queryTickets(tickets: Ticket[], query: TicketQuery): Ticket[] {
  const matchesSearch = createRecordMatcher('T', query.search);
  return sortTickets(
    tickets.filter(
      (ticket) => matchesTicketFilter(ticket, query) && matchesSearch(ticket.number, ticket.assets),
    ),
    query,
  );
}

/** The sorted tickets of a server list for query, with those of unsentTickets that it lacks. */
export function insertUnsentTickets(
  tickets: TicketSummary[],
  unsentTickets: TicketSummary[],
  query: TicketQuery,
): TicketSummary[] {
  return unsentTickets.length === 0 ? tickets : sortTickets(appendMissing(tickets, unsentTickets), query);
}

export function addTicketCounts(first: TicketCounts, second: TicketCounts): TicketCounts {
  return {
    new_count: first.new_count + second.new_count,
    assigned_count: first.assigned_count + second.assigned_count,
    in_progress_count: first.in_progress_count + second.in_progress_count,
    overdue_count: first.overdue_count + second.overdue_count,
    due_today_count: first.due_today_count + second.due_today_count,
    needs_review_count: first.needs_review_count + second.needs_review_count,
  };
}

export function countTickets(tickets: TicketSummary[], now: Date, timeZone: string): TicketCounts {
  const countMatches = (isMatch: (ticket: TicketSummary) => boolean) => tickets.filter(isMatch).length;
  return {
    new_count: countMatches((ticket) => ticket.status === 'new'),
    assigned_count: countMatches((ticket) => ticket.status === 'assigned'),
    in_progress_count: countMatches((ticket) => ticket.status === 'in_progress'),
    overdue_count: countMatches((ticket) => getDueGroup(ticket, now, timeZone) === 'overdue'),
    due_today_count: countMatches((ticket) => getDueGroup(ticket, now, timeZone) === 'today'),
    needs_review_count: countMatches((ticket) => ticket.needs_review),
  };
}
