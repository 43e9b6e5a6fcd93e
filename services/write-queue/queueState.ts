import { shallow } from 'zustand/vanilla/shallow';

import type { PendingWrite } from '@/lib/writes/fieldWrite';
import { listAffectedIds, listHistoryEntryIds } from '@/lib/writes/listAffectedIds';

import { listDependentItems } from './itemDependencies';
import type { QueueItem } from './queueItem';

export interface QueueState {
  /** Oldest first. */
  items: QueueItem[];
  /** The pending items that no rejected item blocks. */
  sendableItems: QueueItem[];
  /** The writes of sendableItems, which screens show as if they were applied. */
  pendingWrites: PendingWrite[];
  /** The records that pendingWrites create or change. */
  queuedIds: ReadonlySet<string>;
}

/** pendingWrites and queuedIds keep their identity while only photos or rejected items change. */
export function buildQueueState(items: QueueItem[], previousState?: QueueState): QueueState {
  const rejectedItems = items.filter((item) => item.status === 'rejected');
  const blockedItems = new Set(rejectedItems.length > 0 ? listDependentItems(items, rejectedItems) : []);
  const sendableItems = items.filter((item) => item.status === 'pending' && !blockedItems.has(item));
  const pendingWrites = sendableItems.map((item) => item.write);
  if (previousState && shallow(previousState.pendingWrites, pendingWrites)) {
    return { ...previousState, items, sendableItems };
  }
  return { items, sendableItems, pendingWrites, queuedIds: new Set(pendingWrites.flatMap(listQueuedIds)) };
}

function listQueuedIds(write: PendingWrite): string[] {
  const { assetIds, ticketIds, faultIds } = listAffectedIds(write);
  return [write.device_created_id, ...assetIds, ...ticketIds, ...faultIds, ...listHistoryEntryIds(write)];
}
