import { addHours } from 'date-fns';

import type { Instant } from '@/lib/format/dates';
import type { Asset, Fault, Priority, TicketReference, TicketStatus } from '@/types/api';

/** Highest first. */
export const PRIORITIES: Priority[] = ['p1', 'p2', 'p3'];

export const OPEN_TICKET_STATUSES: TicketStatus[] = ['new', 'assigned', 'in_progress'];

/** For each work record. */
export const MAX_PHOTO_COUNT = 5;

const responseHours: Record<Priority, number> = { p1: 2, p2: 3 * 24, p3: 28 * 24 };

export function isTicketOpen({ status }: Pick<TicketReference, 'status'>): boolean {
  return OPEN_TICKET_STATUSES.includes(status);
}

/** Counts elapsed hours, so a clock change does not shorten or extend the response time. */
export function calculateDueAt(priority: Priority, createdAt: Instant): string {
  return addHours(createdAt, responseHours[priority]).toISOString();
}

export function getHighestPriority(faults: Pick<Fault, 'priority'>[]): Priority {
  return PRIORITIES.find((priority) => faults.some((fault) => fault.priority === priority)) ?? 'p3';
}

/** The faults that a new ticket for asset takes. Those of a cable fault are fixed by closing it. */
export function listTicketableFaults(asset: Pick<Asset, 'unresolved_faults'>): Fault[] {
  return asset.unresolved_faults.filter((fault) => fault.status === 'open' && !fault.cable_fault_id);
}

export function toTicketReference({ id, number, status, due_at }: TicketReference): TicketReference {
  return { id, number, status, due_at };
}
