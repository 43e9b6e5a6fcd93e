import { setImmediate as waitForTasks } from 'node:timers/promises';

import { createTestArchives } from '@/test/map/createTestArchives';

import { createOfflineMapStore } from './offlineMapStore';

const buildArchive = (id: string) => ({
  id,
  size_bytes: 1000,
  bounds: { west: 0, south: 0, east: 1, north: 1 },
  uploaded_at: '2027-01-05T10:00:00Z',
});

function createDevice(storedNames: string[]) {
  const archives = createTestArchives(storedNames);
  const api = { getResource: (path: string) => ({ uri: path, headers: {} }) };
  const store = createOfflineMapStore({ archives, api, organisationId: 'camden' });
  async function startSync(archiveId?: string) {
    void store.getState().syncArchive(archiveId ? buildArchive(archiveId) : undefined);
    await waitForTasks();
  }
  return { archives, store, startSync };
}

test('shows the previous map and the progress during a download', async () => {
  const { archives, store, startSync } = createDevice(['camden_old.pmtiles']);
  await startSync('new');
  archives.downloads[0].onProgress(250);

  expect(store.getState()).toMatchObject({
    isReady: true,
    archiveName: 'camden_old.pmtiles',
    download: { status: 'downloading', fraction: 0.25 },
  });
});

test('replaces the previous map once the download is complete', async () => {
  const { archives, store, startSync } = createDevice(['camden_old.pmtiles']);
  await startSync('new');
  archives.downloads[0].complete();
  await waitForTasks();

  expect(store.getState().archiveName).toBe('camden_new.pmtiles');
  expect(await archives.listArchiveNames()).toEqual(['camden_new.pmtiles']);
});

test('keeps the previous map when the download is interrupted', async () => {
  const { archives, store, startSync } = createDevice(['camden_old.pmtiles']);
  await startSync('new');
  archives.downloads[0].fail();
  await waitForTasks();

  expect(store.getState()).toMatchObject({
    archiveName: 'camden_old.pmtiles',
    download: { status: 'interrupted' },
  });
  expect(await archives.listArchiveNames()).toEqual(['camden_old.pmtiles']);
});

test('downloads a map once when it is requested again during its download', async () => {
  const { archives, startSync } = createDevice([]);
  await startSync('new');
  await startSync('new');
  archives.downloads[0].complete();
  await waitForTasks();

  expect(archives.downloads).toHaveLength(1);
});

test('downloads a newer map after the download of an older one is aborted', async () => {
  const { archives, store, startSync } = createDevice([]);
  await startSync('old');
  store.getState().abortDownload();
  await startSync('new');
  archives.downloads[1].complete();
  await waitForTasks();

  expect(store.getState().archiveName).toBe('camden_new.pmtiles');
});

test('returns to the bundled map when the organisation removes its own', async () => {
  const { archives, store, startSync } = createDevice(['camden_old.pmtiles']);
  await startSync();

  expect(store.getState().archiveName).toBeUndefined();
  expect(await archives.listArchiveNames()).toEqual([]);
});

test("never shows another organisation's map", async () => {
  const { store, startSync } = createDevice(['dublin_old.pmtiles']);
  await startSync('new');

  expect(store.getState()).toMatchObject({ isReady: true, archiveName: undefined });
});
