import type { ArchiveDownload, TileArchiveStorage } from '@/services/map/mapDependencies';

export interface TestDownload extends ArchiveDownload {
  complete: () => void;
  fail: () => void;
}

/** Archive storage whose downloads stay in progress until the test completes or fails them. */
export function createTestArchives(
  initialNames: string[] = [],
): TileArchiveStorage & { downloads: TestDownload[] } {
  const archiveNames = new Set(initialNames);
  const downloads: TestDownload[] = [];
  return {
    downloads,
    readRange: async (_archiveName, _offset, length) => new Uint8Array(length),
    listArchiveNames: async () => [...archiveNames],
    deleteArchive: async (archiveName) => void archiveNames.delete(archiveName),
    async downloadArchive(download) {
      await new Promise<void>((complete, reject) => {
        const fail = () => reject(new Error(`download of ${download.archiveName} was interrupted`));
        download.signal.addEventListener('abort', fail);
        downloads.push({ ...download, complete, fail });
      });
      archiveNames.add(download.archiveName);
    },
  };
}
