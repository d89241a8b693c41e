import { createStation } from '../../test/support/fixtures';
import { startRuntime } from '../../test/support/startRuntime';
import { selectStationStatus } from '../store/liveSelectors';

const { serial } = createStation();

function getStatus(runtime) {
  return selectStationStatus(runtime.liveStore.getState(), serial);
}

test('a station is live until 60 s after its last frame', async () => {
  const { runtime } = await startRuntime();

  await jest.advanceTimersByTimeAsync(59_000);
  expect(getStatus(runtime)).toBe('live');

  await jest.advanceTimersByTimeAsync(1000);
  expect(getStatus(runtime)).toBe('offline');
});

test.each(['2036-01-01T00:00:00Z', '1970-01-01T00:00:00Z'])(
  'a frame stamped %s is live',
  async ts => {
    const { runtime } = await startRuntime({ telemetry: { ts } });

    expect(getStatus(runtime)).toBe('live');
  },
);

test('an old snapshot is offline at once, with its true age', async () => {
  const { runtime } = await startRuntime({
    prepare: ({ server }) => server.sendTelemetry({}, 120_000),
  });

  expect(getStatus(runtime)).toBe('offline');
  expect(runtime.liveStore.getState().readings[serial].receivedAt).toBe(
    Date.now() - 120_000,
  );
});

test('a station that never reported turns offline when no snapshot comes', async () => {
  const { runtime } = await startRuntime({ telemetry: null });
  expect(getStatus(runtime)).toBe('connecting');

  await jest.advanceTimersByTimeAsync(5000);

  expect(getStatus(runtime)).toBe('offline');
});

test("setting the phone's clock back does not keep a silent station live", async () => {
  const { runtime } = await startRuntime();

  jest.setSystemTime(Date.now() - 3_600_000);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus(runtime)).toBe('offline');
});

test('a phone without a connection does not call the station offline', async () => {
  const { runtime, server } = await startRuntime();

  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(90_000);

  expect(getStatus(runtime)).toBe('unreachable');
});

test('values stop being live the moment that the socket closes', async () => {
  const { runtime, server } = await startRuntime();

  server.closeSockets();

  expect(getStatus(runtime)).toBe('connecting');
});

test('the app drops its subscriptions in the background and keeps its socket', async () => {
  const { services, server } = await startRuntime();

  services.setForeground(false);

  expect(server.getReceivedMessages('unsubscribe')).toHaveLength(1);
  expect(server.getOpenSockets()).toHaveLength(1);
});

test('returning to the foreground reconnects at once and subscribes once', async () => {
  const { services, server } = await startRuntime();
  services.setForeground(false);

  services.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.sockets[1].sentMessages.map(message => message.type)).toEqual([
    'auth',
    'subscribe',
  ]);
});

test('a change from one Wi-Fi network to another reconnects at once', async () => {
  const { services, server } = await startRuntime();

  services.setNetwork({});
  await jest.advanceTimersByTimeAsync(0);

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('a cold start has the last values before the network answers, not as live', async () => {
  const { services } = await startRuntime({ telemetry: { socPct: 42 } });
  services.setForeground(false);
  services.setForeground(true);
  jest.clearAllTimers();

  const { runtime } = await startRuntime({
    services,
    prepare: ({ server }) => server.setReachable(false),
  });

  expect(runtime.liveStore.getState().readings[serial].telemetry.socPct).toBe(
    42,
  );
  expect(getStatus(runtime)).toBe('unreachable');
});

test('a minute of frames is written to storage twice', async () => {
  const { services, server } = await startRuntime();
  const writeItem = jest.spyOn(services.keyValueStorage, 'setItem');

  for (let second = 0; second < 60; second++) {
    server.sendTelemetry({ wattsOut: second });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(writeItem).toHaveBeenCalledTimes(2);
});

test('stationsChanged subscribes to a station that another phone added', async () => {
  const { server } = await startRuntime();
  const stations = [
    createStation(),
    createStation({ id: 'station-2', serial: 'WK10-000002' }),
  ];
  server.setHandler('GET /stations', () => ({ body: { stations } }));

  server.sendMessage({ type: 'stationsChanged' });
  await jest.advanceTimersByTimeAsync(0);

  expect(
    server.getReceivedMessages('subscribe').map(message => message.stationId),
  ).toEqual(['station-1', 'station-2']);
});
