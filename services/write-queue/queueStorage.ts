import type { KeyValueStore } from '@/services/dependencies';

import type { QueueItem } from './queueItem';

/** A change to QueueItem needs a new version and a conversion in readItems: queued work must survive updates. */
const QUEUE_FORMAT_VERSION = 1;

/** Android stores a larger AsyncStorage entry but cannot read it back. */
const MAX_ITEM_BYTES = 1_900_000;

/** One key per item, so that storing an item never rewrites another. */
export interface QueueStorage {
  readItems: () => Promise<QueueItem[]>;
  saveItem: (item: QueueItem) => Promise<void>;
  deleteItem: (itemId: string) => Promise<void>;
}

export function createQueueStorage(storage: KeyValueStore, userId: string): QueueStorage {
  const keyPrefix = `queue:${userId}:`;

  return {
    async readItems() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return entries
        .flatMap(([, json]) => parseItem(json) ?? [])
        .sort((first, second) => first.sequence - second.sequence);
    },
    async saveItem(item) {
      const json = JSON.stringify({ version: QUEUE_FORMAT_VERSION, item });
      const byteCount = new TextEncoder().encode(json).length;
      if (byteCount > MAX_ITEM_BYTES) {
        throw new Error(`queue item has ${byteCount} bytes, maximum is ${MAX_ITEM_BYTES}`);
      }
      await storage.setItem(keyPrefix + item.id, json);
    },
    deleteItem: (itemId) => storage.removeItem(keyPrefix + itemId),
  };
}

/** An entry that this version cannot read stays in storage and does not hold up the others. */
function parseItem(json: string | null): QueueItem | undefined {
  try {
    const { version, item } = JSON.parse(json ?? '');
    return version === QUEUE_FORMAT_VERSION ? item : undefined;
  } catch {
    return undefined;
  }
}
