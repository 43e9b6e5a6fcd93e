import type { FileStore, KeyValueStore } from '@/services/dependencies';

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** From now on, a write fails if the stored values would exceed their current size by freeSize characters. */
  limitFreeSpace: (freeSize: number) => void;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const values = new Map<string, string>();
  const measureSize = () => [...values.values()].reduce((size, value) => size + value.length, 0);
  let capacity: number | undefined;
  return {
    values,
    limitFreeSpace: (freeSize) => void (capacity = measureSize() + freeSize),
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (
        capacity !== undefined &&
        measureSize() - (values.get(key)?.length ?? 0) + value.length > capacity
      ) {
        throw new Error('database or disk is full');
      }
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryFileStore(): FileStore {
  const urisByName = new Map<string, string>();
  return {
    saveFile: async (name, sourceUri) => void urisByName.set(name, sourceUri),
    getFileUri: async (name) => urisByName.get(name),
    deleteFile: async (name) => void urisByName.delete(name),
    deleteCachedFiles: async () => {},
  };
}
