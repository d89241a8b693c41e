import { FakeSocket } from '../../test/support/FakeSocket';
import { SocketClient } from './SocketClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function startClient() {
  const sockets = [];
  const states = [];
  const onMessage = jest.fn();
  const client = new SocketClient({
    url: 'ws://127.0.0.1:1/ws',
    openSocket: () => sockets[sockets.push(new FakeSocket()) - 1],
    maxBackoffMs: 30_000,
    prepare: async () => [{ type: 'auth', token: 'token' }],
    onStateChange: state => states.push(state),
    onMessage,
  });
  client.start();
  await jest.advanceTimersByTimeAsync(0);
  return { client, sockets, states, onMessage };
}

async function measureRetryDelayMs(sockets) {
  const closedAt = Date.now();
  sockets.at(-1).emitClose();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

test.each([
  [0, [1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [2000, 4000, 8000, 16_000, 30_000, 30_000]],
])(
  'with a random value of %d the backoff is %j',
  async (randomValue, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const { sockets } = await startClient();

    const delays = [];
    while (delays.length < expected.length) {
      delays.push(await measureRetryDelayMs(sockets));
    }

    expect(delays).toEqual(expected);
  },
);

test('ready resets the backoff', async () => {
  const { sockets } = await startClient();
  await measureRetryDelayMs(sockets);
  await measureRetryDelayMs(sockets);

  sockets.at(-1).emitReady();

  expect(await measureRetryDelayMs(sockets)).toBeLessThanOrEqual(2000);
});

test('a socket that is not ready within 10 s is closed', async () => {
  const { sockets, states } = await startClient();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(sockets[0].isClosed).toBe(true);
  expect(states).toEqual(['connecting', 'disconnected']);
});

test('a ping without a pong replaces the socket without waiting for its close event', async () => {
  const { sockets } = await startClient();
  sockets[0].emitReady();

  await jest.advanceTimersByTimeAsync(32_000);

  expect(sockets[0].sentMessages).toEqual([{ type: 'ping' }]);
  expect(sockets).toHaveLength(2);
});

test('a pong keeps the socket', async () => {
  const { sockets } = await startClient();
  sockets[0].emitReady();
  await jest.advanceTimersByTimeAsync(20_000);

  sockets[0].emitMessage({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(19_000);

  expect(sockets[0].isClosed).toBe(false);
});

test('a replaced socket that opens late is closed without sending the token', async () => {
  const { client, sockets } = await startClient();
  client.reconnect();
  sockets[0].isClosed = false;

  sockets[0].onopen();

  expect(sockets[0]).toMatchObject({ isClosed: true, sentMessages: [] });
});

test('messages of a replaced socket are ignored', async () => {
  const { client, sockets, onMessage } = await startClient();
  client.reconnect();

  sockets[0].emitReady();

  expect(onMessage).not.toHaveBeenCalled();
});

test('a message before ready is refused and never sent later', async () => {
  const { client, sockets } = await startClient();

  const isSent = client.send({ type: 'subscribe', stationId: 'station-1' });
  sockets[0].emitReady();

  expect(isSent).toBe(false);
  expect(sockets[0].sentMessages).toEqual([]);
});

test.each(['{"type":', 'null'])(
  'the malformed message %s is ignored',
  async data => {
    const { sockets, onMessage } = await startClient();

    sockets[0].onmessage({ data });

    expect(onMessage).not.toHaveBeenCalled();
  },
);

test('a stopped client does not reconnect', async () => {
  const { client, sockets } = await startClient();

  client.stop();
  client.reconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
