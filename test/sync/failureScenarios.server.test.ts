import { createHmac, randomUUID } from 'node:crypto';

import { startTemporaryServer, type TemporaryServer } from '@/dev/runner/temporary-server';
import { nodeTransport } from '@/test/server/node-transport';
import {
  createTestOrganisation,
  type TestOrganisation,
  type TestUser,
} from '@/test/server/test-organisation';
import type { Asset } from '@/types/api';

import {
  createServerErrorResponse,
  type HeadlessDevice,
  startHeadlessDevice,
  throwNetworkError,
  waitUntil,
} from './headlessDevice';
import {
  buildCompletion,
  buildFaultNote,
  buildFaultReport,
  buildFaultUndo,
  buildNewAsset,
} from './writeBuilders';

let server: TemporaryServer;
let organisation: TestOrganisation;
let operative: TestUser;
let asset: Asset;
let device: HeadlessDevice;

beforeAll(async () => {
  server = await startTemporaryServer();
  organisation = await createTestOrganisation(server);
});

afterAll(() => server.stop());

beforeEach(async () => {
  operative = await organisation.addUser('operative');
  asset = await organisation.addAsset({ reference: randomUUID() });
  device = await startHeadlessDevice(server.baseUrl, nodeTransport);
  await device.getAuth().signIn(operative);
});

const fetchAsset = (id = asset.id) => organisation.admin.api.get('/assets/{id}', { path: { id } });
const fetchFaults = async (assetId?: string) => (await fetchAsset(assetId)).unresolved_faults;
const fetchNotes = async () => (await fetchFaults()).flatMap((fault) => fault.notes.map((note) => note.text));
const fetchWorkRecords = async () => (await fetchAsset()).history.flatMap((entry) => entry.work_record ?? []);
const listNumbers = (count: number) => Array.from({ length: count }, (_, index) => String(index + 1));

function reportFaultAsAdmin() {
  return organisation.admin.api.post('/faults', {
    body: { device_created_id: randomUUID(), asset_id: asset.id },
  });
}

async function enqueueNotes(faultId: string, notes: string[]) {
  for (const note of notes) {
    await device.enqueueWrite(buildFaultNote(faultId, note));
  }
}

async function enqueueCompletion(photoCount = 0) {
  const body = { asset_ids: [asset.id], grouping: 'grouped' as const, assignee_id: operative.user.id };
  const { items } = await organisation.admin.api.post('/tickets', { body });
  const write = buildCompletion(items[0].id, asset.id);
  const photos = await device.savePhotos(write.payload.work_records[0].id, photoCount);
  await device.enqueueWrite(write, photos);
  return photos;
}

/** Replaces the request with the given one-based number among those whose operation ends with suffix. */
function interceptOnce(
  suffix: string,
  requestNumber: number,
  respond: (send: () => Promise<Response>) => Promise<Response>,
) {
  let requestCount = 0;
  device.setInterceptor((operation, send) =>
    operation.endsWith(suffix) && ++requestCount === requestNumber ? respond(send) : send(),
  );
}

describe('an unreliable connection', () => {
  test('a lost reply leaves one work record and one new component after the retry', async () => {
    interceptOnce('/sync', 1, (send) => send().then(throwNetworkError));

    await enqueueCompletion();
    await device.waitUntilDrained();

    expect(device.operations.filter((operation) => operation === 'POST /sync')).toHaveLength(2);
    expect(await fetchWorkRecords()).toHaveLength(1);
    expect((await fetchAsset()).components).toMatchObject([{ kind: 'Lantern', wattage_w: 40 }]);
  });

  test('40 writes queued before a restart and 5 after it arrive in order', async () => {
    const fault = await reportFaultAsAdmin();
    device.setConnected(false);
    await enqueueNotes(fault.id, listNumbers(40));
    await device.restart();
    await enqueueNotes(fault.id, ['41', '42', '43', '44', '45']);

    device.setConnected(true);
    await device.waitUntilDrained();

    expect(await fetchNotes()).toEqual(listNumbers(45));
  });

  test('an app that starts offline drains its queue on reconnecting', async () => {
    device.setConnected(false);
    await device.enqueueWrite(buildFaultReport(asset.id));
    await device.restart();

    device.setConnected(true);
    await device.waitUntilDrained();

    expect(await fetchFaults()).toMatchObject([{ status: 'open', raised_by: operative.user.id }]);
  });

  test('a write that gets a 5xx is sent again without a prompt', async () => {
    interceptOnce('/sync', 1, async () => createServerErrorResponse());

    await device.enqueueWrite(buildFaultReport(asset.id));
    await device.waitUntilDrained();

    expect(await fetchFaults()).toHaveLength(1);
  });

  test.each([
    ['request', async () => throwNetworkError()],
    ['reply', (send) => send().then(throwNetworkError)],
  ])('exactly five photos arrive when the %s of the third is lost', async (_, respond) => {
    interceptOnce('/photos', 3, respond);

    const photos = await enqueueCompletion(5);
    await device.waitUntilDrained();

    expect(await fetchWorkRecords()).toMatchObject([{ photos: photos.map(({ id }) => ({ id })) }]);
  });
});

