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
  const statusMutation = useUpdateCableFault(cableFault.id);
  const closeMutation = useUpdateCableFault(cableFault.id);
  const [isConfirmingClosure, setIsConfirmingClosure] = useState(false);
  const nextStep = nextSteps[cableFault.status];

  return (
    <>
      <ErrorBanner error={statusMutation.error} messages={cableFaultErrorMessages} />
      <OnlineButtonBar>
        <Button
          label="Close cable fault"
          variant={nextStep ? 'secondary' : 'primary'}
          onPress={() => setIsConfirmingClosure(true)}
        />
        {nextStep && (
          <Button
            label={nextStep.label}
            isLoading={statusMutation.isPending}
            onPress={() => statusMutation.mutate({ status: nextStep.status })}
          />
        )}
      </OnlineButtonBar>
      {isConfirmingClosure && (
        <ConfirmDialog
          title="Close this cable fault?"
          message={`This marks the supply to ${formatCount(cableFault.asset_count, 'asset')} as restored. Their other faults stay open. It cannot be reopened.`}
          confirmLabel="Supply restored"
          isLoading={closeMutation.isPending}
          onConfirm={() => closeMutation.mutate({ status: 'closed' })}
          onCancel={() => {
            setIsConfirmingClosure(false);
            closeMutation.reset();
          }}
        >
          <ErrorBanner error={closeMutation.error} messages={cableFaultErrorMessages} />
        </ConfirmDialog>
      )}
    </>
  );
}
