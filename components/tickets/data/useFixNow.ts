import { useRouter } from 'expo-router';
import { useRef } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import { STORAGE_FAILURE_MESSAGE, useEnqueueWrite } from '@/hooks/useWriteQueue';

/** The returned function queues a ticket for the asset, assigned to the user, and opens Complete work on it. */
export function useFixNow(): (assetId: string) => Promise<void> {
  const router = useRouter();
  const enqueueWrite = useEnqueueWrite();
  const { createId } = useDependencies();
  const { showToast } = useToast();
  const isCreating = useRef(false);

  return async (assetId) => {
    if (isCreating.current) {
      return;
    }
    isCreating.current = true;
    const id = createId();
    await enqueueWrite({ kind: 'create_own_ticket', payload: { id, asset_id: assetId } }).then(
      () => router.push(`/ticket/complete/${id}`),
      () => showToast({ tone: 'danger', message: STORAGE_FAILURE_MESSAGE }),
    );
    isCreating.current = false;
  };
}
