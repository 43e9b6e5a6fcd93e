import { createSerialExecutor } from '@/lib/async/serialExecutor';
import type { KeyValueStore } from '@/services/dependencies';

import { listChunkKeys, readChunkedJson, writeChunkedJson } from './chunkedStorage';

/** Increment when the shape of any cached value changes. Entries of other versions are deleted. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache:';

/** The budget, in characters of JSON. */
const DEFAULT_MAX_SIZE = 40_000_000;
const MAX_ENTRY_COUNT = 4_000;

/**
 * One user's copy of server data, within a least-recently-used budget. All of it can be fetched again, so
 * a storage failure is a cache miss and never an error.
 */
export interface OfflineCache {
  readEntry: <Value>(name: string) => Promise<Value | undefined>;
  writeEntries: (valuesByName: Record<string, unknown>) => Promise<void>;
  removeEntries: (names: string[]) => Promise<void>;
  listNames: (prefix: string) => string[];
  /** The length of the entry's JSON, or 0 without an entry. */
  getEntrySize: (name: string) => number;
  /** Counts a use of entries that were served from memory. */
  markEntriesUsed: (names: string[]) => void;
  /** Exempts entries from the budget. listPinnedNames is called at each eviction. */
  pinEntries: (listPinnedNames: () => string[]) => void;
  /** Evicts the older half of the unpinned entries, or else of the pinned ones. False when already empty. */
  freeSpace: () => Promise<boolean>;
  /** Deletes every entry and ignores later writes, such as those of requests that are still in flight. */
  destroy: () => Promise<void>;
}

/** Deletes the cached data of every user and format version, except the keys that start with keptPrefix. */
export async function deleteCachedData(storage: KeyValueStore, keptPrefix?: string): Promise<void> {
  const keys = await storage.getAllKeys();
  const isKept = (key: string) => keptPrefix !== undefined && key.startsWith(keptPrefix);
  await removeKeys(
    storage,
    keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX) && !isKept(key)),
  );
}

export async function openOfflineCache(
  storage: KeyValueStore,
  userId: string,
  maxSize = DEFAULT_MAX_SIZE,
): Promise<OfflineCache> {
  const keyPrefix = `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}:${userId}:`;
  const indexKey = `${keyPrefix}index`;
  await deleteCachedData(storage, keyPrefix);

  /** Ordered from the least to the most recently used. */
  const sizesByName = await readIndex(storage, indexKey);
  const pinnedNameSources: (() => string[])[] = [];
  const runSerially = createSerialExecutor();
  let isDestroyed = false;

  const getEntrySize = (name: string) => sizesByName.get(name) ?? 0;

  function markUsed(name: string, size = getEntrySize(name)): void {
    sizesByName.delete(name);
    sizesByName.set(name, size);
  }

  function listUnpinnedNames(): string[] {
    const pinnedNames = new Set(pinnedNameSources.flatMap((listPinnedNames) => listPinnedNames()));
    return [...sizesByName.keys()].filter((name) => !pinnedNames.has(name));
  }

  async function removeEntries(names: string[]): Promise<void> {
    const keys = names.flatMap((name) => listChunkKeys(keyPrefix + name, getEntrySize(name)));
    names.forEach((name) => sizesByName.delete(name));
    await removeKeys(storage, keys);
  }

  async function evictOlderHalf(names: string[]): Promise<boolean> {
    await removeEntries(names.slice(0, Math.ceil(names.length / 2)));
    return names.length > 0;
  }

  function evictOverBudget(): Promise<void> {
    let totalSize = 0;
    const newestFirst = listUnpinnedNames().reverse();
    return removeEntries(
      newestFirst.filter((name, index) => {
        totalSize += getEntrySize(name);
        return totalSize > maxSize || index >= MAX_ENTRY_COUNT;
      }),
    );
  }

  /** Repeats write, evicting unpinned entries, until it succeeds. Resolves to false if it never does. */
  async function writeWithEviction(write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch {
      return (await evictOlderHalf(listUnpinnedNames())) && writeWithEviction(write);
    }
  }

  async function writeEntry(name: string, json: string): Promise<void> {
    const key = keyPrefix + name;
    const oldKeys = listChunkKeys(key, getEntrySize(name));
    const isWritten = await writeWithEviction(() => writeChunkedJson(storage, key, json));
    markUsed(name, json.length);
    await removeKeys(storage, oldKeys.slice(listChunkKeys(key, json.length).length));
    if (!isWritten) {
      await removeEntries([name]);
    }
  }

  /** Runs change after earlier changes, then applies the budget and stores the index. */
  function applyChange(change: () => Promise<void>): Promise<void> {
    return runSerially(async () => {
      if (isDestroyed) {
        return;
      }
      await change();
      await evictOverBudget();
      await writeWithEviction(() => storage.setItem(indexKey, JSON.stringify([...sizesByName])));
    }).catch(() => {});
  }

  // The app can be killed between storing an entry and storing the index.
  const storedNames = (await storage.getAllKeys())
    .filter((key) => key.startsWith(keyPrefix) && key !== indexKey && !key.includes('#'))
    .map((key) => key.slice(keyPrefix.length));
  for (const name of storedNames.filter((storedName) => !sizesByName.has(storedName))) {
    markUsed(name, (await readChunkedJson(storage, keyPrefix + name))?.length ?? 0);
  }

  return {
    async readEntry(name) {
      if (!sizesByName.has(name)) {
        return undefined;
      }
      markUsed(name);
      return runSerially(() => readChunkedJson(storage, keyPrefix + name))
        .then((json) => (json === undefined ? undefined : JSON.parse(json)))
        .catch(() => undefined);
    },
    writeEntries: (valuesByName) =>
      applyChange(async () => {
        for (const [name, value] of Object.entries(valuesByName)) {
          await writeEntry(name, JSON.stringify(value));
        }
      }),
    removeEntries: (names) => applyChange(() => removeEntries(names)),
    listNames: (prefix) => [...sizesByName.keys()].filter((name) => name.startsWith(prefix)),
    getEntrySize,
    markEntriesUsed: (names) =>
      names.filter((name) => sizesByName.has(name)).forEach((name) => markUsed(name)),
    pinEntries: (listPinnedNames) => void pinnedNameSources.push(listPinnedNames),
    freeSpace: () =>
      runSerially(
        async () => (await evictOlderHalf(listUnpinnedNames())) || evictOlderHalf([...sizesByName.keys()]),
      ),
    destroy() {
      isDestroyed = true;
      return runSerially(() => deleteCachedData(storage));
    },
  };
}

/** An unreadable index counts as empty, and is rebuilt from the entries. */
function readIndex(storage: KeyValueStore, indexKey: string): Promise<Map<string, number>> {
  return storage
    .getItem(indexKey)
    .then((json) => new Map<string, number>(JSON.parse(json ?? '[]')))
    .catch(() => new Map());
}

/** AsyncStorage rejects an empty key list. */
async function removeKeys(storage: KeyValueStore, keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
