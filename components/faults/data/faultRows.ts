import { faultStatusLabels } from '@/constants/labels';
import { groupBy } from '@/lib/collections';
import type { FaultDetail } from '@/types/api';

export interface FaultItemRow {
  type: 'fault';
  id: string;
  /** Absent for a fault that is still in the write queue. */
  fault?: FaultDetail;
}

/** A header's id is its title. */
export type FaultRow = FaultItemRow | { type: 'header'; id: string; isUrgent: boolean };

const URGENT_TITLE = 'Emergency · needs a ticket';

function getSectionTitle({ fault }: FaultItemRow): string {
  if (!fault) {
    return 'Waiting to sync';
  }
  if (fault.status !== 'open') {
    return faultStatusLabels[fault.status];
  }
  return fault.priority === 'p1' ? URGENT_TITLE : 'Needs a ticket';
}

/** Returns undefined while there is nothing to show and the server's list has not loaded. */
export function buildFaultRows(
  faults: FaultDetail[] | undefined,
  queuedFaultIds: string[],
): FaultRow[] | undefined {
  if (!faults && queuedFaultIds.length === 0) {
    return undefined;
  }
  const serverRows = (faults ?? []).map((fault): FaultItemRow => ({ type: 'fault', id: fault.id, fault }));
  const queuedRows = queuedFaultIds
    .filter((id) => !serverRows.some((row) => row.id === id))
    .map((id): FaultItemRow => ({ type: 'fault', id }));

  const sections = groupBy([...queuedRows, ...serverRows], getSectionTitle);
  return [...sections].flatMap(([title, rows]): FaultRow[] => [
    { type: 'header', id: title, isUrgent: title === URGENT_TITLE },
    ...rows,
  ]);
}
