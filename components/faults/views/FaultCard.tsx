import { CableFaultCard } from '@/components/cable-faults/views/CableFaultCard';
import { DuePill } from '@/components/tickets/views/DuePill';
import { QueuedPill } from '@/components/ui/QueuedPill';
import { RecordCard, type RecordCardState } from '@/components/ui/RecordCard';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { useQueuedIds } from '@/hooks/useWriteQueue';
import { formatFaultNumber, joinDetails } from '@/lib/format/text';
import type { FaultDetail } from '@/types/api';

import { FaultStatusPill } from './FaultStatusPill';
import { PriorityPill } from './PriorityPill';

export function FaultCard({ fault, ...cardState }: { fault: FaultDetail } & RecordCardState) {
  const { getFaultLabel } = useLookups();
  const { formatDateTime } = useDateFormat();
  const isQueued = useQueuedIds().has(fault.id);
  if (fault.cable_fault) {
    return (
      <CableFaultCard
        cableFault={fault.cable_fault}
        badge={<PriorityPill priority={fault.priority} />}
        {...cardState}
      />
    );
  }
  return (
    <RecordCard
      title={getFaultLabel(fault.fault_code_id)}
      subtitle={joinDetails(formatFaultNumber(fault.number), fault.asset.reference, fault.asset.street)}
      badge={<PriorityPill priority={fault.priority} />}
      pills={
        <>
          {fault.status === 'ticketed' && fault.ticket ? (
            <DuePill ticket={fault.ticket} />
          ) : (
            <FaultStatusPill status={fault.status} />
          )}
          {isQueued && <QueuedPill />}
        </>
      }
      footnote={formatDateTime(fault.raised_at)}
      isUrgent={fault.status === 'open' && fault.priority === 'p1'}
      {...cardState}
    />
  );
}
