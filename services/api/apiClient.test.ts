import { createApiClient } from './apiClient';
import { describeError } from './describeError';
import { ConnectionError } from './errors';

function createClient(fetch) {
  return createApiClient({ baseUrl: 'http://localhost', transport: { fetch }, getToken: () => 'token' });
}

test("users' text is encoded in the query", async () => {
  const api = createClient(async (request) => Response.json({ url: request.url }));

  expect(await api.get('/assets', { query: { search: 'a&b #1' } })).toEqual({
    url: 'http://localhost/assets?search=a%26b%20%231',
  });
});

test("a refusal is described by its code, never by the server's message", async () => {
  const api = createClient(async () =>
    Response.json({ code: 'not_found', message: 'asset 7 does not exist' }, { status: 404 }),
  );

  expect(await api.get('/lookups').catch(describeError)).toBe('This record no longer exists.');
});

test.each([
  ['a server failure', () => Response.json({ code: 'internal_error', message: '' }, { status: 500 })],
  ["a captive portal's page", () => new Response('<html>', { status: 200 })],
  ["a proxy's refusal", () => new Response('Forbidden', { status: 403 })],
])('%s counts as no connection', async (_name, createResponse) => {
  await expect(createClient(async () => createResponse()).get('/lookups')).rejects.toThrow(ConnectionError);
});

test('a request that exceeds its timeout counts as no connection', async () => {
  const api = createClient(
    (request) => new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject)),
  );

  await expect(api.get('/lookups', { timeoutMs: 1 })).rejects.toThrow(ConnectionError);
});
