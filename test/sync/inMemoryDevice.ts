import logins from '@/dev/demo/logins.json';
import { createInMemoryApi, createInMemoryClient } from '@/dev/in-memory-api/createInMemoryApi';
import { addAssetType, createState } from '@/dev/in-memory-api/state';
import type { CreateAssetRequest, Position, Role } from '@/types/api';

import { startHeadlessDevice, waitUntil } from './headlessDevice';

export const CENTRE = { lat: 51.539, lng: -0.1426 };

export type InMemoryDevice = Awaited<ReturnType<typeof startInMemoryDevice>>;

export function buildView({ lat, lng }: Position = CENTRE, radiusDegrees = 0.001, zoom = 17) {
  const bounds = {
    west: lng - radiusDegrees,
    south: lat - radiusDegrees,
    east: lng + radiusDegrees,
    north: lat + radiusDegrees,
  };
  return { bounds, zoom };
}

/** A headless device on the in-memory API, signed in as the operative. */
export async function startInMemoryDevice() {
  const state = createState();
  const columnType = addAssetType(state, { name: 'Column' });
  const adminApi = createInMemoryClient(state, 'admin');
  const device = await startHeadlessDevice('http://localhost', createInMemoryApi(state).transport);

  async function signInAs(role: Role) {
    await device.getAuth().signIn({ email: `${role}@lampwright.test`, password: logins.password });
    await device.getServices().lookupsStore.refreshLookups();
  }

  await signInAs('operative');
  return {
    ...device,
    state,
    /** The administrator on another device. */
    adminApi,
    signInAs,
    getAssetStore: () => device.getServices().assetStore,
    addAsset: (asset: Partial<CreateAssetRequest> & { reference: string }) =>
      adminApi.post('/assets', {
        body: { type_id: columnType.id, street: 'High Street', ...CENTRE, ...asset },
      }),
    /** Views position at street zoom and waits until its markers and details are in storage. */
    async viewAndCache(asset: Position & { id: string }) {
      await device.getServices().assetStore.loadView(buildView(asset));
      const countCopies = () =>
        [...device.keyValueStore.values.values()].filter((json) => json.includes(asset.id)).length;
      await waitUntil(() => countCopies() >= 2);
    },
    /** Delays the next reply to operation, which the server has already produced, until release is called. */
    delayNextReply(operation: string) {
      const reply = { isHeld: false, release: () => {} };
      device.setInterceptor(async (sentOperation, send) => {
        const response = await send();
        if (sentOperation === operation && !reply.isHeld) {
          reply.isHeld = true;
          await new Promise<void>((resolve) => (reply.release = resolve));
        }
        return response;
      });
      return reply;
    },
  };
}
