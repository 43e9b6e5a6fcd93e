import { randomUUID } from 'node:crypto';

import logins from '@/dev/demo/logins.json';
import { createInMemoryApi } from '@/dev/in-memory-api/createInMemoryApi';
import { startTemporaryServer, type TemporaryServer } from '@/dev/runner/temporary-server';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { createApiClient } from '@/services/api/apiClient';
import type { Transport } from '@/services/api/transport';
import { nodeTransport } from '@/test/server/node-transport';
import { createTestOrganisation, TEST_CENTRE, TEST_PASSWORD } from '@/test/server/test-organisation';
import type { CreateAssetRequest, CreateTicketsRequest, Role, SignInRequest } from '@/types/api';

export type ContractOrganisation = Awaited<ReturnType<typeof connectToOrganisation>>;

/** Declares the same tests for the in-memory API and the real server. Each test creates its own organisation. */
export function describeBackends(
  declareTests: (createOrganisation: () => Promise<ContractOrganisation>) => void,
) {
  describe('in-memory API', () => {
    const credentials = { email: 'admin@lampwright.test', password: logins.password };
    declareTests(() => connectToOrganisation('http://localhost', createInMemoryApi().transport, credentials));
  });

  describe('server', () => {
    let server: TemporaryServer;
    beforeAll(async () => {
      server = await startTemporaryServer();
    });
    afterAll(() => server.stop());

    declareTests(async () => {
      const { email, password } = (await createTestOrganisation(server)).admin;
      return connectToOrganisation(server.baseUrl, nodeTransport, { email, password });
    });
  });
}

export function buildSyncItem(write: FieldWrite, occurredAt = new Date()) {
  return { ...write, device_created_id: randomUUID(), occurred_at: occurredAt.toISOString() };
}

export function buildRefusal(status: number, code: string, details = {}) {
  return { status, body: { code, ...details } };
}

async function connectToOrganisation(baseUrl: string, transport: Transport, adminCredentials: SignInRequest) {
  const createClient = (token?: string) => createApiClient({ baseUrl, transport, getToken: () => token });

  async function signIn(body: SignInRequest) {
    const session = await createClient().post('/auth/login', { body });
    return { ...session, api: createClient(session.token) };
  }

  const { api, token } = await signIn(adminCredentials);
  const columnType = await api.post('/asset-types', { body: { name: 'Column' } });
  const { fault_codes } = await api.get('/lookups');

  return {
    /** The administrator's client. */
    api,
    columnType,
    signIn,
    createClient,
    async addUser(role: Role) {
      const credentials = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD };
      await api.post('/users', { body: { ...credentials, display_name: `Test ${role}`, role } });
      return signIn(credentials);
    },
    addAsset: (reference: string, fields: Partial<CreateAssetRequest> = {}) =>
      api.post('/assets', {
        body: { type_id: columnType.id, reference, street: 'High Street', ...TEST_CENTRE, ...fields },
      }),
    getAsset: (id: string) => api.get('/assets/{id}', { path: { id } }),
    reportFault: (asset_id: string, code = 'OUT') =>
      api.post('/faults', {
        body: {
          device_created_id: randomUUID(),
          asset_id,
          fault_code_id: fault_codes.find((faultCode) => faultCode.code === code)?.id,
        },
      }),
    async raiseTicket(asset_ids: string[], fields: Partial<CreateTicketsRequest> = {}) {
      return (await api.post('/tickets', { body: { asset_ids, grouping: 'grouped', ...fields } })).items[0];
    },
    /** Resolves to the first live event with the assets topic that follows the start of action. */
    receiveAssetEvent: (action: () => Promise<unknown>) =>
      new Promise((resolve, reject) => {
        const socket = transport.openSocket(`${baseUrl.replace('http', 'ws')}/events`, {
          onOpen: () => socket.send(JSON.stringify({ token })),
          onMessage(message) {
            const event = JSON.parse(message);
            if (event.topics.length === 0) {
              action().catch(reject);
            } else if (event.topics.includes('assets')) {
              resolve(event);
              socket.close();
            }
          },
          onClose: (code) => reject(new Error(`socket closed with code ${code}`)),
        });
      }),
  };
}
