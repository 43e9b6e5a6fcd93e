import { createLiveEvents } from './liveEvents';

const CONFIRMATION = '{"topics":[]}';

function connectLiveEvents() {
  const sockets = [];
  const callbacks = { onEvent: jest.fn(), onEventsMissed: jest.fn(), onClose: jest.fn() };
  function openSocket(url, listeners) {
    sockets.push({ url, ...listeners, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const liveEvents = createLiveEvents({
    baseUrl: 'https://localhost',
    transport: { openSocket },
    getToken: () => 'secret',
    ...callbacks,
  });
  liveEvents.reconnect();
  return { liveEvents, sockets, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is sent as the first message and not in the URL', () => {
  const { sockets } = connectLiveEvents();

  sockets[0].onOpen();

  expect(sockets[0].url).toBe('wss://localhost/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('messages after the confirmation are events', () => {
  const { sockets, onEvent } = connectLiveEvents();

  sockets[0].onMessage(CONFIRMATION);
  sockets[0].onMessage('{"topics":["claims"]}');

  expect(onEvent.mock.calls).toEqual([[{ topics: ['claims'] }]]);
});

test('a closed socket is reopened and prompts a refetch once confirmed', () => {
  const { sockets, onEventsMissed } = connectLiveEvents();
  sockets[0].onMessage(CONFIRMATION);
  onEventsMissed.mockClear();

  sockets[0].onClose(1006);
  jest.advanceTimersByTime(1_000);
  sockets[1].onMessage(CONFIRMATION);

  expect(onEventsMissed).toHaveBeenCalledTimes(1);
});

test('a socket that cannot be opened prompts a refetch instead', () => {
  const { sockets, onEventsMissed } = connectLiveEvents();

  sockets[0].onClose(1006);

  expect(onEventsMissed).toHaveBeenCalledTimes(1);
});

test('close code 4401 is reported as a refused token', () => {
  const { sockets, onClose } = connectLiveEvents();

  sockets[0].onClose(4401);

  expect(onClose).toHaveBeenCalledWith(true);
});

test('no socket is opened after disconnect', () => {
  const { liveEvents, sockets } = connectLiveEvents();

  liveEvents.disconnect();
  sockets[0].onClose(1000);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
