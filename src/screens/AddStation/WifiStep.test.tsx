import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../test/support/renderApp';
import {
  enterText,
  HOME_NETWORK,
  joinHomeNetwork,
  openWifiSelect,
  PASSWORD,
  selectOption,
  setScan,
} from '../../../test/support/stationSetup';
import type { WifiNetwork } from '../../networking/generated/station';

const UNUSUAL_SSIDS = ['Café ⚡🔋', 'Van\'s "5G"', ' lead '];

function openWithScan(networks: WifiNetwork[]) {
  return openWifiSelect({
    prepare: ({ station }) => setScan(station, networks),
  });
}

test('lists each named network of a scan, and none for an empty SSID', async () => {
  await openWithScan(
    [...UNUSUAL_SSIDS, ''].map(ssid => ({ ...HOME_NETWORK, ssid })),
  );

  expect(screen.getAllByRole('radio', { name: /signal$/ })).toHaveLength(3);
});

test.each(UNUSUAL_SSIDS)('sends the SSID "%s" back unchanged', async ssid => {
  const { station } = await openWithScan([
    { ssid, rssiDbm: -50, secured: false },
  ]);

  await selectOption(/open, strong signal$/);
  await pressButton('Join');

  expect(station.getRequests('POST /wifi/join')[0]?.body).toMatchObject({
    ssid,
    password: '',
    hidden: false,
  });
});

test('sends a password exactly as typed', async () => {
  const password = ' a&b+c%20"\\@* ';
  const { station } = await openWifiSelect();

  await joinHomeNetwork(password);

  expect(station.getRequests('POST /wifi/join')[0]?.body).toMatchObject({
    password,
  });
});

test('sends no password to an open network after one was typed for another', async () => {
  const { station } = await openWithScan([
    HOME_NETWORK,
    { ssid: 'Guest', rssiDbm: -60, secured: false },
  ]);
  await selectOption(/^Home/);
  await enterText('Password', PASSWORD);

  await selectOption(/^Guest/);
  await pressButton('Join');

  expect(station.getRequests('POST /wifi/join')[0]?.body).toMatchObject({
    ssid: 'Guest',
    password: '',
  });
});

test('joins a hidden network by its typed name', async () => {
  const { station } = await openWifiSelect();

  await selectOption('Hidden network');
  await enterText('Network name', 'Attic ');
  await enterText('Password', PASSWORD);
  await pressButton('Join');

  expect(station.getRequests('POST /wifi/join')[0]?.body).toMatchObject({
    ssid: 'Attic ',
    password: PASSWORD,
    hidden: true,
  });
});

test('names the cause when a password is too long', async () => {
  await openWifiSelect();

  await selectOption(/^Home/);
  await enterText('Password', 'é'.repeat(32));

  expect(
    screen.getByText(/Accents and emoji count as several/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('finds a new network on a rescan', async () => {
  const { station } = await openWithScan([]);
  expect(screen.getByText('No networks found')).toBeOnTheScreen();

  setScan(station, [HOME_NETWORK]);
  await pressButton('Scan again');

  expect(await screen.findByRole('radio', { name: /^Home/ })).toBeOnTheScreen();
});

test('scans once, although the server reconnects after the scan', async () => {
  const { station } = await openWifiSelect();

  await advanceTime(5_000);

  expect(station.getRequests('GET /wifi/networks')).toHaveLength(1);
});

test('reports a garbled scan', async () => {
  const { station } = await openWifiSelect({
    prepare: hosts =>
      hosts.station.setHandler('GET /wifi/networks', () => ({
        body: '{"networks":[{"ss',
      })),
  });

  await advanceTime(5_000);

  expect(
    screen.getByText(/reply that Wattkeep couldn't read/),
  ).toBeOnTheScreen();
  expect(station.getRequests('GET /wifi/networks')).toHaveLength(1);
});

test('keeps the password across a step back and forward', async () => {
  await openWifiSelect();
  await selectOption(/^Home/);
  await enterText('Password', PASSWORD);

  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});
