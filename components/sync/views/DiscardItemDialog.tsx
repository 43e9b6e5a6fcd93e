import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useSessionServices } from '@/contexts/SessionContext';
import { formatCount } from '@/lib/format/numbers';
import { listDependentItems } from '@/services/write-queue/itemDependencies';
import { listPhotos, type QueueItem } from '@/services/write-queue/queueItem';

export function DiscardItemDialog({ item, onClose }: { item: QueueItem; onClose: () => void }) {
  const { queue } = useSessionServices();
  const dependentCount = useStore(queue.store, ({ items }) => listDependentItems(items, [item]).length);
  const discard = useMutation({ mutationFn: () => queue.discardItem(item.id), onSuccess: onClose });

  return (
    <ConfirmDialog
      {...describeLoss(item, dependentCount)}
      confirmLabel="Discard"
      cancelLabel="Keep"
      isDestructive
      isLoading={discard.isPending}
      onConfirm={discard.mutate}
      onCancel={onClose}
    >
      <ErrorBanner error={discard.error} />
    </ConfirmDialog>
  );
}

function describeLoss(item: QueueItem, dependentCount: number): { title: string; message: string } {
  if (item.status === 'applied') {
    return {
      title: `Discard ${formatCount(listPhotos(item, 'rejected').length, 'photo')}?`,
      message:
        'The work itself has been sent. Photos that were not accepted will be deleted from this device.',
    };
  }
  const dependents = formatCount(dependentCount, 'later item that needs it', 'later items that need it');
  return {
    title: 'Discard this item?',
    message: `It will be deleted from this device and never sent${dependentCount > 0 ? `, along with ${dependents}` : ''}.`,
  };
}
