import { createApiClient } from '@/services/api/apiClient';
import { ConnectionError } from '@/services/api/errors';

import { createInMemoryApi, createInMemoryClient } from './createInMemoryApi';
import { createDemoState } from './demoState';
import { createState } from './state';

test('the demo organisation opens with faults, tickets, a cable fault and claims', async () => {
  const api = createInMemoryClient(createDemoState(), 'admin');

  expect(await api.get('/faults/counts')).toMatchObject({
    open_count: 13,
    ticketed_count: 24,
    cable_fault_count: 1,
  });
  expect(await api.get('/tickets/counts')).toMatchObject({ new_count: 6, assigned_count: 18 });
  expect((await api.get('/claims')).items).not.toEqual([]);
});

test.each(['/imports/preview', '/imports/apply', '/tile-archive'] as const)(
  '%s is refused with its cause',
  async (path) => {
    const api = createInMemoryClient(createState(), 'admin');
    const file = { uri: 'data:,', name: 'file', mimeType: 'text/plain' };

    await expect(api.upload(path, { file })).rejects.toMatchObject({
      status: 422,
      body: { code: 'needs_real_server' },
    });
  },
);

test('a request fails as a lost connection while offline', async () => {
  const { transport, setOnline } = createInMemoryApi();
  const api = createApiClient({ baseUrl: 'http://localhost', transport, getToken: () => undefined });

  setOnline(false);

  await expect(api.get('/health')).rejects.toBeInstanceOf(ConnectionError);
});
