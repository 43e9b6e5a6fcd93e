import { useStore } from 'zustand';

import { useOfflineMapStore } from '@/contexts/OfflineMapContext';
import { useLookups } from '@/hooks/useLookups';
import type { DownloadState } from '@/stores/offlineMapStore';

/** This device's download of the organisation's map. */
export function useArchiveDownload(): { download: DownloadState; retryDownload: () => void } {
  const { download, syncArchive } = useStore(useOfflineMapStore());
  const tileArchive = useLookups().tile_archive;
  return { download, retryDownload: () => void syncArchive(tileArchive) };
}
