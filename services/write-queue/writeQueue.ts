import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialExecutor } from '@/lib/async/serialExecutor';
import { upsertById } from '@/lib/collections';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { FileStore, KeyValueStore } from '@/services/dependencies';
import type { SyncError, SyncResult } from '@/types/api';

import { listDependentItems } from './itemDependencies';
import { getRejection, listPhotos, type PhotoInput, type QueueItem, type WriteSubject } from './queueItem';
import { buildQueueState, type QueueState } from './queueState';
import { createQueueStorage } from './queueStorage';

export interface EnqueuedWrite {
  /** Resolves when the server has answered, which may never happen in this run of the app. */
  result: Promise<SyncResult>;
}

/** One user's unsent work. It only stores; the uploader sends. Changes run one at a time, storage first. */
export interface WriteQueue {
  store: StoreApi<QueueState>;
  /** Resolves once the write is stored, and rejects if it cannot be. */
  enqueueWrite: (write: FieldWrite, photos?: PhotoInput[], subject?: WriteSubject) => Promise<EnqueuedWrite>;
  recordResults: (results: SyncResult[]) => Promise<void>;
  /** Without error, the photo is uploaded. */
  recordPhotoResult: (itemId: string, photoId: string, error?: SyncError) => Promise<void>;
  /** Queues a rejected write again, as correctedWrite if given, or else the item's rejected photos. */
  retryItem: (itemId: string, correctedWrite?: FieldWrite) => Promise<void>;
  /** Deletes a rejected item and the items that it blocks. */
  discardItem: (itemId: string) => Promise<void>;
  /** The existing fault's id if the server answered the report faultId with "already reported", else faultId. */
  resolveFaultId: (faultId: string) => string;
  /** Whether anything can be sent without a decision of the user. */
  hasUploads: () => Promise<boolean>;
}

interface WriteQueueOptions {
  userId: string;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  createId: () => string;
}

