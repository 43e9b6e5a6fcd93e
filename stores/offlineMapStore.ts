import { createStore, type StoreApi } from 'zustand';

import { createSerialExecutor } from '@/lib/async/serialExecutor';
import type { ApiClient } from '@/services/api/apiClient';
import type { TileArchiveStorage } from '@/services/map/mapDependencies';
import type { TileArchive } from '@/types/api';

export type DownloadState =
  { status: 'idle' } | { status: 'downloading'; fraction: number } | { status: 'interrupted' };

interface OfflineMapState {
  /** False until the archives on the device have been listed. */
  isReady: boolean;
  /** The archive that maps draw, or undefined for the bundled one. */
  archiveName: string | undefined;
  download: DownloadState;
  /** Makes the device hold tileArchive, or no archive for undefined. Maps switch only once it is complete. */
  syncArchive: (tileArchive: TileArchive | undefined) => Promise<void>;
  abortDownload: () => void;
}

interface OfflineMapStoreOptions {
  archives: TileArchiveStorage;
  api: Pick<ApiClient, 'getResource'>;
  organisationId: string;
}

export function createOfflineMapStore({
  archives,
  api,
  organisationId,
}: OfflineMapStoreOptions): StoreApi<OfflineMapState> {
  // Archives outlive a sign-out, and the next user can belong to another organisation.
  const namePrefix = `${organisationId}_`;
  const runSerially = createSerialExecutor();
  let abortController = new AbortController();

  return createStore<OfflineMapState>((set, get) => {
    function downloadArchive(archiveName: string, sizeBytes: number, signal: AbortSignal): Promise<void> {
      const onProgress = (receivedBytes: number) =>
        set({ download: { status: 'downloading', fraction: Math.min(receivedBytes / sizeBytes, 1) } });
      onProgress(0);
      const resource = api.getResource('/tile-archive');
      return archives.downloadArchive({
        ...resource,
        archiveName,
        expectedSizeBytes: sizeBytes,
        signal,
        onProgress,
      });
    }

    async function replaceArchive(tileArchive: TileArchive | undefined, signal: AbortSignal): Promise<void> {
      const storedNames = (await archives.listArchiveNames()).filter((name) => name.startsWith(namePrefix));
      const expectedName = tileArchive && `${namePrefix}${tileArchive.id}.pmtiles`;
      if (!get().isReady) {
        set({
          isReady: true,
          archiveName: storedNames.find((name) => name === expectedName) ?? storedNames[0],
        });
      }
      if (signal.aborted) {
        return;
      }
      if (expectedName && !storedNames.includes(expectedName)) {
        await downloadArchive(expectedName, tileArchive.size_bytes, signal);
      }
      set({ archiveName: expectedName, download: { status: 'idle' } });
      await Promise.allSettled(
        storedNames.filter((name) => name !== expectedName).map((name) => archives.deleteArchive(name)),
      );
    }

    return {
      isReady: false,
      archiveName: undefined,
      download: { status: 'idle' },

      syncArchive(tileArchive) {
        const { signal } = abortController;
        return runSerially(() =>
          replaceArchive(tileArchive, signal).catch(() =>
            set({
              isReady: true,
              download: { status: tileArchive && !signal.aborted ? 'interrupted' : 'idle' },
            }),
          ),
        );
      },

      abortDownload() {
        abortController.abort();
        abortController = new AbortController();
      },
    };
  });
}
