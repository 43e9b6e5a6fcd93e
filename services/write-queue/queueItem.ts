import type { PendingWrite } from '@/lib/writes/fieldWrite';
import type { AssetSummary, SyncError } from '@/types/api';

export interface PhotoInput {
  id: string;
  workRecordId: string;
  /** A name in the file store. The queue deletes the file together with its item. */
  fileName: string;
}

export interface QueuedPhoto extends PhotoInput {
  status: 'pending' | 'uploaded' | 'rejected';
  error?: SyncError;
}

/** What a write is about, copied when it is queued, because the queue outlives the cache. */
export interface WriteSubject {
  /** For a write on several assets, the first of them. */
  asset?: AssetSummary;
  ticketNumber?: number;
}

export interface QueueItem {
  /** Stays the same when a retry replaces the device_created_id of write. */
  id: string;
  /** The order of sending. The device clock cannot give it, because it can be set back. */
  sequence: number;
  write: PendingWrite;
  subject: WriteSubject;
  /** An applied item stays in the queue until its photos are uploaded. */
  status: 'pending' | 'applied' | 'rejected';
  error?: SyncError;
  photos: QueuedPhoto[];
}

export function listPhotos(item: QueueItem, status: QueuedPhoto['status']): QueuedPhoto[] {
  return item.photos.filter((photo) => photo.status === status);
}

/** Why the item waits for the user's Retry or Discard. Undefined while any of it is still to be sent. */
export function getRejection(item: QueueItem): SyncError | undefined {
  if (item.status === 'applied' && listPhotos(item, 'pending').length === 0) {
    return listPhotos(item, 'rejected')[0]?.error;
  }
  return item.error;
}
