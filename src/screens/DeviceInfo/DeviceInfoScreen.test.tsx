import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import { createStation } from '../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';
import {
  enterText,
  joinHomeNetwork,
  joinSetupAccessPoint,
  selectOption,
  serveProfile,
} from '../../../test/support/stationSetup';

async function openDeviceInfo() {
  const app = await renderApp({
    prepare: ({ server }) => serveProfile(server, [createStation()]),
  });
  await pressButton(/^Cabin/);
  await pressButton('Device Info');
  return app;
}

async function openDeviceInfoDirectly(isSignedIn: boolean) {
  await renderApp({
    isSignedIn,
    prepare: ({ station }) => joinAccessPoint(station),
  });
  await pressButton('Use Direct Connect');
  await pressButton('Device Info');
}

test('shows the identity and the network details of a remote station', async () => {
  await openDeviceInfo();

  const values = [
    'Trail 1000 (WK-1000)',
    'WK10-000001',
    '1.6.0',
    /^just now$/i,
    'Home',
    '−52 dBm · Strong',
    '127.0.0.2',
    '02:00:00:00:00:01',
  ];
  for (const value of values) {
    expect(screen.getByText(value)).toBeOnTheScreen();
  }
});

test('hides the network details when the station goes offline', async () => {
  await openDeviceInfo();

  await advanceTime(61_000);

  expect(screen.queryByText('IP address')).toBeNull();
});

test('shows the date and time at which an offline station was last seen', async () => {
  jest.setSystemTime(new Date(2026, 2, 8, 14, 5));
  await openDeviceInfo();

  await advanceTime(61_000);

  expect(screen.getByText(/^Mar 8, 2026, 2:05\sPM$/)).toBeOnTheScreen();
});

test('shows the identity and no profile action when signed out', async () => {
  await openDeviceInfoDirectly(false);

  expect(screen.getByText('WK10-000001')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Rename|Remove|Add to profile/ }),
  ).toBeNull();
});

test('hides the network details and disables server actions in direct mode', async () => {
  await openDeviceInfoDirectly(true);

  expect(screen.queryByText('IP address')).toBeNull();
  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
});

test('leaves direct mode from the banner that asks for it', async () => {
  await openDeviceInfoDirectly(true);

  await pressButton('Leave Direct Connect');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeEnabled();
});

test('renames the station', async () => {
  await openDeviceInfo();
  await pressButton('Rename');

  await enterText('Station name', 'Van');
  await pressButton('Save');

  expect(await screen.findByText('Van · Remote')).toBeOnTheScreen();
});

test('refuses a name of 33 characters', async () => {
  const { server } = await openDeviceInfo();
  await pressButton('Rename');

  await enterText('Station name', 'a'.repeat(33));
  await pressButton('Save');

  expect(screen.getByText('Use 32 characters or fewer.')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /stations/station-1')).toEqual([]);
});

test('keeps the typed name when the save fails', async () => {
  const { server } = await openDeviceInfo();
  server.setHandler('PATCH /stations/station-1', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await pressButton('Rename');

  await enterText('Station name', 'Van');
  await pressButton('Save');

  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Station name')).toHaveDisplayValue('Van');
});

test('changes the time zone to a search result', async () => {
  await openDeviceInfo();
  await pressButton(/^Time zone/);

  await enterText('City or country', 'mumbai');
  await selectOption(/Kolkata/);

  expect(
    await screen.findByRole('button', { name: 'Asia / Kolkata' }),
  ).toBeOnTheScreen();
});

test('removes nothing when the confirmation is canceled', async () => {
  const { server } = await openDeviceInfo();
  await pressButton('Remove from profile');
  expect(
    screen.getByText(/alert rules and energy history are deleted/),
  ).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(server.getRequests('DELETE /stations/station-1')).toEqual([]);
});

test('stays on the confirmation when the removal fails', async () => {
  const { server } = await openDeviceInfo();
  await pressButton('Remove from profile');
  await runEvent(() => server.setReachable(false));

  await pressButton('Remove');

  expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
});

test('returns to Station List when another phone has removed the station first', async () => {
  const { server } = await openDeviceInfo();
  serveProfile(server, []);
  server.setHandler('DELETE /stations/station-1', () =>
    createErrorResponse(404, 'not_found'),
  );
  await pressButton('Remove from profile');

  await pressButton('Remove');

  expect(await screen.findByText('No stations yet')).toBeOnTheScreen();
});

test('refuses another station in a change of Wi-Fi network', async () => {
  const { station } = await openDeviceInfo();
  joinAccessPoint(station, { serial: 'WK10-000002' });

  await pressButton('Change Wi-Fi network');

  expect(
    await screen.findByText('This is a different station'),
  ).toBeOnTheScreen();
});

test('changes the Wi-Fi network of a station that is connected directly', async () => {
  await renderApp({
    prepare({ server, station }) {
      serveProfile(server, [createStation()]);
      joinSetupAccessPoint(station);
    },
  });
  await pressButton('Use Direct Connect');
  await pressButton('Device Info');
  await pressButton('Change Wi-Fi network');

  await joinHomeNetwork();

  expect(await screen.findByText('Cabin is online')).toBeOnTheScreen();
});
