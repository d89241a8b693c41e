import { screen } from '@testing-library/react-native';

import { openDashboard } from '../../../test/support/openDashboard';
import { advanceTime, runEvent } from '../../../test/support/renderApp';
import { Formatter } from '../../i18n/Formatter';

const CONSERVATIVE = {
  profileId: 'conservative',
  maxChargePct: 80,
  minDischargePct: 20,
} as const;

afterEach(() => jest.restoreAllMocks());

describe('readings', () => {
  test('shows charge, power and temperature', async () => {
    await openDashboard({ telemetry: { wattsIn: 312, inputSource: 'solar' } });

    expect(screen.getByLabelText('Charge: 60 percent')).toHaveTextContent(
      '60 %',
    );
    expect(screen.getByLabelText('In: 312 watts')).toBeOnTheScreen();
    expect(screen.getByLabelText('Out: 120 watts')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Battery temp: 25 degrees Celsius'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Charging · Solar')).toBeOnTheScreen();
  });

  test('shows 0 % for a battery that runs empty', async () => {
    const { server } = await openDashboard({ telemetry: { socPct: 2 } });

    await runEvent(() =>
      [1, 0].forEach(socPct => server.sendTelemetry({ socPct })),
    );

    expect(screen.getByLabelText('Charge: 0 percent')).toHaveTextContent('0 %');
  });

  test.each([
    [-7, '−7 °C'],
    [null, '—'],
  ])('shows tempC %s as %s', async (tempC, expected) => {
    await openDashboard({ telemetry: { tempC } });

    expect(screen.getByLabelText(/^Battery temp/)).toHaveTextContent(
      `Battery temp${expected}`,
    );
  });

  test.each([
    [45, 'Battery hot'],
    [55, 'Battery overheating'],
  ])('names %d °C in words', async (tempC, expected) => {
    await openDashboard({ telemetry: { tempC } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('gives no warning at 44 °C', async () => {
    await openDashboard({ telemetry: { tempC: 44 } });

    expect(screen.queryByText(/^Battery (hot|overheating)/)).toBeNull();
  });

  test('shows the profile that another phone chose', async () => {
    const { server } = await openDashboard();

    await runEvent(() => server.sendTelemetry(CONSERVATIVE));

    expect(
      screen.getByRole('button', {
        name: 'Charging profile: Conservative, 20–80 %',
      }),
    ).toBeOnTheScreen();
  });

  test('a frame that changes only the temperature renders no other reading', async () => {
    const { server } = await openDashboard();
    const formatQuantity = jest.spyOn(Formatter.prototype, 'formatQuantity');

    await runEvent(() => server.sendTelemetry({ tempC: 26 }));

    expect(formatQuantity.mock.calls).toEqual([[26, 'celsius']]);
  });
});

describe('estimates', () => {
  test.each([
    ['Time to empty', '5 h 0 m', { whRemaining: 600, wattsOut: 120 }],
    ['Time to empty', '—', { wattsIn: 100, wattsOut: 105 }],
    ['Time to empty', '>99 h', { wattsIn: 100, wattsOut: 106 }],
    ['Time to empty', '2 h 0 m', { whRemaining: 599, wattsOut: 300 }],
    ['Time to full', '1 h 0 m', { ...CONSERVATIVE, wattsIn: 200, wattsOut: 0 }],
    [
      'Time to full',
      '—',
      { ...CONSERVATIVE, whRemaining: 900, wattsIn: 50, wattsOut: 0 },
    ],
  ])('%s reads %s for %j', async (label, expected, telemetry) => {
    await openDashboard({ telemetry });

    expect(screen.getByLabelText(new RegExp(`^${label}:`))).toHaveTextContent(
      label + expected,
    );
  });

  test('a discharge floor adds the time until the outputs stop', async () => {
    await openDashboard({
      telemetry: { ...CONSERVATIVE, whRemaining: 300, wattsOut: 100 },
    });

    expect(screen.getByText('3 h 0 m')).toBeOnTheScreen();
    expect(screen.getByText('Outputs stop in 1 h 0 m')).toBeOnTheScreen();
  });
});

describe('values that are not live', () => {
  test('60 s of silence shows Offline with the last-seen time', async () => {
    await openDashboard();
    await advanceTime(58_000);
    expect(screen.getByText('Remote · Live')).toBeOnTheScreen();

    await advanceTime(3_000);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Last seen 1 min ago')).toBeOnTheScreen();
  });

  test('an offline station keeps its last charge and loses its estimate and controls', async () => {
    await openDashboard({
      prepare: ({ server }) => server.sendTelemetry({}, 7_200_000),
    });

    expect(screen.getByLabelText('Charge: 60 percent')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Time to empty: unavailable'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'AC' })).toBeDisabled();
    expect(
      screen.getByText(
        'Last seen 2 h ago. Controls return when it reconnects.',
      ),
    ).toBeOnTheScreen();
  });

  test.each(['2036-01-01T00:00:00Z', '1970-01-01T00:00:00Z'])(
    'a frame stamped %s is live',
    async ts => {
      await openDashboard({ telemetry: { ts } });

      expect(screen.getByText('Remote · Live')).toBeOnTheScreen();
    },
  );

  test('a lost server is not called an offline station', async () => {
    const { server } = await openDashboard();

    await runEvent(() => server.setReachable(false));
    await advanceTime(61_000);

    expect(screen.getByText("Can't reach Wattkeep")).toBeOnTheScreen();
    expect(screen.queryByText(/offline/i)).toBeNull();
  });

  test('a firmware reboot is shown as updating, not as Offline', async () => {
    const { server } = await openDashboard();
    const job = {
      id: 'job-1',
      stationId: 'station-1',
      version: '1.7.0',
      state: 'rebooting',
      progressPct: 95,
      error: null,
      updatedAt: new Date().toISOString(),
    } as const;

    await runEvent(() => server.sendMessage({ type: 'firmware', job }));
    await advanceTime(61_000);

    expect(screen.getByText('Updating')).toBeOnTheScreen();
    expect(screen.queryByText(/offline/i)).toBeNull();
  });

  test('a station that has never reported shows no reading', async () => {
    await openDashboard({ telemetry: null });
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();

    await advanceTime(6_000);

    expect(
      screen.getByText('Readings appear once the station connects'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Charge:/)).toBeNull();
  });
});
