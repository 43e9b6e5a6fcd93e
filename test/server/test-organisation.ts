import { randomUUID } from 'node:crypto';

import { runServerProgram } from '@/dev/runner/server';
import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import type { Asset, AssetType, CreateAssetRequest, FaultDetail, Role, Session } from '@/types/api';

import { nodeTransport } from './node-transport';

export const TEST_PASSWORD = 'correct horse battery';

/** Inside the bundled map. */
export const TEST_CENTRE = { lat: 60.171, lng: 24.9443 };

export interface TestUser extends Session {
  email: string;
  password: string;
  api: ApiClient;
}

export interface TestOrganisation {
  admin: TestUser;
  addUser: (role: Role, displayName?: string) => Promise<TestUser>;
  /** The lighting type "Column", created on first use. Its default fault is "Lamp out". */
  getColumnType: () => Promise<AssetType>;
  /** Adds an asset, by default a Column at TEST_CENTRE. */
  addAsset: (asset: Partial<CreateAssetRequest> & { reference: string }) => Promise<Asset>;
  /** Reports the default fault of the asset's type, as the administrator. */
  reportFault: (assetId: string) => Promise<FaultDetail>;
}

export async function signInToApi(baseUrl: string, email: string, password: string): Promise<TestUser> {
  const createClient = (token?: string) =>
    createApiClient({ baseUrl, transport: nodeTransport, getToken: () => token });
  const session = await createClient().post('/auth/login', { body: { email, password } });
  return { ...session, email, password, api: createClient(session.token) };
}

/** Creates an organisation in Europe/London through the command line, as an operator would. */
export async function createTestOrganisation(server: {
  baseUrl: string;
  databaseUrl: string;
}): Promise<TestOrganisation> {
  const createEmail = () => `${randomUUID()}@example.test`;
  const adminEmail = createEmail();
  await runServerProgram(
    'lampwright',
    [
      'create-organisation',
      '--name',
      'Test Council',
      '--admin-email',
      adminEmail,
      '--centre',
      `${TEST_CENTRE.lat},${TEST_CENTRE.lng}`,
    ],
    server.databaseUrl,
    `${TEST_PASSWORD}\n`,
  );
  const admin = await signInToApi(server.baseUrl, adminEmail, TEST_PASSWORD);

  let columnType: Promise<AssetType> | undefined;
  function getColumnType() {
    columnType ??= admin.api.post('/asset-types', {
      body: { name: 'Column', icon: 'column', is_lighting: true },
    });
    return columnType;
  }

  return {
    admin,
    getColumnType,
    async addUser(role, displayName = `Test ${role}`) {
      const email = createEmail();
      await admin.api.post('/users', {
        body: { email, password: TEST_PASSWORD, display_name: displayName, role },
      });
      return signInToApi(server.baseUrl, email, TEST_PASSWORD);
    },
    async addAsset(asset) {
      const typeId = asset.type_id ?? (await getColumnType()).id;
      return admin.api.post('/assets', {
        body: { street: 'High Street', ...TEST_CENTRE, ...asset, type_id: typeId },
      });
    },
    reportFault: (assetId) =>
      admin.api.post('/faults', { body: { device_created_id: randomUUID(), asset_id: assetId } }),
  };
}
