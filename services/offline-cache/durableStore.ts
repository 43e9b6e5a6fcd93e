import type { KeyValueStore } from '@/services/dependencies';

/**
 * Wraps storage for data that cannot be fetched again. A failed write is repeated after each freeSpace
 * call, and rejects only once freeSpace resolves to false.
 */
export function createDurableStore(storage: KeyValueStore, freeSpace: () => Promise<boolean>): KeyValueStore {
  async function setItem(key: string, value: string): Promise<void> {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      if (!(await freeSpace())) {
        throw error;
      }
      await setItem(key, value);
    }
  }

  return { ...storage, setItem };
}
