import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { FaultDetail } from '@/types/api';

import { useUndoReport } from '../data/useUndoReport';

export function UndoReportButton({ fault }: { fault: FaultDetail }) {
  const undoReport = useUndoReport();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Undo report" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Undo your report?"
          message="The fault will be cancelled, also for anyone who has reported it since."
          confirmLabel="Cancel fault"
          cancelLabel="Keep"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            undoReport(fault.id, fault.asset.reference);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
