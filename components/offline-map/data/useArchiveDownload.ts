import { useStore } from 'zustand';

import { useOfflineMapStore } from '@/contexts/OfflineMapContext';
import { useLookups } from '@/hooks/useLookups';
import type { DownloadState } from '@/stores/offlineMapStore';

interface ArchiveDownload {
  download: DownloadState;
  isDownloaded: boolean;
  retryDownload: () => void;
}

/** This device's download of the organisation's map. */
export function useArchiveDownload(): ArchiveDownload {
  const { archiveName, download, syncArchive } = useStore(useOfflineMapStore());
  const tileArchive = useLookups().tile_archive;
  const isDownloaded = !!tileArchive && !!archiveName?.includes(tileArchive.id);
  return { download, isDownloaded, retryDownload: () => void syncArchive(tileArchive) };
}
