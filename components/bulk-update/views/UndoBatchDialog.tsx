import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Text } from '@/components/ui/Text';
import { useLookups } from '@/hooks/useLookups';
import { describeBatch } from '@/lib/bulk/bulkFields';
import { formatCount } from '@/lib/format/numbers';
import { ApiError } from '@/services/api/errors';
import type { BulkBatch } from '@/types/api';

import { useUndoBulkBatch } from '../data/useBulkBatches';
import { bulkErrorMessages } from './bulkErrorMessages';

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

  // Unlike a lost connection, a refusal is final, so it offers no second attempt.
  const isRefused = undoMutation.error instanceof ApiError;

  return (
    <Dialog
      title={isRefused ? 'Nothing was undone' : 'Undo this update?'}
      subtitle={describeBatch(batch, asset_types)}
      onClose={onClose}
      footer={
        <ButtonBar>
          <Button label={isRefused ? 'OK' : 'Keep it'} variant="secondary" onPress={onClose} />
          {!isRefused && (
            <Button label="Undo update" isLoading={undoMutation.isPending} onPress={undoBatch} />
          )}
        </ButtonBar>
      }
    >
      {!isRefused && (
        <Text color="secondary">
          Previous values will be restored on {formatCount(batch.count, 'asset')}.
        </Text>
      )}
      <ErrorBanner error={undoMutation.error} messages={bulkErrorMessages} />
    </Dialog>
  );
}
