import type { FileStore } from '@/services/dependencies';

function openFileCache(): Promise<Cache> {
  return caches.open('files');
}

function toCacheKey(name: string): string {
  return `/${encodeURIComponent(name)}`;
}

export const browserFileStore: FileStore = {
  async saveFile(name, sourceUri) {
    const content = await (await fetch(sourceUri)).blob();
    await (await openFileCache()).put(toCacheKey(name), new Response(content));
  },
  async getFileUri(name) {
    const response = await (await openFileCache()).match(toCacheKey(name));
    return response && URL.createObjectURL(await response.blob());
  },
  async deleteFile(name) {
    await (await openFileCache()).delete(toCacheKey(name));
  },
  // The browser owns its downloads and its image cache.
  deleteCachedFiles: async () => {},
};
