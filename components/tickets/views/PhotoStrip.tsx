import { useQueuedPhotos } from '@/hooks/useWriteQueue';
import { upsertById } from '@/lib/collections';
import type { WorkRecord } from '@/types/api';

import type { PhotoReference } from '../data/usePhotoSource';
import { PhotoThumbnails } from './PhotoThumbnails';

/** The photos of workRecord, including those that are still waiting to upload. */
export function PhotoStrip({ workRecord }: { workRecord: WorkRecord }) {
  const queuedPhotos = useQueuedPhotos(workRecord.id);
  return <PhotoThumbnails photos={upsertById<PhotoReference>(workRecord.photos, queuedPhotos)} />;
}
