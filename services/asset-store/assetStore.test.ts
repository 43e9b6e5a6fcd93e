import { randomUUID } from 'node:crypto';

import { publishEvent } from '@/dev/in-memory-api/events';
import { throwNetworkError, waitUntil } from '@/test/sync/headlessDevice';
import { buildView, CENTRE, type InMemoryDevice, startInMemoryDevice } from '@/test/sync/inMemoryDevice';
import { buildFaultReport, buildFaultUndo, buildNewAsset } from '@/test/sync/writeBuilders';
import type { Asset } from '@/types/api';

const DISTANT_POSITION = { lat: 52.2, lng: 0.12 };

let device: InMemoryDevice;
let asset: Asset;

beforeEach(async () => {
  device = await startInMemoryDevice();
  asset = await device.addAsset({ reference: 'LC-1' });
});

const listReferences = () =>
  device
    .getAssetStore()
    .listSummaries()
    .map((summary) => summary.reference);

function recordChanges() {
  const listener = jest.fn();
  device.getAssetStore().subscribe(listener);
  return listener;
}

/** Adds copies of asset on the server without a live event. */
function addCopies(copyCount: number, position = CENTRE) {
  for (let index = 0; index < copyCount; index++) {
    const id = randomUUID();
    device.state.assets.set(id, { ...asset, ...position, id, reference: `COPY-${index}` });
  }
}

describe('loading a view', () => {
  test('street zoom takes one request for markers and one for details', async () => {
    device.operations.length = 0;

    await device.viewAndCache(asset);

    expect(device.operations).toEqual(['GET /assets', 'POST /assets/details']);
  });

  test('viewing an area again and opening one of its assets take no request', async () => {
    await device.viewAndCache(asset);
    device.operations.length = 0;

    await device.getAssetStore().loadView(buildView());
    await device.getAssetStore().loadAssets([asset.id]);

    expect(device.operations).toEqual([]);
  });

  test('more than 25,000 assets give counts instead of markers', async () => {
    addCopies(25_000);

    const content = await device.getAssetStore().loadView(buildView(CENTRE, 0.05, 12));

    expect(content).toMatchObject({ mode: 'cells', cells: [{ ok_count: 25_001 }] });
    expect(device.operations).not.toContain('GET /assets');
  });

  test('the least recently viewed area leaves memory above 30,000 assets', async () => {
    addCopies(16_000);
    addCopies(15_000, DISTANT_POSITION);
    const assetStore = device.getAssetStore();

    await assetStore.loadView(buildView(CENTRE, 0.02, 13));
    await assetStore.loadView(buildView(DISTANT_POSITION, 0.02, 13));
    await waitUntil(() => !assetStore.isAreaCached(buildView().bounds));

    expect(assetStore.listSummaries()).toHaveLength(15_000);
  });
});

describe('after a cold start offline', () => {
  beforeEach(async () => {
    await device.viewAndCache(asset);
    device.setConnected(false);
    await device.restart();
  });

  test('a viewed area has its markers', async () => {
    expect(await device.getAssetStore().loadView(buildView())).toEqual({ mode: 'assets' });
    expect(listReferences()).toEqual(['LC-1']);
  });

  test('only a viewed area counts as cached', async () => {
    const views = [buildView(), buildView(DISTANT_POSITION)];

    await Promise.all(views.map(device.getAssetStore().loadView));

    expect(views.map(({ bounds }) => device.getAssetStore().isAreaCached(bounds))).toEqual([true, false]);
  });

  test('an asset opens by its id before the map has loaded', async () => {
    await expect(device.getAssetStore().loadAssets([asset.id])).rejects.toThrow('GET /health failed');

    expect(device.getAssetStore().getAsset(asset.id)).toMatchObject({ reference: 'LC-1', history: [] });
  });

  test('an asset that is opened by its id has its summary', async () => {
    await expect(device.getAssetStore().loadAssets([asset.id])).rejects.toThrow('GET /health failed');

    expect(device.getAssetStore().getSummary(asset.id)?.reference).toBe('LC-1');
  });

  test('search finds cached and queued assets', async () => {
    await device.enqueueWrite(buildNewAsset(asset, 'LC-2'));

    const { items } = await device.getAssetStore().searchServer('high lc');

    expect(items.map((item) => item.reference)).toEqual(['LC-1', 'LC-2']);
  });

  test('a queued fault is still in the history after another restart', async () => {
    await device.getAssetStore().loadView(buildView());
    await device.enqueueWrite(buildFaultReport(asset.id));

    await device.restart();

    expect(device.getAssetStore().getAsset(asset.id)).toMatchObject({
      status: 'faulty',
      history: [{ kind: 'fault' }],
    });
  });
});

