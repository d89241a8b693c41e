import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  pressButton,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';
import {
  joinSetupAccessPoint,
  openAddStation,
} from '../../../test/support/stationSetup';

test('continues by itself once the phone joins the access point', async () => {
  const { station } = await openAddStation();
  expect(screen.getByText("Join your station's Wi-Fi")).toBeOnTheScreen();

  joinSetupAccessPoint(station);
  await advanceTime(2_000);

  expect(screen.getByText('WK10-000001 · Connected')).toBeOnTheScreen();
});

test('probes again on a return to the app, while an earlier probe hangs', async () => {
  const { services, station } = await openAddStation({
    prepare({ station: host }) {
      host.setReachable(true);
      host.setHandler('GET /identity', () => 'timeout');
    },
  });
  await runEvent(() => services.setForeground(false));

  joinSetupAccessPoint(station);
  await runEvent(() => services.setForeground(true));

  expect(screen.getByText('Choose Wi-Fi')).toBeOnTheScreen();
});

test('keeps the instructions when a home router answers at the station address', async () => {
  await openAddStation({
    prepare({ station }) {
      station.setReachable(true);
      station.setHandler('GET /identity', () => ({ body: '<!doctype html>' }));
    },
  });

  expect(
    await screen.findByText("That didn't answer like a station"),
  ).toBeOnTheScreen();
  expect(screen.getByText("Join your station's Wi-Fi")).toBeOnTheScreen();
});

test('refuses an unsupported model', async () => {
  const { station } = await openAddStation({
    prepare: hosts => joinAccessPoint(hosts.station, { model: 'WK-200' }),
  });

  expect(
    await screen.findByText("This model isn't supported"),
  ).toBeOnTheScreen();
  expect(station.getRequests('GET /wifi/networks')).toEqual([]);
});

test('calls no station on iOS before the local network explanation', async () => {
  const { station } = await openAddStation({
    services: createFakeServices({ platform: 'ios' }),
    prepare: hosts => joinSetupAccessPoint(hosts.station),
  });

  expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
  expect(station.requests).toEqual([]);
});

test('stops probing and releases the binding on exit', async () => {
  const { services, station } = await openAddStation({
    prepare: hosts => joinAccessPoint(hosts.station, { model: 'WK-200' }),
  });

  await pressButton('Back');
  const requestCount = station.requests.length;
  await advanceTime(5_000);

  expect(station.requests).toHaveLength(requestCount);
  expect(services.network.isBoundToWifi).toBe(false);
});
