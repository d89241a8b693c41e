import { screen } from '@testing-library/react-native';

import type { FakeHost } from '../../../test/support/FakeHost';
import { createErrorResponse } from '../../../test/support/FakeHost';
import {
  advanceTime,
  pressButton,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';
import {
  joinHomeNetwork,
  openWifiSelect,
  PASSWORD,
  setWifiStatus,
} from '../../../test/support/stationSetup';
import type { WifiStatus } from '../../networking/generated/station';

async function joinWithStatus(status: WifiStatus) {
  const app = await openWifiSelect();
  setWifiStatus(app.station, status);
  await joinHomeNetwork();
  return app;
}

function expectFailure(cause: RegExp, server: FakeHost) {
  expect(screen.getByText("Couldn't join network")).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(server.getRequests('POST /stations')).toEqual([]);
}

test('shows the stage that the station reports', async () => {
  const { station } = await joinWithStatus({ state: 'joining' });
  expect(screen.getByLabelText('Joining Home: In progress')).toBeOnTheScreen();

  setWifiStatus(station, { state: 'joined' });
  await advanceTime(1_000);

  expect(
    screen.getByLabelText('Reaching Wattkeep: In progress'),
  ).toBeOnTheScreen();
});

test.each([
  ['wrong_password', /password for Home is wrong/],
  ['network_not_found', /couldn't find Home/],
  ['no_internet', /that network has no internet/],
] as const)('explains %s and claims nothing', async (error, cause) => {
  const { server } = await joinWithStatus({ state: 'failed', error });

  await advanceTime(3_000);

  expectFailure(cause, server);
});

test('keeps the typed password for Retry after a wrong password', async () => {
  await joinWithStatus({ state: 'failed', error: 'wrong_password' });

  await pressButton('Retry');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('resends the credentials on Retry after another failure', async () => {
  const { station } = await joinWithStatus({
    state: 'failed',
    error: 'no_internet',
  });
  setWifiStatus(station, { state: 'cloudConnected' });

  await pressButton('Retry');

  expect(await screen.findByText('Your station is online')).toBeOnTheScreen();
});

test('fails after 90 s without a cloud connection', async () => {
  const { server } = await joinWithStatus({ state: 'joined' });
  await advanceTime(88_000);
  expect(screen.queryByText("Couldn't join network")).toBeNull();

  await advanceTime(3_000);

  expectFailure(/within 90 seconds/, server);
});

test('counts time in the background toward the 90 s', async () => {
  const { server } = await joinWithStatus({ state: 'joining' });

  jest.setSystemTime(Date.now() + 120_000);
  await advanceTime(1_000);

  expectFailure(/within 90 seconds/, server);
});

test('reports a garbled status and claims nothing', async () => {
  const { server, station } = await joinWithStatus({ state: 'joining' });

  station.setHandler('GET /wifi/status', () => ({ body: '{"state":"clo' }));
  await advanceTime(6_000);

  expectFailure(/reply that Wattkeep couldn't read/, server);
});

test('sends no password after the phone has moved to another access point', async () => {
  const { server, station } = await openWifiSelect();
  joinAccessPoint(station, { serial: 'WK10-000002' });

  await joinHomeNetwork();

  expectFailure(/no longer on the station's Wi-Fi/, server);
  expect(station.getRequests('POST /wifi/join')).toEqual([]);
});

test('gets the result from an access point that drops for a moment', async () => {
  const { server, station } = await joinWithStatus({ state: 'joining' });
  station.setReachable(false);
  await advanceTime(5_000);

  setWifiStatus(station, { state: 'failed', error: 'wrong_password' });
  station.setReachable(true);
  await advanceTime(1_000);

  expectFailure(/password for Home is wrong/, server);
});

test('asks the server when a router answers instead of the access point', async () => {
  const { station } = await joinWithStatus({ state: 'joining' });

  for (const route of ['GET /identity', 'GET /wifi/status']) {
    station.setHandler(route, () => ({ body: '<!doctype html>' }));
  }
  await advanceTime(12_000);

  expect(screen.getByText('Your station is online')).toBeOnTheScreen();
});

test('fails at 90 s when the access point stays away and the server has not heard from the station', async () => {
  const { server, station } = await joinWithStatus({ state: 'joining' });
  server.setHandler('POST /stations', () =>
    createErrorResponse(409, 'claim_unconfirmed'),
  );
  await runEvent(() => station.setReachable(false));
  await advanceTime(85_000);
  expect(screen.getByLabelText('Joining Home: In progress')).toBeOnTheScreen();

  await advanceTime(8_000);

  expect(screen.getByText(/hasn't heard from the station/)).toBeOnTheScreen();
});

test('cancels the attempt on Back and resumes the server connection', async () => {
  const { server } = await joinWithStatus({ state: 'joining' });

  await pressButton('Back');
  await advanceTime(3_000);

  expect(screen.getByText('Choose Wi-Fi')).toBeOnTheScreen();
  expect(server.getOpenSockets()).toHaveLength(1);
  expect(server.getRequests('POST /stations')).toEqual([]);
});
