import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSessionServices } from '@/contexts/SessionContext';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { getRejection, type PhotoInput, type QueuedPhoto } from '@/services/write-queue/queueItem';
import type { EnqueuedWrite } from '@/services/write-queue/writeQueue';
import { findWriteSubject } from '@/services/write-queue/writeSubject';

export const STORAGE_FAILURE_MESSAGE =
  'This could not be saved on the device. Free some storage and try again.';

/** The returned function resolves once the write is stored on the device, and rejects if it cannot be. */
export function useEnqueueWrite(): (write: FieldWrite, photos?: PhotoInput[]) => Promise<EnqueuedWrite> {
  const { queue, assetStore, ticketStore } = useSessionServices();
  return useCallback(
    (write, photos) => queue.enqueueWrite(write, photos, findWriteSubject(write, assetStore, ticketStore)),
    [queue, assetStore, ticketStore],
  );
}

/** The ids of the assets, faults, notes, tickets, work records and changes that have a pending write. */
export function useQueuedIds(): ReadonlySet<string> {
  return useStore(useSessionServices().queue.store, (state) => state.queuedIds);
}

/** The photos of a work record that the server does not have yet. */
export function useQueuedPhotos(workRecordId: string): QueuedPhoto[] {
  return useStore(
    useSessionServices().queue.store,
    useShallow(({ items }) =>
      items
        .flatMap((item) => item.photos)
        .filter((photo) => photo.workRecordId === workRecordId && photo.status !== 'uploaded'),
    ),
  );
}

/** A write and its photos count as one item. */
export function useQueueCounts(): { pendingCount: number; rejectedCount: number } {
  return useStore(
    useSessionServices().queue.store,
    useShallow(({ items }) => {
      const rejectedCount = items.filter(getRejection).length;
      return { pendingCount: items.length - rejectedCount, rejectedCount };
    }),
  );
}
