import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/SessionContext';
import { getRejection, type QueueItem } from '@/services/write-queue/queueItem';

export type QueueRow =
  | { type: 'heading'; key: 'rejected' | 'pending'; itemCount: number }
  | { type: 'item'; key: string; item: QueueItem; isBlocked: boolean };

/** Rejected items, then pending ones in the order of sending, each group under a heading. */
export function useQueueRows(): QueueRow[] {
  const { items, sendableItems } = useStore(useSessionServices().queue.store);
  return useMemo(() => {
    const sendableIds = new Set(sendableItems.map((item) => item.id));

    function buildGroup(key: 'rejected' | 'pending', groupItems: QueueItem[]): QueueRow[] {
      const itemRows = groupItems.map((item): QueueRow => {
        const isBlocked = item.status === 'pending' && !sendableIds.has(item.id);
        return { type: 'item', key: item.id, item, isBlocked };
      });
      return itemRows.length > 0 ? [{ type: 'heading', key, itemCount: itemRows.length }, ...itemRows] : [];
    }

    return [
      ...buildGroup('rejected', items.filter(getRejection)),
      ...buildGroup(
        'pending',
        items.filter((item) => !getRejection(item)),
      ),
    ];
  }, [items, sendableItems]);
}
