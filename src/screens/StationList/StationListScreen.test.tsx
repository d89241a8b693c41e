import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import { createStation } from '../../../test/support/fixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import { Formatter } from '../../i18n/Formatter';

const VAN = createStation({
  id: 'station-2',
  serial: 'WK10-000002',
  name: 'Van',
});

function getCabinCard() {
  return screen.getByRole('button', { name: /^Cabin,/ });
}

function pullToRefresh() {
  return runEvent(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('a card', () => {
  test('reads as one sentence', async () => {
    await renderApp();

    expect(getCabinCard()).toHaveAccessibleName(
      'Cabin, Trail 1000, Remote, 60 percent, −120 watts, Empty in 5 hours 0 minutes',
    );
  });

  test('follows live telemetry', async () => {
    const { server } = await renderApp();

    await runEvent(() => server.sendTelemetry({ socPct: 61, wattsIn: 320 }));

    expect(getCabinCard()).toHaveAccessibleName(
      /61 percent, \+200 watts, Full in 2 hours/,
    );
  });

  test('counts down to the cutoff when the profile has a floor', async () => {
    await renderApp({ telemetry: { whRemaining: 320, minDischargePct: 20 } });

    expect(getCabinCard()).toHaveAccessibleName(
      /Outputs stop in 1 hour 0 minutes/,
    );
  });

  test('names a low battery in words', async () => {
    await renderApp({ telemetry: { socPct: 18 } });

    expect(getCabinCard()).toHaveAccessibleName(/Battery low/);
  });

  test('shows Offline and the last-seen time, with no estimate, after 60 s of silence', async () => {
    await renderApp();

    await advanceTime(61_000);

    expect(getCabinCard()).toHaveAccessibleName(
      'Cabin, Trail 1000, Offline, 60 percent, −120 watts, Last seen 1 min ago',
    );
  });

  test('shows no charge for a station that has never reported', async () => {
    await renderApp({ telemetry: null });

    await advanceTime(6_000);

    expect(getCabinCard()).toHaveAccessibleName(
      'Cabin, Trail 1000, Offline, No readings yet',
    );
  });

  test("is not rendered by another station's frame", async () => {
    const { server } = await renderApp({ stations: [createStation(), VAN] });
    const formatNetWatts = jest.spyOn(Formatter.prototype, 'formatNetWatts');

    await runEvent(() =>
      server.sendTelemetry({ stationId: VAN.id, wattsOut: 64 }),
    );

    expect(formatNetWatts.mock.calls).toEqual([[-64]]);
  });
});

test('counts the stations that are online', async () => {
  await renderApp({ stations: [createStation(), VAN] });

  await advanceTime(6_000);

  expect(screen.getByText('2 stations · 1 online')).toBeOnTheScreen();
});

test('a profile without stations offers Add Station', async () => {
  await renderApp({ stations: [] });

  expect(screen.getByText('No stations yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Station' })).toBeEnabled();
});

test('shows a skeleton until a slow first load times out', async () => {
  await renderApp({
    prepare: ({ server }) =>
      server.setHandler('GET /stations', () => 'timeout'),
  });
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();

  await advanceTime(10_001);

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const { server } = await renderApp({
    prepare: hosts =>
      hosts.server.setHandler('GET /stations', () =>
        createErrorResponse(503, 'service_unavailable'),
      ),
  });
  server.setHandler('GET /stations', () => ({
    body: { stations: [createStation()] },
  }));

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: /^Cabin,/ }),
  ).toBeOnTheScreen();
});

test('pull to refresh shows a station that was added elsewhere', async () => {
  const { server } = await renderApp();
  server.setHandler('GET /stations', () => ({
    body: { stations: [createStation(), VAN] },
  }));

  await pullToRefresh();

  expect(
    await screen.findByRole('button', { name: /^Van,/ }),
  ).toBeOnTheScreen();
});

test('a failed refresh keeps the cards under a banner', async () => {
  const { server } = await renderApp();
  server.setHandler('GET /stations', () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await pullToRefresh();

  expect(
    await screen.findByText("Couldn't refresh your stations"),
  ).toBeOnTheScreen();
  expect(getCabinCard()).toBeOnTheScreen();
});

test('without internet it blames the phone, not the station, and offers Direct Connect', async () => {
  const { server, services } = await renderApp();

  await runEvent(() => {
    server.setReachable(false);
    services.setNetwork({ isConnected: false, isServerReachable: false });
  });

  expect(screen.getByText('This phone has no internet')).toBeOnTheScreen();
  expect(getCabinCard()).toHaveAccessibleName(/No connection/);
  expect(
    screen.getByRole('button', { name: 'Use Direct Connect' }),
  ).toBeOnTheScreen();
});
