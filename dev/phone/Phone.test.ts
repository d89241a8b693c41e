import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { SimulatedStation } from '../simulator/SimulatedStation';
import { startHomeRouter } from './homeRouter';
import { Phone } from './Phone';

const SERIAL = 'WK1500-1';
const ON_ACCESS_POINT = {
  wifi: { type: 'accessPoint', serial: SERIAL },
} as const;

let webServer: Awaited<ReturnType<typeof startHomeRouter>>;
let station: SimulatedStation;
let phone: Phone;

beforeEach(async () => {
  webServer = await startHomeRouter();
  station = await SimulatedStation.start(
    {
      serial: SERIAL,
      secret: '',
      model: 'WK-1500',
      label: '',
      firmwareVersion: '1.6.0',
      hasWifi: false,
    },
    {
      serverUrl: webServer.url,
      firmwarePublicKey: generateKeyPairSync('ed25519').publicKey,
    },
  );
  phone = await Phone.start(
    { id: 'a' },
    {
      serverUrl: webServer.url,
      routerUrl: webServer.url,
      findStationUrl: () => station.localUrl,
    },
  );
});

afterEach(() => Promise.all([phone.stop(), station.stop(), webServer.close()]));

function isAnswering(url: string) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

async function openStationSocket() {
  phone.updateSettings({ ...ON_ACCESS_POINT, isBoundToWifi: true });
  const socket = new WebSocket(`${phone.getState().stationUrl}/ws`);
  await once(socket, 'message');
  return socket;
}

test.each([
  ['on home Wi-Fi', {}, { server: true, station: false }],
  [
    'unbound on the access point with mobile data',
    ON_ACCESS_POINT,
    { server: true, station: false },
  ],
  [
    'bound to the access point',
    { ...ON_ACCESS_POINT, isBoundToWifi: true },
    { server: false, station: true },
  ],
  [
    'on the access point without mobile data',
    { ...ON_ACCESS_POINT, hasMobileData: false },
    { server: false, station: true },
  ],
  [
    'on the access point on iOS',
    { ...ON_ACCESS_POINT, platform: 'ios' },
    { server: true, station: true },
  ],
  [
    'in the background',
    { isForeground: false },
    { server: false, station: false },
  ],
  [
    'in the background with a foreground service',
    { isForeground: false, hasForegroundService: true },
    { server: true, station: false },
  ],
] as const)(
  'a phone %s reaches what a real one would',
  async (_name, settings, expected) => {
    phone.updateSettings(settings);
    const { serverUrl, stationUrl } = phone.getState();

    expect({
      server: await isAnswering(serverUrl),
      station: await isAnswering(`${stationUrl}/identity`),
    }).toEqual(expected);
  },
);

test('leaving the access point cuts an open socket', async () => {
  const socket = await openStationSocket();

  phone.updateSettings({ wifi: { type: 'home' } });

  expect((await once(socket, 'close'))[0]).toBe(1006);
});

test('an access point that goes down cuts an open socket and refuses requests', async () => {
  const socket = await openStationSocket();

  station.core.setBehavior({ isAccessPointDown: true });

  expect((await once(socket, 'close'))[0]).toBe(1006);
  expect(await isAnswering(`${phone.getState().stationUrl}/identity`)).toBe(
    false,
  );
});

test('binding to Wi-Fi is not reported as a network change', () => {
  phone.updateSettings(ON_ACCESS_POINT);
  const { networkKey } = phone.getState();

  phone.updateSettings({ isBoundToWifi: true });

  expect(phone.getState().networkKey).toBe(networkKey);
});
