import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import {
  joinAccessPoint,
  type StartOptions,
} from '../../../test/support/startRuntime';

async function openDirectConnect(options: StartOptions = {}) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await pressButton('Use Direct Connect');
  return app;
}

function openOnAccessPoint(options: StartOptions = {}) {
  return openDirectConnect({
    ...options,
    prepare: ({ station }) => joinAccessPoint(station),
  });
}

test('opens the Wi-Fi settings from the instructions', async () => {
  const { services } = await openDirectConnect();

  await pressButton('Open Wi-Fi settings');

  expect(services.systemSettings.openedLinks).toEqual(['wifi']);
});

test('opens a live Dashboard once the phone joins the access point', async () => {
  const { station } = await openDirectConnect();

  joinAccessPoint(station);
  await advanceTime(4_000);

  expect(screen.getByText('Direct · Live')).toBeOnTheScreen();
});

test('calls no station on iOS before the local network explanation', async () => {
  const { station } = await openOnAccessPoint({
    services: createFakeServices({ platform: 'ios' }),
  });
  expect(station.requests).toEqual([]);

  await pressButton('Continue');

  expect(await screen.findByText('Direct · Live')).toBeOnTheScreen();
});

test('explains the local network permission only once', async () => {
  await openDirectConnect({
    services: createFakeServices({ platform: 'ios' }),
  });
  await pressButton('Continue');
  await pressButton('Back');

  await pressButton('Use Direct Connect');

  expect(screen.getByText("Join your station's Wi-Fi")).toBeOnTheScreen();
});

test('offers the permission remedy beside the Wi-Fi steps on iOS', async () => {
  const { services } = await openDirectConnect({
    services: createFakeServices({ platform: 'ios' }),
  });
  await pressButton('Continue');

  await pressButton(/Turn on Local Network/);

  expect(screen.getByText(/tap Wi-Fi/)).toBeOnTheScreen();
  expect(services.systemSettings.openedLinks).toEqual(['app']);
});

test('refuses an unsupported model until the phone leaves its access point', async () => {
  const { station } = await openDirectConnect({
    prepare: hosts => joinAccessPoint(hosts.station, { model: 'WK-200' }),
  });
  expect(screen.getByText("This model isn't supported")).toBeOnTheScreen();

  station.setReachable(false);
  await advanceTime(4_000);

  expect(screen.getByText("Join your station's Wi-Fi")).toBeOnTheScreen();
});

test('stops probing when the user leaves before a station is found', async () => {
  const { station } = await openDirectConnect();
  await pressButton('Back');

  joinAccessPoint(station);
  await advanceTime(10_000);

  expect(station.requests).toEqual([]);
});

test('ends direct mode when a signed-out user leaves the Dashboard', async () => {
  const { services, station } = await openOnAccessPoint();
  await screen.findByText('Direct · Live');

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Email me a code' }),
  ).toBeOnTheScreen();
  expect(station.getOpenSockets()).toEqual([]);
  expect(services.network.isBoundToWifi).toBe(false);
});

test('keeps one card, with the Direct badge, for a station on the profile', async () => {
  await openOnAccessPoint({ isSignedIn: true });
  await screen.findByText('Direct · Live');

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: /Trail 1000/ }),
  ).toHaveAccessibleName(/^Cabin.*Direct/);
});

test('resumes the server connection when the user leaves a station that is not on the profile', async () => {
  const { server } = await openDirectConnect({
    isSignedIn: true,
    prepare: ({ station }) =>
      joinAccessPoint(station, { serial: 'WK10-000002' }),
  });
  await screen.findByText('Direct · Live');

  await pressButton('Back');

  expect(server.getOpenSockets()).toHaveLength(1);
});

test('keeps the Dashboard open, but not live, while the access point is lost', async () => {
  const { station } = await openOnAccessPoint();
  await screen.findByText('Direct · Live');

  await runEvent(() => station.setReachable(false));
  await advanceTime(10_000);

  expect(screen.getByRole('heading', { name: 'Trail 1000' })).toBeOnTheScreen();
  expect(screen.queryByText('Direct · Live')).toBeNull();
});