describe('a rejected write', () => {
  async function enqueueConflictingAsset() {
    const newAsset = buildNewAsset(asset, asset.reference);
    device.setConnected(false);
    await device.enqueueWrite(newAsset);
    await device.enqueueWrite(buildFaultReport(newAsset.payload.id));
    const { result } = await device.enqueueWrite(buildFaultReport(asset.id));
    device.setConnected(true);
    await result;
    return newAsset;
  }

  test('stays in the queue and blocks only the write that depends on it', async () => {
    await enqueueConflictingAsset();

    expect(device.listQueueItems()).toMatchObject([
      { write: { kind: 'create_asset' }, status: 'rejected', error: { code: 'reference_taken' } },
      { write: { kind: 'create_fault' }, status: 'pending' },
    ]);
    expect(await fetchFaults()).toHaveLength(1);
  });

  test('keeps its record id when corrected, and releases the dependent write', async () => {
    const { kind, payload } = await enqueueConflictingAsset();

    const correctedWrite = { kind, payload: { ...payload, reference: 'CORRECTED' } };
    await device.getServices().queue.retryItem(device.listQueueItems()[0].id, correctedWrite);
    await device.waitUntilDrained();

    expect(await fetchAsset(payload.id)).toMatchObject({ reference: 'CORRECTED', status: 'faulty' });
  });
});

describe('a queued report that is already reported', () => {
  let duplicateId: string;

  beforeEach(async () => {
    device.setConnected(false);
    await reportFaultAsAdmin();
    const report = buildFaultReport(asset.id);
    await device.enqueueWrite(report);
    duplicateId = report.payload.id;
  });

  test('gives its queued note to the existing fault', async () => {
    await device.enqueueWrite(buildFaultNote(duplicateId, 'Outside the school'));

    device.setConnected(true);
    await device.waitUntilDrained();

    expect(await fetchFaults()).toMatchObject([{ notes: [{ text: 'Outside the school' }] }]);
  });

  test('leaves the existing fault open when it was undone', async () => {
    await device.enqueueWrite(buildFaultUndo(duplicateId));

    device.setConnected(true);
    await device.waitUntilDrained();

    expect(await fetchFaults()).toMatchObject([{ status: 'open', raised_by: organisation.admin.user.id }]);
  });
});

test('a fault from another device changes the marker without a new view', async () => {
  const { assetStore } = device.getServices();
  const bounds = { west: asset.lng, south: asset.lat, east: asset.lng, north: asset.lat };
  await assetStore.loadView({ bounds, zoom: 17 });
  const statuses: string[] = [];
  assetStore.subscribe(({ upserted }) => statuses.push(...upserted.map((summary) => summary.status)));
  const otherDevice = await startHeadlessDevice(server.baseUrl, nodeTransport);
  await otherDevice.getAuth().signIn(organisation.admin);

  await otherDevice.enqueueWrite(buildFaultReport(asset.id));
  await waitUntil(() => statuses.length > 0);

  expect(statuses).toEqual(['faulty']);
});

describe('an expired token with a pending queue', () => {
  beforeEach(async () => {
    device.setConnected(false);
    await device.enqueueWrite(buildFaultReport(asset.id));
    const token = expireToken(operative.token, server.jwtSecret);
    await device.getAuth().replaceSession({ ...device.getSessionState().account!, token });
    device.setConnected(true);
    await waitUntil(() => device.getSessionState().status === 'signedOut');
  });

  test('signs the user out and keeps the write', async () => {
    expect(device.getSessionState().signOutReason).toBe('expired');
    expect(device.listQueueKeys()).toHaveLength(1);
    expect(await fetchFaults()).toEqual([]);
  });

  test('sends the write once its author signs in again', async () => {
    await device.restart();

    await device.getAuth().signIn(operative);
    await device.waitUntilDrained();

    expect(await fetchFaults()).toMatchObject([{ raised_by: operative.user.id }]);
  });

  test('does not send the write as the next user', async () => {
    await device.getAuth().signIn(organisation.admin);

    await device.sendWrite(buildNewAsset(asset, randomUUID()));

    expect(device.listQueueItems()).toEqual([]);
    expect(await fetchFaults()).toEqual([]);
  });
});

describe('a deactivated user', () => {
  async function deactivateAndReconnect() {
    await organisation.admin.api.patch('/users/{id}', {
      path: { id: operative.user.id },
      body: { active: false },
    });
    device.setConnected(true);
    await waitUntil(() => device.secureStore.values.size === 0);
  }

  test('is signed out', async () => {
    await deactivateAndReconnect();

    expect(device.getSessionState()).toMatchObject({ status: 'signedOut', signOutReason: 'deactivated' });
  });

  test('still uploads more than one batch of writes, and photos, before the token is deleted', async () => {
    const fault = await reportFaultAsAdmin();
    device.setConnected(false);
    await enqueueNotes(fault.id, listNumbers(230));
    await enqueueCompletion(3);

    await deactivateAndReconnect();

    const [workRecord] = await fetchWorkRecords();
    expect((await organisation.admin.api.get('/faults/{id}', { path: fault })).notes).toHaveLength(230);
    expect(workRecord.photos).toHaveLength(3);
    expect(workRecord.review_reason).toBe('user_deactivated');
  });
});

test('work left on a shared tablet uploads as its author while the next user is signed in', async () => {
  device.setInterceptor((operation, send) => (operation === 'POST /sync' ? throwNetworkError() : send()));
  await enqueueCompletion(1);
  await device.getAuth().signOut();
  await device.getAuth().signIn(organisation.admin);

  device.setInterceptor((_, send) => send());
  await device.restart();
  await device.waitUntilDrained();

  expect(await fetchWorkRecords()).toMatchObject([{ done_by: operative.user.id, photos: [{}] }]);
});

/** Signs the claims of token again with an expiry in the past. */
function expireToken(token: string, secret: string): string {
  const [header, payload] = token.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), exp: 1_700_000_000 };
  const signedPart = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${signedPart}.${createHmac('sha256', secret).update(signedPart).digest('base64url')}`;
}
