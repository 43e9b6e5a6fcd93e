import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { startTemporaryServer, type TemporaryServer } from '@/dev/runner/temporary-server';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { ApiClient } from '@/services/api/apiClient';
import { nodeTransport } from '@/test/server/node-transport';
import { createTestOrganisation } from '@/test/server/test-organisation';
import type { Asset, HistoryEntry } from '@/types/api';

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

/** Fixes the writes and the sequence of failures. The interleaving of the devices still varies. */
const SEED = Number(process.env.FAULT_INJECTION_SEED ?? 20270108);

const DEVICE_COUNT = 3;
const ASSET_COUNT = 30;
/** Each visit is 10 writes. */
const VISIT_COUNT = 100;
const SERVER_KILL_REQUEST_NUMBER = 150;

let server: TemporaryServer;

beforeAll(async () => {
  server = await startTemporaryServer();
});

afterAll(() => server.stop());

/** The Park-Miller generator. The returned function gives an integer from 0 to below limit. */
function createRandom(seed: number) {
  let state = seed;
  return (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

/** Every text is unique, so the server's history shows how often each write was applied. */
function buildVisit(label: string, pickAsset: () => Asset, pickFaultCodeId: () => string): FieldWrite[] {
  const report = buildFaultReport(pickAsset().id, {
    fault_code_id: pickFaultCodeId(),
    note: `${label} report`,
  });
  const newAsset = buildNewAsset(pickAsset(), `${label} asset`);
  const mistakenReport = buildFaultReport(newAsset.payload.id, { note: `${label} mistake` });
  const ticket = { id: randomUUID(), asset_id: pickAsset().id };
  return [
    report,
    newAsset,
    { kind: 'create_own_ticket', payload: ticket },
    buildFaultNote(report.payload.id, `${label} note`),
    mistakenReport,
    { kind: 'start_ticket', payload: { ticket_id: ticket.id } },
    { kind: 'update_asset', payload: { asset_id: pickAsset().id, location_description: `${label} edit` } },
    buildCompletion(ticket.id, ticket.asset_id, `${label} work`),
    buildFaultUndo(mistakenReport.payload.id),
    buildFaultReport(pickAsset().id, { fault_code_id: pickFaultCodeId(), note: `${label} last report` }),
  ];
}

const visitTexts = ['report', 'asset', 'note', 'mistake', 'edit', 'work', 'last report'];

async function fetchWithFullHistory(api: ApiClient, id: string): Promise<Asset> {
  const asset = await api.get('/assets/{id}', { path: { id } });
  const { items } = await api.get('/assets/{id}/history', { path: { id }, query: { limit: 200 } });
  return { ...asset, history: items };
}

function listTexts({ fault, change, work_record }: HistoryEntry): unknown[] {
  return [
    ...(fault?.notes.map((note) => note.text) ?? []),
    ...(change?.field_key === 'location_description' ? [change.after] : []),
    ...(work_record ? [work_record.notes] : []),
  ];
}

function deriveExpectedStatus({ history }: Asset): string {
  const isUncovered = ({ fault }: HistoryEntry) =>
    fault && ['open', 'ticketed'].includes(fault.status) && fault.ticket?.status !== 'in_progress';
  if (history.some(isUncovered)) {
    return 'faulty';
  }
  return history.some(({ ticket }) => ticket?.status === 'in_progress') ? 'in_work' : 'ok';
}

test(`1,000 writes from three failing devices are each applied exactly once (seed ${SEED})`, async () => {
  const organisation = await createTestOrganisation(server);
  const { api } = organisation.admin;
  const sharedAssets = await Promise.all(
    Array.from({ length: ASSET_COUNT }, (_, index) =>
      organisation.addAsset({ reference: `shared ${index}` }),
    ),
  );
  const faultCodes = (await api.get('/lookups')).fault_codes.filter((code) => !code.is_cable_fault);
  const getRandom = createRandom(SEED);
  const labels = Array.from({ length: VISIT_COUNT }, (_, index) => `visit ${index}`);
  const visits = labels.map((label) =>
    buildVisit(
      label,
      () => sharedAssets[getRandom(ASSET_COUNT)],
      () => faultCodes[getRandom(faultCodes.length)].id,
    ),
  );

  const injectedFailures = new Set<string>();
  let syncRequestCount = 0;
  let serverRestart: Promise<void> | undefined;

  function injectFailures(device: HeadlessDevice, getFailureRandom: (limit: number) => number) {
    device.setInterceptor(async (operation, send) => {
      if (!/\/(sync|photos)$/.test(operation)) {
        return send();
      }
      if (operation === 'POST /sync' && ++syncRequestCount === SERVER_KILL_REQUEST_NUMBER) {
        injectedFailures.add('server kill');
        // The delay makes it likely that this request is being processed. No assertion depends on it.
        serverRestart = sleep(10).then(server.killAndRestart);
        return send();
      }
      const failures: [string, () => Promise<Response>][] = [
        ['dropped request', async () => throwNetworkError()],
        ['dropped reply', () => send().then(throwNetworkError)],
        ['5xx before commit', async () => createServerErrorResponse()],
        ['5xx after commit', () => send().then(createServerErrorResponse)],
      ];
      const [name, respond] = failures[getFailureRandom(12)] ?? ['none', send];
      injectedFailures.add(name);
      return respond();
    });
  }

  /** Draining in each poll stands in for the retry delays, which would add up to minutes. */
  function waitForQueueLength(device: HeadlessDevice, maxLength: number) {
    return waitUntil(() => {
      device.getServices().uploader.drainQueue();
      expect(device.listQueueItems().filter((item) => item.status === 'rejected')).toEqual([]);
      return device.listQueueKeys().length <= maxLength;
    });
  }

  async function sendVisits(device: HeadlessDevice, deviceIndex: number) {
    const getDeviceRandom = createRandom(SEED + 1 + deviceIndex);
    injectFailures(device, createRandom(SEED + 101 + deviceIndex));
    for (const writes of visits.filter((_, index) => index % DEVICE_COUNT === deviceIndex)) {
      for (const write of writes) {
        const photos =
          write.kind === 'complete_ticket'
            ? await device.savePhotos(write.payload.work_records[0].id, 1)
            : [];
        await device.enqueueWrite(write, photos);
      }
      await waitForQueueLength(device, getDeviceRandom(30));
      if (getDeviceRandom(4) === 0) {
        injectedFailures.add('app restart');
        await device.restart();
      }
    }
    await waitForQueueLength(device, 0);
  }

  const devices: HeadlessDevice[] = [];
  for (let index = 0; index < DEVICE_COUNT; index++) {
    devices.push(await startHeadlessDevice(server.baseUrl, nodeTransport));
    await devices[index].getAuth().signIn(await organisation.addUser('operative'));
  }
  await Promise.all(devices.map(sendVisits));
  await serverRestart;

  const { items: summaries } = await api.get('/assets', { query: { limit: 200 } });
  const assets = await Promise.all(summaries.map(({ id }) => fetchWithFullHistory(api, id)));
  const newAssets = assets.filter((asset) => asset.reference.startsWith('visit'));
  const history = assets.flatMap((asset) => asset.history);
  const storedTexts = [...newAssets.map((asset) => asset.reference), ...history.flatMap(listTexts)];
  const repeatPerVisit = (value: unknown) => Array(VISIT_COUNT).fill(value);

  expect(visits.flat()).toHaveLength(1_000);
  expect([...injectedFailures].sort()).toEqual([
    '5xx after commit',
    '5xx before commit',
    'app restart',
    'dropped reply',
    'dropped request',
    'none',
    'server kill',
  ]);
  expect(storedTexts.sort()).toEqual(
    labels.flatMap((label) => visitTexts.map((text) => `${label} ${text}`)).sort(),
  );
  expect(newAssets.flatMap((asset) => asset.history.flatMap(({ fault }) => fault?.status ?? []))).toEqual(
    repeatPerVisit('cancelled'),
  );
  expect(history.flatMap(({ ticket }) => ticket?.status ?? [])).toEqual(repeatPerVisit('completed'));
  expect(history.flatMap(({ work_record }) => work_record?.photos.length ?? [])).toEqual(repeatPerVisit(1));
  expect(assets.flatMap((asset) => asset.components)).toHaveLength(100);
  expect(assets.map((asset) => asset.status)).toEqual(assets.map(deriveExpectedStatus));
}, 240_000);
