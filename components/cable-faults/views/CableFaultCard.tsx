import type { ReactNode } from 'react';

import { RecordCard, type RecordCardState } from '@/components/ui/RecordCard';
import { useNow } from '@/hooks/useNow';
import { formatCableFaultNumber, joinDetails } from '@/lib/format/text';
import type { CableFaultSummary } from '@/types/api';

import { formatCableFaultTitle, formatDaysOpen } from '../data/cableFaultText';
import { CableFaultStatusPill } from './CableFaultStatusPill';

interface CableFaultCardProps extends RecordCardState {
  cableFault: CableFaultSummary;
  badge?: ReactNode;
}

export function CableFaultCard({ cableFault, ...cardProps }: CableFaultCardProps) {
  const now = useNow();
  return (
    <RecordCard
      title={formatCableFaultTitle(cableFault)}
      subtitle={joinDetails(
        formatCableFaultNumber(cableFault.number),
        cableFault.street,
        cableFault.authority_ref,
      )}
      pills={<CableFaultStatusPill status={cableFault.status} />}
      footnote={`${formatDaysOpen(cableFault, now)} ${cableFault.closed_at ? 'to close' : 'since reported'}`}
      {...cardProps}
    />
  );
}
