import { useToast } from '@/contexts/ToastContext';
import { useEnqueueWrite } from '@/hooks/useWriteQueue';

import { useWriteFailureToasts } from './useWriteFailureToasts';

/** Withdraws the user's own unticketed report through the write queue. */
export function useUndoReport(): (faultId: string, assetReference: string) => void {
  const enqueueWrite = useEnqueueWrite();
  const { showToast } = useToast();
  const { showStorageFailure, showRejection } = useWriteFailureToasts();

  return (faultId, assetReference) => {
    enqueueWrite({ kind: 'cancel_fault', payload: { fault_id: faultId } }).then(async ({ result }) => {
      showToast({ message: 'Report undone' });
      if ((await result).outcome === 'rejected') {
        showRejection(`The report on ${assetReference} could not be undone`);
      }
    }, showStorageFailure);
  };
}
