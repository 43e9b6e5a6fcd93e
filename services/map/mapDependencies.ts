import type { ComponentType, Ref } from 'react';

/** What the map takes from its platform. */
export interface MapDependencies {
  Surface: ComponentType<MapSurfaceProps>;
  /** Resolves to the HTML that map-page/build/build-page.ts generates. */
  loadPage: () => Promise<string>;
  archives: TileArchiveStorage;
}

export interface MapSurfaceHandle {
  postMessage: (message: string) => void;
}

/** A web view that fills its parent and gives the page window.ReactNativeWebView.postMessage. */
export interface MapSurfaceProps {
  html: string;
  onMessage: (message: string) => void;
  /** The system ended the web view's process, so the surface must be mounted again. */
  onTerminate: () => void;
  ref: Ref<MapSurfaceHandle>;
}

export interface ArchiveDownload {
  archiveName: string;
  uri: string;
  headers: Record<string, string>;
  expectedSizeBytes: number;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface TileArchiveStorage {
  /** Reads the bundled archive when archiveName is undefined. The range is cut off at the end of the file. */
  readRange: (archiveName: string | undefined, offset: number, length: number) => Promise<Uint8Array>;
  /** Only archives that were downloaded completely. */
  listArchiveNames: () => Promise<string[]>;
  downloadArchive: (download: ArchiveDownload) => Promise<void>;
  deleteArchive: (archiveName: string) => Promise<void>;
}

/** A captive portal answers a download with status 200 and its own page, so the size is checked too. */
export function assertDownloadSize(sizeBytes: number, { expectedSizeBytes }: ArchiveDownload): void {
  if (sizeBytes !== expectedSizeBytes) {
    throw new Error(`downloaded ${sizeBytes} bytes, expectedSizeBytes is ${expectedSizeBytes}`);
  }
}
