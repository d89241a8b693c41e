import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type {
  Station,
  StationClaim,
} from '../../src/networking/generated/server';
import type {
  WifiNetwork,
  WifiStatus,
} from '../../src/networking/generated/station';
import type { FakeHost } from './FakeHost';
import { createStation } from './fixtures';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { joinAccessPoint, type StartOptions } from './startRuntime';

export const HOME_NETWORK = { ssid: 'Home', rssiDbm: -42, secured: true };
export const PASSWORD = 'password123';

/** Makes the server accept claims and edits of `station-1`, and list the result. */
export function serveProfile(
  server: FakeHost,
  initialStations: Station[] = [],
) {
  let stations = initialStations;
  server.setHandler('GET /stations', () => ({ body: { stations } }));
  server.setHandler('POST /stations', ({ body }) => {
    const { name, timeZone } = body as StationClaim;
    stations = [stations[0] ?? createStation({ name, timeZone })];
    return { body: stations[0] };
  });
  server.setHandler('PATCH /stations/station-1', ({ body }) => {
    stations = [createStation({ ...stations[0], ...(body as object) })];
    return { body: stations[0] };
  });
  server.setHandler('DELETE /stations/station-1', () => {
    stations = [];
    return { status: 204 };
  });
}

export function setWifiStatus(station: FakeHost, status: WifiStatus) {
  station.setHandler('GET /wifi/status', () => ({ body: status }));
}

export function setScan(station: FakeHost, networks: WifiNetwork[]) {
  station.setHandler('GET /wifi/networks', () => ({ body: { networks } }));
}

/** Puts the phone on the access point of a station that sees Home and joins any network at once. */
export function joinSetupAccessPoint(station: FakeHost) {
  joinAccessPoint(station);
  setScan(station, [HOME_NETWORK]);
  station.setHandler('POST /wifi/join', () => ({ status: 202 }));
  setWifiStatus(station, { state: 'cloudConnected' });
}

/** Opens Add Station on an empty profile. */
export async function openAddStation(options: StartOptions = {}) {
  const app = await renderApp({
    isSignedIn: true,
    ...options,
    prepare(hosts) {
      serveProfile(hosts.server, options.stations);
      options.prepare?.(hosts);
    },
  });
  await pressButton('Add Station');
  return app;
}

export async function openWifiSelect(options: StartOptions = {}) {
  const app = await openAddStation({
    ...options,
    prepare(hosts) {
      joinSetupAccessPoint(hosts.station);
      options.prepare?.(hosts);
    },
  });
  await screen.findByText('Choose Wi-Fi');
  await advanceTime(1);
  return app;
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function joinHomeNetwork(password = PASSWORD) {
  await selectOption(/^Home/);
  await enterText('Password', password);
  await pressButton('Join');
  await advanceTime(1);
}
