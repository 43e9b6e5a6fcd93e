import { StepBar } from '@/components/ui/StepBar';
import { cableFaultStatusLabels } from '@/constants/labels';
import type { CableFaultStatus } from '@/types/api';

const labels = Object.values(cableFaultStatusLabels);

/** Decorative: the status pill tells screen readers the same. */
export function StatusSteps({ status }: { status: CableFaultStatus }) {
  return (
    <StepBar aria-hidden labels={labels} currentIndex={labels.indexOf(cableFaultStatusLabels[status])} />
  );
}
