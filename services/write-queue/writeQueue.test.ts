import { randomUUID } from 'node:crypto';

import { createServerErrorResponse, waitUntil } from '@/test/sync/headlessDevice';
import { type InMemoryDevice, startInMemoryDevice } from '@/test/sync/inMemoryDevice';
import {
  buildCompletion,
  buildFaultNote,
  buildFaultReport,
  buildFaultUndo,
  buildNewAsset,
} from '@/test/sync/writeBuilders';
import type { Asset } from '@/types/api';

import { getRejection } from './queueItem';

let device: InMemoryDevice;
let asset: Asset;

beforeEach(async () => {
  device = await startInMemoryDevice();
  asset = await device.addAsset({ reference: 'LC-1' });
});

const listServerFaults = () => device.state.assets.get(asset.id)!.unresolved_faults;
const waitForRejection = () => waitUntil(() => device.listQueueItems().some(getRejection));

test('an entry of another format version stays in storage and blocks no write', async () => {
  const key = `queue:${device.getSessionState().account!.user.id}:future`;
  await device.keyValueStore.setItem(key, '{"version":2}');
  await device.restart();

  await device.sendWrite(buildFaultReport(asset.id));

  expect(device.listQueueKeys()).toEqual([key]);
});

test('a write that Android could not read back is refused', async () => {
  const report = buildFaultReport(asset.id, { note: '€'.repeat(700_000) });

  await expect(device.enqueueWrite(report)).rejects.toThrow('maximum is 1900000');
});

describe('after the server has answered "already reported"', () => {
  let duplicateId: string;

  beforeEach(async () => {
    await device.sendWrite(buildFaultReport(asset.id));
    const duplicate = buildFaultReport(asset.id);
    await device.sendWrite(duplicate);
    duplicateId = duplicate.payload.id;
  });

  test('a note goes to the existing fault', async () => {
    await device.sendWrite(buildFaultNote(duplicateId, 'Door hanging off'));

    expect(listServerFaults()).toMatchObject([{ notes: [{ text: 'Door hanging off' }] }]);
  });

  test('Undo leaves the existing fault open', async () => {
    expect(await device.sendWrite(buildFaultUndo(duplicateId))).toMatchObject({ outcome: 'applied' });
    expect(listServerFaults()).toMatchObject([{ status: 'open' }]);
  });
});

describe('a rejected write', () => {
  beforeEach(async () => {
    const newAsset = buildNewAsset(asset, 'LC-1');
    const report = buildFaultReport(newAsset.payload.id);
    await device.sendWrite(newAsset);
    await device.enqueueWrite(report);
    await device.enqueueWrite(buildFaultNote(report.payload.id, 'Leaning'));
  });

  test('keeps its reason, and keeps blocking indirect dependents, after a restart', async () => {
    await device.restart();

    expect(device.listQueueItems()[0].error?.code).toBe('reference_taken');
    expect(device.getServices().queue.store.getState().pendingWrites).toEqual([]);
  });

  test('is accepted on Retry once its cause is gone', async () => {
    await device.adminApi.delete('/assets/{id}', { path: asset });

    await device.getServices().queue.retryItem(device.listQueueItems()[0].id);
    await device.waitUntilDrained();

    expect([...device.state.assets.values()].map(({ status }) => status)).toEqual(['removed', 'faulty']);
  });

  test('is deleted with its dependents on Discard', async () => {
    await device.getServices().queue.discardItem(device.listQueueItems()[0].id);

    expect(device.listQueueKeys()).toEqual([]);
  });
});

describe('photos', () => {
  async function prepareCompletion(photoCount: number) {
    const ticket = { id: randomUUID(), asset_id: asset.id };
    await device.sendWrite({ kind: 'create_own_ticket', payload: ticket });
    const write = buildCompletion(ticket.id, asset.id);
    return { write, photos: await device.savePhotos(write.payload.work_records[0].id, photoCount) };
  }

  test('a file is deleted after its upload', async () => {
    const { write, photos } = await prepareCompletion(1);

    await device.enqueueWrite(write, photos);
    await device.waitUntilDrained();

    expect(await device.fileStore.getFileUri(photos[0].fileName)).toBeUndefined();
  });

  test('a missing file is reported and the other photos arrive', async () => {
    const { write, photos } = await prepareCompletion(2);
    await device.fileStore.deleteFile(photos[0].fileName);

    await device.enqueueWrite(write, photos);
    await waitForRejection();
    await waitUntil(() => device.state.photoUrisById.size > 0);

    expect(getRejection(device.listQueueItems()[0])?.code).toBe('photo_missing');
    expect([...device.state.photoUrisById.keys()]).toEqual([photos[1].id]);
  });

  test('discarding a rejected photo keeps a later write on the fitted component', async () => {
    const { write, photos } = await prepareCompletion(1);
    await device.fileStore.deleteFile(photos[0].fileName);
    await device.enqueueWrite(write, photos);
    await waitForRejection();
    device.setConnected(false);
    const { id } = write.payload.work_records[0].component_changes[0].new_component;
    const payload = { asset_id: asset.id, component_corrections: [{ id, wattage_w: 35 }] };
    await device.enqueueWrite({ kind: 'update_asset', payload });

    await device.getServices().queue.discardItem(device.listQueueItems()[0].id);

    expect(device.listQueueItems()).toMatchObject([{ write: { kind: 'update_asset' } }]);
  });

  test('a photo that has failed twice lets the next one go first', async () => {
    const { write, photos } = await prepareCompletion(2);
    let failureCount = 0;
    device.setInterceptor(async (operation, send) =>
      operation.endsWith('/photos') && failureCount++ < 2 ? createServerErrorResponse() : send(),
    );

    await device.enqueueWrite(write, photos);
    await device.waitUntilDrained();

    expect([...device.state.photoUrisById.keys()]).toEqual([photos[1].id, photos[0].id]);
  });

  test('a slow upload does not delay a later write', async () => {
    const { write, photos } = await prepareCompletion(1);
    const reply = device.delayNextReply(`POST /work-records/${photos[0].workRecordId}/photos`);
    await device.enqueueWrite(write, photos);
    await waitUntil(() => reply.isHeld);

    const result = await device.sendWrite(buildFaultReport(asset.id));
    reply.release();

    expect(result.outcome).toBe('applied');
  });
});
