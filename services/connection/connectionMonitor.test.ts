import { type ConnectionMonitor, createConnectionMonitor } from './connectionMonitor';

const respondHealthily = async () => Response.json({ status: 'ok' });
const respondWithServerError = async () => Response.json({ code: 'unavailable' }, { status: 503 });
const respondWithLoginPage = async () => new Response('<html>Wi-Fi login</html>');
const waitForAbort = (request: Request) =>
  new Promise<Response>((_, reject) => request.signal.addEventListener('abort', reject));

const fetch = jest.fn();
let monitor: ConnectionMonitor;
let stopMonitor: () => void;

async function startMonitor(respond: (request: Request) => Promise<Response>) {
  fetch.mockReset().mockImplementation(respond);
  const connectivity = {
    subscribe(listener) {
      listener(true);
      return () => {};
    },
  };
  monitor = createConnectionMonitor({ baseUrl: 'http://localhost', transport: { fetch }, connectivity });
  stopMonitor = monitor.start();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers({ now: 1_000, doNotFake: ['nextTick', 'queueMicrotask'] }));

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

test.each([
  ['a slow server', waitForAbort],
  ['a failing server', respondWithServerError],
  ['a captive portal', respondWithLoginPage],
])('%s counts as offline within 5 seconds', async (_, respond) => {
  await startMonitor(respond);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(monitor.store.getState().isOnline).toBe(false);
});

test('probes back off while offline', async () => {
  await startMonitor(respondWithServerError);

  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000 + 8_000 + 16_000 + 30_000);

  expect(fetch).toHaveBeenCalledTimes(7);
});

test('a server that recovers is noticed without a network change', async () => {
  await startMonitor(respondWithServerError);
  fetch.mockImplementation(respondHealthily);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(monitor.store.getState()).toEqual({ isOnline: true, lastOnlineAt: 2_000 });
});

test('going offline keeps the time of the last answer', async () => {
  await startMonitor(respondHealthily);
  fetch.mockImplementation(respondWithServerError);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(monitor.store.getState()).toEqual({ isOnline: false, lastOnlineAt: 1_000 });
});

test('a request fails without being sent while offline', async () => {
  await startMonitor(respondWithServerError);

  const response = monitor.transport.fetch(new Request('http://localhost/claims'));

  await expect(response).rejects.toThrow('GET http://localhost/claims was not sent');
});
