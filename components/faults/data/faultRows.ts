import { faultStatusLabels } from '@/constants/labels';
import { groupBy, upsertById } from '@/lib/collections';
import { UNASSIGNED_NUMBER } from '@/lib/format/text';
import type { FaultDetail } from '@/types/api';

export interface FaultItemRow {
  type: 'fault';
  id: string;
  fault: FaultDetail;
}

/** A header's id is its title. */
export type FaultRow = FaultItemRow | { type: 'header'; id: string; isUrgent: boolean };

const URGENT_TITLE = 'Emergency · needs a ticket';

function getSectionTitle(fault: FaultDetail): string {
  if (fault.number === UNASSIGNED_NUMBER) {
    return 'Waiting to sync';
  }
  if (fault.status !== 'open') {
    return faultStatusLabels[fault.status];
  }
  // Its faults stay open until it is closed, whether or not it has a ticket.
  if (fault.cable_fault_id) {
    return 'Cable faults';
  }
  return fault.priority === 'p1' ? URGENT_TITLE : 'Needs a ticket';
}

/** Returns undefined while there is nothing to show and the server's list has not loaded. */
export function buildFaultRows(
  serverFaults: FaultDetail[] | undefined,
  queuedFaults: FaultDetail[],
): FaultRow[] | undefined {
  const faults = upsertById(
    queuedFaults.filter(({ status }) => status !== 'cancelled'),
    serverFaults ?? [],
  );
  if (!serverFaults && faults.length === 0) {
    return undefined;
  }
  return [...groupBy(faults, getSectionTitle)].flatMap(([title, sectionFaults]): FaultRow[] => [
    { type: 'header', id: title, isUrgent: title === URGENT_TITLE },
    ...sectionFaults.map((fault): FaultRow => ({ type: 'fault', id: fault.id, fault })),
  ]);
}
