import { createMemoryKeyValueStore, type MemoryKeyValueStore } from '@/test/memoryStores';

import { openOfflineCache } from './offlineCache';

/** 100 characters as JSON. */
const VALUE = 'x'.repeat(98);

let storage: MemoryKeyValueStore;

beforeEach(() => {
  storage = createMemoryKeyValueStore();
});

const openCache = (maxSize?: number) => openOfflineCache(storage, 'user', maxSize);

test('the least recently used entry is evicted above the budget', async () => {
  const cache = await openCache(250);
  await cache.writeEntries({ first: VALUE, second: VALUE });
  await cache.readEntry('first');

  await cache.writeEntries({ third: VALUE });

  expect((await openCache()).listNames('')).toEqual(['first', 'third']);
});

test('a pinned entry is exempt from the budget', async () => {
  const cache = await openCache(100);
  cache.pinEntries(() => ['lookups']);

  await cache.writeEntries({ lookups: VALUE, first: VALUE, second: VALUE });

  expect(cache.listNames('')).toEqual(['lookups', 'second']);
});

test('freeSpace evicts pinned entries only when nothing else is left', async () => {
  const cache = await openCache();
  cache.pinEntries(() => ['lookups']);
  await cache.writeEntries({ lookups: VALUE, cell: VALUE });

  await cache.freeSpace();
  expect(cache.listNames('')).toEqual(['lookups']);

  await cache.freeSpace();
  expect(cache.listNames('')).toEqual([]);
});

test('a write to full storage evicts older entries', async () => {
  const cache = await openCache();
  await cache.writeEntries({ first: VALUE, second: VALUE });
  storage.limitFreeSpace(10);

  await cache.writeEntries({ third: VALUE });

  expect(cache.listNames('')).toEqual(['second', 'third']);
});

test('an entry that cannot be stored becomes a miss rather than an error or an old value', async () => {
  const cache = await openCache();
  cache.pinEntries(() => ['ticket']);
  await cache.writeEntries({ ticket: 'assigned' });
  storage.limitFreeSpace(0);

  await cache.writeEntries({ ticket: VALUE });

  expect(await cache.readEntry('ticket')).toBeUndefined();
});

test("opening deletes other users' entries and other format versions, and nothing else", async () => {
  ['cache:v1:other:lookups', 'cache:v0:user:lookups', 'queue:other:item'].forEach((key) =>
    storage.values.set(key, '1'),
  );

  await openCache();

  expect([...storage.values.keys()]).toEqual(['queue:other:item']);
});

test('an entry that is missing from the index counts towards the budget', async () => {
  storage.values.set('cache:v1:user:cell', JSON.stringify(VALUE));

  expect((await openCache()).getEntrySize('cell')).toBe(100);
});

test('a corrupt index is rebuilt from the entries', async () => {
  await (await openCache()).writeEntries({ cell: VALUE });
  storage.values.set('cache:v1:user:index', '[["ce');

  expect(await (await openCache()).readEntry('cell')).toBe(VALUE);
});

test('a corrupt entry is a miss', async () => {
  storage.values.set('cache:v1:user:cell', '{"items":[');

  expect(await (await openCache()).readEntry('cell')).toBeUndefined();
});

describe("a value above Android's entry limit", () => {
  const largeValue = '💡'.repeat(700_000);

  test('is stored in parts below 2 MB that survive UTF-8', async () => {
    await (await openCache()).writeEntries({ cell: largeValue });
    storage.values.forEach((part, key) =>
      storage.values.set(key, Buffer.from(part).subarray(0, 2_000_000).toString()),
    );

    const value = await (await openCache()).readEntry('cell');

    expect(value === largeValue).toBe(true);
  });

  test('leaves no parts behind when it shrinks', async () => {
    const cache = await openCache();
    await cache.writeEntries({ cell: largeValue });

    await cache.writeEntries({ cell: VALUE });

    expect([...storage.values.keys()].sort()).toEqual(['cache:v1:user:cell', 'cache:v1:user:index']);
  });
});
