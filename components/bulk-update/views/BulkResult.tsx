import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLookups } from '@/hooks/useLookups';
import { describeBatch } from '@/lib/bulk/bulkFields';
import { formatCount } from '@/lib/format/numbers';
import type { BulkBatch } from '@/types/api';

export function BulkResult({ batch, onUndo }: { batch: BulkBatch; onUndo: () => void }) {
  const { asset_types } = useLookups();
  const assetCountText = formatCount(batch.count, 'asset');

  if (batch.undone) {
    return (
      <EmptyState
        icon={Undo2}
        title="Update undone"
        message={`Previous values restored on ${assetCountText}.`}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={`${assetCountText} updated`}
      message={`${describeBatch(batch, asset_types)}. You can undo this for 24 hours, unless one of the assets changes again.`}
    >
      <Button label="Undo" icon={Undo2} variant="secondary" onPress={onUndo} />
    </EmptyState>
  );
}
