import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetryingTask } from '@/lib/async/retryingTask';
import type { PendingWrite } from '@/lib/writes/fieldWrite';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/errors';
import type { FileStore } from '@/services/dependencies';
import type { SyncError, SyncResponse, SyncResult } from '@/types/api';

import { listPhotos, type QueuedPhoto } from './queueItem';
import { selectBatch, sendBatch } from './syncBatch';
import type { WriteQueue } from './writeQueue';

export interface UploaderState {
  isSendingWrites: boolean;
  /** Whether the last attempt to send writes or a photo failed. */
  hasFailed: boolean;
  photoProgress?: { photoId: string; fraction: number };
}

/** The session of the queue's author, while they are signed in. */
export interface UploadObserver {
  /** Awaited before the answered writes leave the queue, so that screens never show the old records again. */
  cacheRecords: (response: SyncResponse, batch: PendingWrite[]) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Sends a queue whenever it changes. Writes and photos go separately, so a slow photo never delays a write. */
export interface Uploader {
  store: StoreApi<UploaderState>;
  /** Sends now instead of after the retry delay. */
  drainQueue: () => void;
  setObserver: (observer: UploadObserver | undefined) => void;
  stop: () => void;
}

interface UploaderOptions {
  queue: WriteQueue;
  fileStore: FileStore;
  /** A client with the token of the queue's author. */
  getApi: () => ApiClient;
}

export function startUploader({ queue, fileStore, getApi }: UploaderOptions): Uploader {
  const store = createStore<UploaderState>(() => ({ isSendingWrites: false, hasFailed: false }));
  let observer: UploadObserver | undefined;
  let photoFailureCount = 0;

  async function fetchNextResults(): Promise<SyncResult[]> {
    const batch = selectBatch(queue.store.getState().pendingWrites);
    try {
      const response = await sendBatch(getApi(), batch);
      await observer?.cacheRecords(response, batch);
      return response.results;
    } catch (error) {
      // The server applies a deactivated user's writes and returns their results in its 401.
      if (error instanceof ApiError && error.body.results) {
        observer?.onError(error);
        return error.body.results;
      }
      throw error;
    }
  }

  async function sendNextBatch(): Promise<void> {
    if (queue.store.getState().pendingWrites.length === 0) {
      return;
    }
    store.setState({ isSendingWrites: true });
    try {
      const results = await fetchNextResults();
      if (results.length === 0) {
        throw new Error('POST /sync failed on its first item and returned no results');
      }
      store.setState({ hasFailed: false });
      await queue.recordResults(results);
    } finally {
      store.setState({ isSendingWrites: false });
    }
  }

  /** Resolves to the reason if the photo can never be uploaded as it is. */
  async function uploadPhoto({ id, workRecordId, fileName }: QueuedPhoto): Promise<SyncError | undefined> {
    const uri = await fileStore.getFileUri(fileName);
    if (uri === undefined) {
      return { code: 'photo_missing', message: `file ${fileName} does not exist` };
    }
    const onProgress = (fraction: number) => store.setState({ photoProgress: { photoId: id, fraction } });
    try {
      const file = { uri, name: fileName, mimeType: 'image/jpeg' };
      await getApi().upload('/work-records/{id}/photos', {
        path: { id: workRecordId },
        file,
        fields: { id },
        onProgress,
      });
      return undefined;
    } catch (error) {
      if (error instanceof ApiError && error.status !== 401) {
        return error.body;
      }
      photoFailureCount++;
      throw error;
    } finally {
      store.setState({ photoProgress: undefined });
    }
  }

  async function uploadNextPhoto(): Promise<void> {
    const uploads = queue.store
      .getState()
      .items.filter((item) => item.status === 'applied')
      .flatMap((item) => listPhotos(item, 'pending').map((photo) => ({ itemId: item.id, photo })));
    if (uploads.length === 0) {
      return;
    }
    // Two failures move on to the next photo, so one that keeps failing does not hold up the others.
    const { itemId, photo } = uploads[Math.floor(photoFailureCount / 2) % uploads.length];
    const error = await uploadPhoto(photo);
    photoFailureCount = 0;
    store.setState({ hasFailed: false });
    await queue.recordPhotoResult(itemId, photo.id, error);
  }

  function handleFailure(error: unknown): void {
    store.setState({ hasFailed: true });
    observer?.onError(error);
    // A refused token stays refused, so it waits for drainQueue instead of the retry timer.
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error;
    }
  }

  const tasks = [sendNextBatch, uploadNextPhoto].map((send) =>
    createRetryingTask(() => send().catch(handleFailure)),
  );
  const drainQueue = () => tasks.forEach((task) => task.trigger());
  // Recording a result changes the queue too, which is what sends the next batch or photo.
  const unsubscribe = queue.store.subscribe((state, previousState) => {
    if (state.items !== previousState.items) {
      drainQueue();
    }
  });

  return {
    store,
    drainQueue,
    setObserver(newObserver) {
      observer = newObserver;
    },
    stop() {
      unsubscribe();
      tasks.forEach((task) => task.stop());
    },
  };
}
