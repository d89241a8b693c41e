import type { Station, Telemetry } from '../../src/networking/generated/server';
import type { Socket, Transport } from '../../src/networking/Transport';
import { createRuntime } from '../../src/runtime/createRuntime';
import { FakeHost } from './FakeHost';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createStation, USER } from './fixtures';

const CONFIG = {
  serverUrl: 'http://127.0.0.1:1',
  stationUrl: 'http://127.0.0.1:2',
};

export const SESSION_TOKEN = 'session-token';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

export interface StartOptions {
  /** Defaults to true, unless `services` is passed: its storage then decides. */
  isSignedIn?: boolean;
  /** Defaults to Cabin. */
  stations?: Station[];
  /** The last frame of `station-1`; null for none. */
  telemetry?: Partial<Telemetry> | null;
  services?: FakeServices;
  /** Scripts the hosts before the app starts. */
  prepare?(hosts: { server: FakeHost; station: FakeHost }): void;
}

function createFakeServer({
  stations = [createStation()],
  telemetry = {},
}: StartOptions) {
  const server = new FakeHost(true);
  server.setHandler('POST /auth/request-code', () => ({ status: 204 }));
  server.setHandler('POST /auth/verify', () => ({
    body: { token: SESSION_TOKEN, user: USER },
  }));
  server.setHandler('POST /auth/sign-out', () => ({ status: 204 }));
  server.setHandler('GET /me', () => ({ body: USER }));
  server.setHandler('PUT /devices', () => ({ status: 204 }));
  server.setHandler('GET /stations', () => ({ body: { stations } }));
  server.setHandler('GET /notifications', () => ({
    body: { notifications: [], nextCursor: null },
  }));
  if (telemetry) {
    server.sendTelemetry(telemetry);
  }
  return server;
}

/** Starts the real runtime on fake timers, fake services and scripted hosts. The station starts unreachable. */
export async function startRuntime(options: StartOptions = {}) {
  const { services = createFakeServices(), isSignedIn = !options.services } =
    options;
  const server = createFakeServer(options);
  const station = new FakeHost(false);
  options.prepare?.({ server, station });

  const getHost = (url = '') =>
    new URL(url).port === new URL(CONFIG.serverUrl).port ? server : station;
  const transport: Transport = {
    httpAdapter: config => getHost(config.baseURL).answerRequest(config),
    openSocket: url =>
      getHost(url).openSocket({
        requiresAuth: getHost(url) === server,
      }) as unknown as Socket,
  };
  const runtime = createRuntime(services, CONFIG, transport);
  if (isSignedIn) {
    await runtime.session.start({ token: SESSION_TOKEN, user: USER });
  }
  await jest.advanceTimersByTimeAsync(0);
  return { runtime, services, server, station };
}

/** Puts the phone on the access point of a station that has reported one frame. */
export function joinAccessPoint(
  host: FakeHost,
  overrides: Partial<Station> = {},
) {
  const { serial, model, firmwareVersion, capacityWh } =
    createStation(overrides);
  host.setHandler('GET /identity', () => ({
    body: { serial, model, firmwareVersion, capacityWh },
  }));
  host.sendTelemetry({ stationId: serial });
  host.setReachable(true);
}