export async function openWriteQueue(options: WriteQueueOptions): Promise<WriteQueue> {
  const { userId, keyValueStore, fileStore, createId } = options;
  const storage = createQueueStorage(keyValueStore, userId);
  let items = await storage.readItems();
  const store = createStore(() => buildQueueState(items));
  const runSerially = createSerialExecutor();
  const resultListeners = new Map<string, (result: SyncResult) => void>();
  const faultIdsByDuplicateId = new Map<string, string>();

  const findItem = (itemId: string) => items.find((item) => item.id === itemId);
  const resolveFaultId = (faultId: string) => faultIdsByDuplicateId.get(faultId) ?? faultId;

  /** Publishes once per change, so that a batch of 200 results causes one render. */
  function applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return runSerially(() =>
      change().finally(() => store.setState((state) => buildQueueState(items, state))),
    );
  }

  async function saveItem(item: QueueItem): Promise<void> {
    await storage.saveItem(item);
    items = upsertById(items, [item]);
  }

  async function deleteItem({ id, photos }: QueueItem): Promise<void> {
    await storage.deleteItem(id);
    items = items.filter((item) => item.id !== id);
    for (const fileName of new Set(photos.map((photo) => photo.fileName))) {
      if (!items.some((item) => item.photos.some((photo) => photo.fileName === fileName))) {
        // A file that cannot be deleted only wastes space.
        await fileStore.deleteFile(fileName).catch(() => {});
      }
    }
  }

  async function saveServerAnswer(item: QueueItem): Promise<void> {
    if (item.status === 'applied' && item.photos.every((photo) => photo.status === 'uploaded')) {
      return deleteItem(item);
    }
    // Full storage must not stop uploads. After a restart the server repeats an answer that was not stored.
    await storage.saveItem(item).catch(() => {});
    items = upsertById(items, [item]);
  }

  /** A note on a duplicate report goes to the existing fault. Its Undo becomes undefined, and is not sent. */
  function redirectFromDuplicate<Write extends FieldWrite>(write: Write): Write | undefined {
    if (write.kind === 'add_fault_note') {
      return { ...write, payload: { ...write.payload, fault_id: resolveFaultId(write.payload.fault_id) } };
    }
    return write.kind === 'cancel_fault' && faultIdsByDuplicateId.has(write.payload.fault_id)
      ? undefined
      : write;
  }

  async function enqueueWrite(
    input: FieldWrite,
    photos: PhotoInput[],
    subject: WriteSubject,
  ): Promise<EnqueuedWrite> {
    const id = createId();
    const write = redirectFromDuplicate(input);
    if (!write) {
      return { result: Promise.resolve({ device_created_id: id, outcome: 'applied' }) };
    }
    await saveItem({
      id,
      sequence: (items[items.length - 1]?.sequence ?? 0) + 1,
      write: { ...write, device_created_id: id, occurred_at: new Date().toISOString(), user_id: userId },
      subject,
      status: 'pending',
      photos: photos.map((photo) => ({ ...photo, status: 'pending' })),
    });
    return { result: new Promise((resolve) => resultListeners.set(id, resolve)) };
  }

  async function recordResult({ device_created_id, outcome, record_id, error }: SyncResult): Promise<void> {
    const item = items.find(({ write }) => write.device_created_id === device_created_id);
    if (!item) {
      return;
    }
    if (outcome === 'already_reported' && item.write.kind === 'create_fault' && record_id) {
      faultIdsByDuplicateId.set(item.write.payload.id, record_id);
      for (const dependentItem of listDependentItems(items, [item])) {
        const write = redirectFromDuplicate(dependentItem.write);
        await (write ? saveItem({ ...dependentItem, write }) : deleteItem(dependentItem));
      }
    }
    await saveServerAnswer(
      outcome === 'rejected' ? { ...item, status: 'rejected', error } : { ...item, status: 'applied' },
    );
  }

  async function recordResults(results: SyncResult[]): Promise<void> {
    await applyChange(async () => {
      for (const result of results) {
        await recordResult(result);
      }
    });
    for (const result of results) {
      resultListeners.get(result.device_created_id)?.(result);
      resultListeners.delete(result.device_created_id);
    }
  }

  async function recordPhotoResult(item: QueueItem, photoId: string, error?: SyncError): Promise<void> {
    const status = error ? 'rejected' : 'uploaded';
    await saveServerAnswer({
      ...item,
      photos: item.photos.map((photo) => (photo.id === photoId ? { ...photo, status, error } : photo)),
    });
  }

  async function retryItem(item: QueueItem, correctedWrite?: FieldWrite): Promise<void> {
    if (item.status === 'rejected') {
      // The server would answer the old device_created_id with the stored rejection.
      const { occurred_at, user_id } = item.write;
      const write = {
        ...(correctedWrite ?? item.write),
        device_created_id: createId(),
        occurred_at,
        user_id,
      };
      return saveItem({ ...item, write, status: 'pending', error: undefined });
    }
    await saveItem({
      ...item,
      photos: item.photos.map((photo) =>
        photo.status === 'rejected' ? { ...photo, status: 'pending', error: undefined } : photo,
      ),
    });
  }

  async function discardItem(item: QueueItem): Promise<void> {
    // An applied item has only rejected photos. Its records exist, so the items that need them can be sent.
    const blockedItems = item.status === 'rejected' ? listDependentItems(items, [item]) : [];
    // Newest first, so that an interruption never unblocks an item whose record does not exist.
    const discardedItems = getRejection(item) ? [item, ...blockedItems].reverse() : [];
    for (const discardedItem of discardedItems) {
      await deleteItem(discardedItem);
    }
  }

  function changeItem(itemId: string, change: (item: QueueItem) => Promise<void>): Promise<void> {
    return applyChange(async () => {
      const item = findItem(itemId);
      return item && change(item);
    });
  }

  async function hasUploads(): Promise<boolean> {
    const hasPhotos = items.some(
      (item) => item.status === 'applied' && listPhotos(item, 'pending').length > 0,
    );
    return hasPhotos || store.getState().sendableItems.length > 0;
  }

  return {
    store,
    enqueueWrite: (write, photos = [], subject = {}) =>
      applyChange(() => enqueueWrite(write, photos, subject)),
    recordResults,
    recordPhotoResult: (itemId, photoId, error) =>
      changeItem(itemId, (item) => recordPhotoResult(item, photoId, error)),
    retryItem: (itemId, correctedWrite) => changeItem(itemId, (item) => retryItem(item, correctedWrite)),
    discardItem: (itemId) => changeItem(itemId, discardItem),
    resolveFaultId,
    hasUploads: () => runSerially(hasUploads),
  };
}
