import logins from '@/dev/demo/logins.json';
import { waitUntil } from '@/test/sync/headlessDevice';
import { buildView, type InMemoryDevice, startInMemoryDevice } from '@/test/sync/inMemoryDevice';
import { buildFaultReport } from '@/test/sync/writeBuilders';
import type { Asset } from '@/types/api';

let device: InMemoryDevice;
let asset: Asset;

beforeEach(async () => {
  device = await startInMemoryDevice();
  asset = await device.addAsset({ reference: 'LC-1' });
});

const listCacheKeys = () => [...device.keyValueStore.values.keys()].filter((key) => key.startsWith('cache:'));

test('the user is still signed in, with the lookups, after a restart offline', async () => {
  await device.viewAndCache(asset);
  device.setConnected(false);

  await device.restart();

  expect(device.getSessionState().account?.user.email).toBe('operative@lampwright.test');
  expect(device.getServices().lookupsStore.getLookups()?.asset_types).toMatchObject([{ name: 'Column' }]);
});

test('the token is only in the secure store', () => {
  const [token] = device.secureStore.values.values();

  expect(token).toBeDefined();
  expect([...device.keyValueStore.values.values()].join()).not.toContain(token);
});

test('signing out deletes cached files', async () => {
  const deleteCachedFiles = jest.spyOn(device.fileStore, 'deleteCachedFiles');
  await device.restart();

  await device.getAuth().signOut();

  expect(deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('a new role takes effect without signing in again', async () => {
  device.state.users.find((user) => user.role === 'operative')!.role = 'supervisor';

  await device.getServices().lookupsStore.refreshLookups();
  await waitUntil(() => device.getSessionState().account?.user.role === 'supervisor');

  expect(device.getSessionState().account?.permissions).toContain('manage_tickets');
});

test('a 401 for a token that a password change has replaced does not sign the user out', async () => {
  const { api } = device.getServices();
  const body = { current_password: logins.password, new_password: 'another password' };
  const session = await api.post('/auth/password', { body });
  const reply = device.delayNextReply('GET /lookups');
  const requestWithOldToken = api.get('/lookups');
  await waitUntil(() => reply.isHeld);
  await device.getAuth().replaceSession(session);

  reply.release();
  await expect(requestWithOldToken).rejects.toThrow('401 invalid_token');
  await device.sendWrite(buildFaultReport(asset.id));

  expect(device.getSessionState().status).toBe('signedIn');
});

describe('a shared tablet', () => {
  test('signing out with nothing pending deletes the cache and the token', async () => {
    await device.viewAndCache(asset);

    await device.getAuth().signOut();

    expect(listCacheKeys()).toEqual([]);
    expect(device.secureStore.values.size).toBe(0);
  });

  test('a reply that arrives after the sign-out is not cached', async () => {
    const reply = device.delayNextReply('GET /tickets/own');
    const lateLoad = device.getServices().ticketStore.loadOwnTickets();
    await waitUntil(() => reply.isHeld);
    await device.getAuth().signOut();

    reply.release();
    await lateLoad;

    expect(listCacheKeys()).toEqual([]);
  });

  test("the next user has none of the previous user's cached assets", async () => {
    await device.viewAndCache(asset);
    await device.getAuth().signOut();
    await device.signInAs('clerk');
    device.setConnected(false);

    await device.getAssetStore().loadView(buildView());

    expect(device.getAssetStore().listSummaries()).toEqual([]);
  });

  test('a write that is pending at sign-out is sent later, and then the token is deleted', async () => {
    device.setConnected(false);
    await device.enqueueWrite(buildFaultReport(asset.id));
    await device.getAuth().signOut();
    await device.restart();

    device.setConnected(true);
    await waitUntil(() => device.secureStore.values.size === 0);

    expect(device.state.assets.get(asset.id)?.status).toBe('faulty');
  });
});

describe('full storage', () => {
  beforeEach(async () => {
    await device.viewAndCache(asset);
    device.setConnected(false);
    device.keyValueStore.limitFreeSpace(0);
  });

  test('cached data makes room for a write', async () => {
    await device.enqueueWrite(buildFaultReport(asset.id));
    await device.restart();

    device.setConnected(true);
    await device.waitUntilDrained();

    expect(device.state.assets.get(asset.id)?.status).toBe('faulty');
  });

  test('a write that does not fit even without the cache is refused and not shown', async () => {
    const report = buildFaultReport(asset.id, { note: 'x'.repeat(20_000) });

    await expect(device.enqueueWrite(report)).rejects.toThrow('disk is full');

    expect(device.getAssetStore().getSummary(asset.id)?.status).toBe('ok');
  });
});
