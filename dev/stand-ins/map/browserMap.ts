import { resolveBundledArchiveUri, resolvePageUri } from '@/services/map/bundledFiles';
import {
  type ArchiveDownload,
  assertDownloadSize,
  type MapDependencies,
  type TileArchiveStorage,
} from '@/services/map/mapDependencies';

import { IframeSurface } from './IframeSurface';

const openCache = () => caches.open('tile-archives');

let bundledArchive: Blob | undefined;

async function fetchSuccessfully(uri: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(uri, options);
  if (!response.ok) {
    throw new Error(`GET ${uri} responded with status ${response.status}`);
  }
  return response;
}

async function loadArchive(archiveName: string | undefined): Promise<Blob> {
  if (archiveName === undefined) {
    bundledArchive ??= await (await fetchSuccessfully(await resolveBundledArchiveUri())).blob();
    return bundledArchive;
  }
  const response = await (await openCache()).match(`/${archiveName}`);
  if (!response) {
    throw new Error(`archiveName ${archiveName} is not stored`);
  }
  return response.blob();
}

async function fetchWithProgress({ uri, headers, signal, onProgress }: ArchiveDownload): Promise<Blob> {
  const response = await fetchSuccessfully(uri, { headers, signal });
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(progressStream)).blob();
}

/** Stands in for the file system with the browser's Cache Storage. */
const archives: TileArchiveStorage = {
  async readRange(archiveName, offset, length) {
    const archive = await loadArchive(archiveName);
    return new Uint8Array(await archive.slice(offset, offset + length).arrayBuffer());
  },

  async listArchiveNames() {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async downloadArchive(download) {
    const archive = await fetchWithProgress(download);
    assertDownloadSize(archive.size, download);
    await (await openCache()).put(`/${download.archiveName}`, new Response(archive));
  },

  async deleteArchive(archiveName) {
    await (await openCache()).delete(`/${archiveName}`);
  },
};

export const browserMap: MapDependencies = {
  Surface: IframeSurface,
  loadPage: async () => (await fetchSuccessfully(await resolvePageUri())).text(),
  archives,
};
