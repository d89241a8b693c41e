import { createStation } from '../../test/support/fixtures';
import { joinAccessPoint, startRuntime } from '../../test/support/startRuntime';
import {
  selectConnectionMode,
  selectStationStatus,
} from '../store/liveSelectors';

const { serial } = createStation();
/** Longer than two backoff periods. */
const RETRY_WINDOW_MS = 10_000;

async function startDirectMode({
  isSignedIn = false,
  isOnAccessPoint = true,
} = {}) {
  const started = await startRuntime({ isSignedIn });
  if (isOnAccessPoint) {
    joinAccessPoint(started.station);
  }
  started.runtime.connections.direct.start();
  await jest.advanceTimersByTimeAsync(0);
  function getConnection() {
    const state = started.runtime.liveStore.getState();
    return `${selectConnectionMode(state, serial)} ${selectStationStatus(state, serial)}`;
  }
  return { ...started, getConnection };
}

test('sends no auth message to the station', async () => {
  const { station, getConnection } = await startDirectMode({
    isSignedIn: true,
  });

  expect(getConnection()).toBe('direct live');
  expect(station.getReceivedMessages('auth')).toEqual([]);
});

test('keeps probing until a station answers', async () => {
  const { station, getConnection } = await startDirectMode({
    isOnAccessPoint: false,
  });
  await jest.advanceTimersByTimeAsync(60_000);

  joinAccessPoint(station);
  await jest.advanceTimersByTimeAsync(4_000);

  expect(getConnection()).toBe('direct live');
});

test('probes at once on a network change', async () => {
  const { services, station, getConnection } = await startDirectMode({
    isOnAccessPoint: false,
  });

  joinAccessPoint(station);
  services.setNetwork({ isServerReachable: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(getConnection()).toBe('direct live');
});

test('probes at once on a return to the foreground', async () => {
  const { services, station, getConnection } = await startDirectMode({
    isOnAccessPoint: false,
  });
  services.setForeground(false);

  joinAccessPoint(station);
  services.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getConnection()).toBe('direct live');
});

test('releases the binding on exit', async () => {
  const { runtime, services } = await startDirectMode();
  expect(services.network.isBoundToWifi).toBe(true);

  runtime.connections.direct.stop();

  expect(services.network.isBoundToWifi).toBe(false);
});

test('releases the binding when the access point is lost', async () => {
  const { services, station, getConnection } = await startDirectMode();

  station.setReachable(false);
  await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);

  expect(getConnection()).toBe('direct unreachable');
  expect(services.network.isBoundToWifi).toBe(false);
});

test('reconnects when the access point returns', async () => {
  const { station, getConnection } = await startDirectMode();
  station.setReachable(false);
  await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);

  joinAccessPoint(station);
  await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);

  expect(getConnection()).toBe('direct live');
});

test('returns to remote when a signed-in phone loses the access point', async () => {
  const { station, getConnection } = await startDirectMode({
    isSignedIn: true,
  });

  station.setReachable(false);
  await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);

  expect(getConnection()).toBe('remote live');
});

test('stays remote through a server reconnect once the server has taken over', async () => {
  const { server, station, getConnection } = await startDirectMode({
    isSignedIn: true,
  });
  station.setReachable(false);
  await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);

  server.closeSockets();

  expect(getConnection()).toBe('remote connecting');
});

test('is live at once when a signed-in phone returns to the foreground', async () => {
  const { services, getConnection } = await startDirectMode({
    isSignedIn: true,
  });
  services.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  services.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getConnection()).toBe('direct live');
});

test('binds again for the socket when a server call released the binding during the probe', async () => {
  const { runtime, services, station } = await startRuntime();
  joinAccessPoint(station);
  station.setHandler('GET /identity', async () => {
    await runtime.wifiBinding.prepareServerCall();
    return { body: createStation() };
  });

  runtime.connections.direct.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.network.isBoundToWifi).toBe(true);
});

test('resumes the server connection in the background, for alerts', async () => {
  const { services, server } = await startDirectMode({ isSignedIn: true });
  expect(server.getOpenSockets()).toHaveLength(0);

  services.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getOpenSockets()).toHaveLength(1);
  expect(services.network.isBoundToWifi).toBe(false);
});

test('ignores an identity that arrives after the exit', async () => {
  const { runtime, station } = await startRuntime();
  joinAccessPoint(station);
  station.setHandler('GET /identity', () => {
    runtime.connections.direct.stop();
    return { body: createStation() };
  });

  runtime.connections.direct.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.liveStore.getState()).toMatchObject({
    directIdentity: null,
    isServerPaused: false,
  });
});

test('drops an implausible frame, as the server does', async () => {
  const { runtime, station } = await startDirectMode();

  station.sendTelemetry({ stationId: serial, wattsOut: 65535 });

  expect(
    runtime.liveStore.getState().readings[serial]?.telemetry.wattsOut,
  ).toBe(120);
});

test('stays live after a telemetry message with no frame', async () => {
  const { station, getConnection } = await startDirectMode();

  station.sendMessage(JSON.parse('{"type":"telemetry","ageMs":0}'));

  expect(getConnection()).toBe('direct live');
});

test('ignores a firmware message without a job', async () => {
  const { runtime, station } = await startDirectMode();

  station.sendMessage({ type: 'firmware' });

  expect(runtime.liveStore.getState().firmwareJobs).toEqual({});
});
