import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useLookups } from '@/hooks/useLookups';
import { describeBatch } from '@/lib/bulk/bulkFields';
import { formatCount } from '@/lib/format/numbers';
import type { BulkBatch } from '@/types/api';

import { bulkErrorMessages } from './bulkErrorMessages';
import { useUndoBulkBatch } from '../data/useBulkBatches';

interface UndoBatchDialogProps {
  batch: BulkBatch;
  onUndone: (batch: BulkBatch) => void;
  onClose: () => void;
}

export function UndoBatchDialog({ batch, onUndone, onClose }: UndoBatchDialogProps) {
  const { asset_types } = useLookups();
  const undoMutation = useUndoBulkBatch();

  function undoBatch(): void {
    undoMutation.mutate(batch.id, {
      onSuccess: (undoneBatch) => {
        onClose();
        onUndone(undoneBatch);
      },
    });
  }

  return (
    <ConfirmDialog
      title="Undo this update?"
      message={`This reverses “${describeBatch(batch, asset_types)}” on ${formatCount(batch.count, 'asset')}.`}
      confirmLabel="Undo update"
      cancelLabel="Keep it"
      isLoading={undoMutation.isPending}
      onConfirm={undoBatch}
      onCancel={onClose}
    >
      <ErrorBanner error={undoMutation.error} messages={bulkErrorMessages} />
    </ConfirmDialog>
  );
}
