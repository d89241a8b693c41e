import { createErrorResponse } from '../../test/support/FakeHost';
import { createFakeServices } from '../../test/support/fakeServices';
import { USER } from '../../test/support/fixtures';
import { SESSION_TOKEN, startRuntime } from '../../test/support/startRuntime';
import { listStations } from '../networking/generated/server';

const EIGHT_DAYS_MS = 8 * 24 * 3_600_000;

test('the socket authenticates with the token and the registered device', async () => {
  const { server } = await startRuntime();

  const [{ body }] = server.getRequests('PUT /devices');
  expect(server.getReceivedMessages('auth')).toEqual([
    { type: 'auth', token: SESSION_TOKEN, deviceToken: body.token },
  ]);
});

test('a 401 signs the user out', async () => {
  const { runtime, server } = await startRuntime();
  server.setHandler('GET /stations', () =>
    createErrorResponse(401, 'unauthenticated'),
  );

  await expect(listStations(runtime.serverClient)).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  expect(runtime.session.isActive()).toBe(false);
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  const { runtime, server } = await startRuntime();
  server.setHandler('GET /stations', async () => {
    await runtime.session.saveToken('newer-token');
    return createErrorResponse(401, 'unauthenticated');
  });

  await listStations(runtime.serverClient).catch(() => undefined);

  expect(runtime.session.isActive()).toBe(true);
});

test('a 503 signs nobody out', async () => {
  const { runtime, server } = await startRuntime();
  server.setHandler('GET /stations', () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await expect(listStations(runtime.serverClient)).rejects.toMatchObject({
    code: 'service_unavailable',
  });

  expect(runtime.session.isActive()).toBe(true);
});

test.each([
  [4401, false],
  [1006, true],
  [1012, true],
  [1013, true],
])('after close code %d the session is active: %s', async (code, expected) => {
  const { runtime, server } = await startRuntime();

  server.closeSockets(code);

  expect(runtime.session.isActive()).toBe(expected);
});

test('a slow call times out after 10 s', async () => {
  const { runtime, server } = await startRuntime();
  server.setHandler('GET /stations', () => 'timeout');
  const onFailure = jest.fn();

  listStations(runtime.serverClient).catch(onFailure);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFailure).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'timeout' }),
  );
});

test('the page of a captive portal is not taken for a reply', async () => {
  const { runtime, server } = await startRuntime();
  server.setHandler('GET /stations', () => ({
    body: '<html>',
    headers: { 'content-type': 'text/html' },
  }));

  await expect(listStations(runtime.serverClient)).rejects.toMatchObject({
    code: 'response_invalid',
  });
});

test('unreadable secure storage delays the connection and signs nobody out', async () => {
  const { services } = await startRuntime();
  const readToken = jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Device is locked'));
  const { server } = await startRuntime({ services });

  readToken.mockRestore();
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.getReceivedMessages('auth')).toHaveLength(1);
});

test('a token that outlived a reinstall is erased on the first run', async () => {
  const services = createFakeServices();
  await services.secureStorage.setItem(
    'sessionToken',
    'token-of-earlier-install',
  );

  await startRuntime({ services });

  expect(services.secureStorage.items.size).toBe(0);
});

test('a token older than a week is refreshed', async () => {
  const { runtime, services, server } = await startRuntime();
  server.setHandler('POST /auth/refresh', () => ({
    body: { token: 'refreshed-token' },
  }));
  jest.setSystemTime(Date.now() + EIGHT_DAYS_MS);

  runtime.connections.remote.reconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(await services.secureStorage.getItem('sessionToken')).toBe(
    'refreshed-token',
  );
});

test("nothing of the first user's stays for a second user", async () => {
  const { runtime, services, server } = await startRuntime();
  await jest.advanceTimersByTimeAsync(30_000);
  runtime.session.end();
  server.setHandler('GET /stations', () => 'timeout');

  await runtime.session.start({
    token: 'second-token',
    user: { ...USER, id: 'user-2', email: 'second@example.com' },
  });

  expect(runtime.queryClient.getQueryData(['stations'])).toBeUndefined();
  expect(runtime.liveStore.getState().readings).toEqual({});
  expect([...services.keyValueStorage.items.values()].join()).not.toMatch(
    /Cabin|station-1|owner@/,
  );
});

test('a session that the server ends is marked as revoked', async () => {
  const { runtime, server } = await startRuntime();

  server.closeSockets(4401);

  expect(runtime.session.store.getState().wasRevoked).toBe(true);
});

test('a sign-out is not marked as revoked when the socket closes before its reply', async () => {
  const { runtime, server } = await startRuntime();
  const request = Promise.resolve().then(() => server.closeSockets(4401));

  await runtime.session.expectEnd(request);

  expect(runtime.session.store.getState()).toMatchObject({
    user: null,
    wasRevoked: false,
  });
});
