import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { OnlineButtonBar } from '@/components/ui/OnlineButtonBar';
import { formatCount } from '@/lib/format/numbers';
import type { CableFault, CableFaultStatus } from '@/types/api';

import { cableFaultErrorMessages, useUpdateCableFault } from '../data/cableFaultQueries';

const nextSteps: Partial<Record<CableFaultStatus, { status: CableFaultStatus; label: string }>> = {
  reported: { status: 'located', label: 'Mark located' },
  located: { status: 'repaired', label: 'Mark repaired' },
};

export function CableFaultActions({ cableFault }: { cableFault: CableFault }) {
  const advance = useUpdateCableFault(cableFault.id);
  const closure = useUpdateCableFault(cableFault.id);
  const [isConfirmingClosure, setIsConfirmingClosure] = useState(false);
  const nextStep = nextSteps[cableFault.status];

  return (
    <>
      <ErrorBanner error={advance.error} messages={cableFaultErrorMessages} />
      <OnlineButtonBar>
        <Button
          label="Close cable fault"
          variant={nextStep ? 'secondary' : 'primary'}
          onPress={() => setIsConfirmingClosure(true)}
        />
        {nextStep && (
          <Button
            label={nextStep.label}
            isLoading={advance.isPending}
            onPress={() => advance.mutate({ status: nextStep.status })}
          />
        )}
      </OnlineButtonBar>
      {isConfirmingClosure && (
        <ConfirmDialog
          title="Close this cable fault?"
          message={`This marks the supply to ${formatCount(cableFault.asset_count, 'asset')} as restored. Their other faults stay open. It cannot be reopened.`}
          confirmLabel="Supply restored"
          isLoading={closure.isPending}
          onConfirm={() => closure.mutate({ status: 'closed' })}
          onCancel={() => {
            setIsConfirmingClosure(false);
            closure.reset();
          }}
        >
          <ErrorBanner error={closure.error} messages={cableFaultErrorMessages} />
        </ConfirmDialog>
      )}
    </>
  );
}
