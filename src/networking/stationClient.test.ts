import { joinAccessPoint, startRuntime } from '../../test/support/startRuntime';
import { listStations } from './generated/server';
import { probeStation } from './stationClient';

function startOnAccessPoint() {
  return startRuntime({ prepare: ({ station }) => joinAccessPoint(station) });
}

test('sends no token to the station', async () => {
  const { runtime, station } = await startOnAccessPoint();

  await probeStation(runtime.stationClient);

  expect(station.requests.map(request => request.authorization)).toEqual([
    undefined,
  ]);
});

test('binds to Wi-Fi before a station call', async () => {
  const { runtime, services, station } = await startOnAccessPoint();
  station.setHandler('GET /binding', () => ({
    body: services.network.isBoundToWifi,
  }));

  const { data: wasBound } = await runtime.stationClient.get('/binding');

  expect(wasBound).toBe(true);
});

test('releases the binding before a server call', async () => {
  const { runtime, services, server } = await startOnAccessPoint();
  await probeStation(runtime.stationClient);
  let wasBound: boolean | undefined;
  server.setHandler('GET /stations', () => {
    wasBound = services.network.isBoundToWifi;
    return { body: { stations: [] } };
  });

  await listStations(runtime.serverClient);

  expect(wasBound).toBe(false);
});

test('releases the binding when the station does not answer', async () => {
  const { runtime, services } = await startRuntime();

  await expect(probeStation(runtime.stationClient)).rejects.toMatchObject({
    code: 'network_unreachable',
  });

  expect(services.network.isBoundToWifi).toBe(false);
});

test.each([
  ['a web page', '<!doctype html><title>Router</title>'],
  ['truncated JSON', '{"serial":"WK'],
  ['an empty body', ''],
  ['other JSON', { model: 'AX1800' }],
  [
    'a field of the wrong type',
    { serial: 7, model: 'WK-1000', firmwareVersion: '1.6.0', capacityWh: 1000 },
  ],
])('does not take %s for a station', async (_description, body) => {
  const { runtime, station } = await startOnAccessPoint();
  station.setHandler('GET /identity', () => ({ body }));

  await expect(probeStation(runtime.stationClient)).rejects.toMatchObject({
    code: 'response_invalid',
  });
});
