import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  type FakeHost,
} from '../../../test/support/FakeHost';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/support/fakeServices';
import { createStation } from '../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import {
  enterText,
  joinHomeNetwork,
  openWifiSelect,
  serveProfile,
} from '../../../test/support/stationSetup';

async function joinWithoutInternet() {
  const app = await openWifiSelect();
  await runEvent(() => app.server.setReachable(false));
  await joinHomeNetwork();
  return app;
}

/** Starts the app again 10 minutes later, long after the join deadline. */
function restartApp(
  services: FakeServices,
  prepareServer: (server: FakeHost) => void,
) {
  const restartTime = Date.now() + 600_000;
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(restartTime);
  return renderApp({
    services,
    stations: [],
    prepare: ({ server }) => prepareServer(server),
  });
}

test('claims with the secret that the station received, the model name and the time zone of the phone', async () => {
  const services = createFakeServices({ getTimeZone: () => 'Asia/Kolkata' });
  const { server, station } = await openWifiSelect({ services });

  await joinHomeNetwork();

  const { claimSecret } = station.getRequests('POST /wifi/join')[0]?.body as {
    claimSecret: string;
  };
  expect(server.getRequests('POST /stations').map(({ body }) => body)).toEqual([
    {
      serial: 'WK10-000001',
      claimSecret,
      name: 'Trail 1000',
      timeZone: 'Asia/Kolkata',
    },
  ]);
});

test('opens the Dashboard under the trimmed name', async () => {
  const { server } = await openWifiSelect();
  await joinHomeNetwork();

  await enterText('Station name', ' Van 🚐 ');
  await pressButton('Open Dashboard');

  expect(
    await screen.findByRole('heading', { name: 'Van 🚐' }),
  ).toBeOnTheScreen();
  expect(server.getRequests('PATCH /stations/station-1')[0]?.body).toEqual({
    name: 'Van 🚐',
  });
});

test('offers the Dashboard when the name cannot be saved', async () => {
  const { server } = await openWifiSelect();
  await joinHomeNetwork();
  server.setHandler('PATCH /stations/station-1', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await enterText('Station name', 'Van');
  await pressButton('Open Dashboard');

  await pressButton('Name it later');

  expect(screen.getByRole('heading', { name: 'Trail 1000' })).toBeOnTheScreen();
});

test('keeps the name of a station that its owner moves to a new router', async () => {
  await openWifiSelect({ stations: [createStation()] });

  await joinHomeNetwork();

  expect(await screen.findByText('Cabin is online')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Station name')).toBeNull();
});

test('tells a guest that the station belongs to another account, and what to do', async () => {
  const { server } = await openWifiSelect();
  server.setHandler('POST /stations', () =>
    createErrorResponse(409, 'station_owned'),
  );

  await joinHomeNetwork();

  expect(
    screen.getByText('This station belongs to another account'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Ask its owner to remove it/)).toBeOnTheScreen();
});

test('repeats a claim that the server failed to answer', async () => {
  const { server } = await openWifiSelect();
  server.setHandler('POST /stations', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await joinHomeNetwork();

  serveProfile(server);
  await advanceTime(2_100);

  expect(screen.getByText('Your station is online')).toBeOnTheScreen();
});

test('finishes when a phone without internet returns to its own network after the 90 s', async () => {
  const { services, server } = await joinWithoutInternet();
  expect(screen.getByText('Get your phone back online')).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + 600_000);

  server.setReachable(true);
  await runEvent(() => services.setNetwork({ isServerReachable: true }));

  expect(await screen.findByText('Your station is online')).toBeOnTheScreen();
});

test('shows a pending claim on Station List', async () => {
  await joinWithoutInternet();

  await pressButton('Finish later');

  expect(screen.getByText('Finishing setup of Trail 1000')).toBeOnTheScreen();
});

test('finishes a pending claim after a restart', async () => {
  const { services } = await joinWithoutInternet();

  await restartApp(services, serveProfile);

  expect(
    await screen.findByRole('button', { name: /^Trail 1000/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Finishing setup/)).toBeNull();
});

test('reports a claim that the server refuses after a restart until it is dismissed', async () => {
  const { services } = await joinWithoutInternet();
  await restartApp(services, server =>
    server.setHandler('POST /stations', () =>
      createErrorResponse(409, 'claim_unconfirmed'),
    ),
  );
  expect(
    await screen.findByText("Couldn't set up Trail 1000"),
  ).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText("Couldn't set up Trail 1000")).toBeNull();
});

test('never stores the Wi-Fi password', async () => {
  const { services } = await joinWithoutInternet();

  const storedText = [...services.keyValueStorage.items.values()].join();

  expect(storedText).toContain('claimSecret');
  expect(storedText).not.toContain('password123');
});

test('erases a pending claim at sign-out', async () => {
  const { runtime, services } = await joinWithoutInternet();

  await runEvent(() => runtime.session.end());

  expect(services.keyValueStorage.items.get('pendingClaims')).not.toContain(
    'claimSecret',
  );
});