describe('pending writes', () => {
  beforeEach(async () => {
    addCopies(3);
    await device.viewAndCache(asset);
  });

  test('a report changes only its own marker, without a connection', async () => {
    device.setConnected(false);
    const listener = recordChanges();

    await device.enqueueWrite(buildFaultReport(asset.id));

    expect(listener.mock.calls).toMatchObject([
      [{ upserted: [{ id: asset.id, status: 'faulty' }], removedIds: [] }],
    ]);
  });

  test('an offline Undo of an acknowledged report restores the marker', async () => {
    const report = buildFaultReport(asset.id);
    await device.sendWrite(report);
    device.setConnected(false);

    await device.enqueueWrite(buildFaultUndo(report.payload.id));

    expect(device.getAssetStore().getSummary(asset.id)?.status).toBe('ok');
  });

  test('newer server data does not revert a pending report', async () => {
    device.setInterceptor((operation, send) => (operation === 'POST /sync' ? throwNetworkError() : send()));
    await device.enqueueWrite(buildFaultReport(asset.id));

    await device.adminApi.patch('/assets/{id}', { path: asset, body: { street: 'Mill Lane' } });
    await waitUntil(() => device.getAssetStore().getSummary(asset.id)?.street === 'Mill Lane');

    expect(device.getAssetStore().getSummary(asset.id)?.status).toBe('faulty');
  });

  test('a slow refetch does not revert an acknowledged report', async () => {
    addCopies(1);
    const reply = device.delayNextReply('GET /assets');
    await device.getServices().invalidateTopics('assets');
    await device.getAssetStore().loadView(buildView());
    await waitUntil(() => reply.isHeld);
    await device.sendWrite(buildFaultReport(asset.id));

    reply.release();
    await waitUntil(() => listReferences().length === 5);

    expect(device.getAssetStore().getSummary(asset.id)?.status).toBe('faulty');
  });

  test('an acknowledged report is cached by the time it leaves the queue', async () => {
    await device.sendWrite(buildFaultReport(asset.id));

    device.setConnected(false);
    await device.restart();
    await device.getAssetStore().loadView(buildView());

    expect(device.getAssetStore().getSummary(asset.id)?.status).toBe('faulty');
  });

  test('a rejected new asset leaves the map', async () => {
    const newAsset = buildNewAsset(asset, 'LC-1');
    const listener = recordChanges();

    await device.sendWrite(newAsset);

    expect(listener).toHaveBeenLastCalledWith({ upserted: [], removedIds: [newAsset.payload.id] });
  });
});

describe('live events', () => {
  beforeEach(() => device.viewAndCache(asset));

  test('an asset that is deleted elsewhere leaves the map', async () => {
    const listener = recordChanges();

    await device.adminApi.delete('/assets/{id}', { path: asset });
    await waitUntil(() => listener.mock.calls.length > 0);

    expect(listener.mock.calls).toEqual([[{ upserted: [], removedIds: [asset.id] }]]);
  });

  test('an asset that is moved away leaves its old area', async () => {
    await device.adminApi.patch('/assets/{id}', { path: asset, body: DISTANT_POSITION });
    await waitUntil(() => device.getAssetStore().getSummary(asset.id)?.lat === DISTANT_POSITION.lat);

    expect(device.getAssetStore().listSummaries(buildView().bounds)).toEqual([]);
  });

  test('a batch event makes the next load replace the cells in its bounds', async () => {
    addCopies(1);
    device.state.assets.delete(asset.id);
    publishEvent(device.state, { topics: ['assets'], bounds: buildView().bounds });

    await device.getAssetStore().loadView(buildView());
    await waitUntil(() => !listReferences().includes('LC-1'));

    expect(listReferences()).toEqual(['COPY-0']);
  });

  test('an event about an area that was never viewed takes no request', async () => {
    device.operations.length = 0;

    publishEvent(device.state, {
      topics: ['assets'],
      asset_ids: [randomUUID()],
      bounds: buildView(DISTANT_POSITION).bounds,
    });
    await device.getAssetStore().loadView(buildView());

    expect(device.operations).toEqual([]);
  });
});
