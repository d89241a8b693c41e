import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import { createFakeServices } from '../../../test/support/fakeServices';
import { createStation } from '../../../test/support/fixtures';
import { createHistory } from '../../../test/support/historyFixtures';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';
import type { Station } from '../../networking/generated/server';

const HISTORY_ROUTE = 'GET /stations/station-1/history';
const EXPORT_ROUTE = `${HISTORY_ROUTE}/export`;

function createDay(date: string, energy: Record<number, [number, number]>) {
  return createHistory({ period: 'day', start: `${date}T00:00:00Z`, energy });
}

const TODAY = createDay('2027-01-10', { 0: [0, 0], 2: [1200, 80] });

async function openHistory({
  history = TODAY,
  station = {} as Partial<Station>,
  phoneTimeZone = 'UTC',
} = {}) {
  jest.setSystemTime(Date.parse('2027-01-10T02:30:00Z'));
  const app = await renderApp({
    isSignedIn: true,
    services: createFakeServices({ getTimeZone: () => phoneTimeZone }),
    stations: [
      createStation({
        historySupported: true,
        historyMinFirmwareVersion: '1.5.0',
        ...station,
      }),
    ],
  });
  app.server.setHandler(HISTORY_ROUTE, ({ params }) => ({
    body: params.date ? createDay(params.date, { 5: [7, 9] }) : history,
  }));
  await pressButton(/Cabin/);
  await pressButton('History');
  return app;
}

test('shows the totals in Wh or kWh as fits', async () => {
  await openHistory();

  expect(screen.getByLabelText('Energy in: 1.2 kilowatt-hours')).toBeVisible();
  expect(screen.getByLabelText('Energy out: 80 watt-hours')).toBeVisible();
});

test('draws zero as a bar, no data as a dash and the future as nothing', async () => {
  await openHistory();

  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  expect(screen.getAllByTestId('energy-bar')).toHaveLength(2);
  expect(screen.getAllByTestId('no-data-dash')).toHaveLength(1);
});

test('a screen reader steps through the bars', async () => {
  await openHistory();
  const chart = screen.getByRole('adjustable', { name: 'Energy in and out' });

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(chart).toHaveAccessibilityValue({ text: /^1:00\sAM.*: No data$/ });
});

test('lists the bars as text on request', async () => {
  await openHistory();

  await pressButton('Show as a list');

  expect(screen.getByText('0 Wh in, 0 Wh out')).toBeVisible();
  expect(screen.getByText('No data')).toBeVisible();
  expect(screen.getByText('1.2 kWh in, 80 Wh out')).toBeVisible();
});

test.each(['Europe/Berlin', 'Asia/Tokyo'])(
  "a phone in %s asks for the station's today and shows the station's hours",
  async phoneTimeZone => {
    const { server } = await openHistory({ phoneTimeZone });

    expect(server.getRequests(HISTORY_ROUTE)[0]?.params).toEqual({
      period: 'day',
    });
    expect(screen.getByText('2:00 AM – 3:00 AM')).toBeVisible();
    expect(screen.getByText(/station's time zone, UTC/)).toBeVisible();
  },
);

test('a tab keeps the date that the user stepped to', async () => {
  const { server } = await openHistory();
  await pressButton('Previous day');

  await userEvent.press(screen.getByRole('tab', { name: 'Week' }));
  await advanceTime();

  expect(server.getRequests(HISTORY_ROUTE).pop()?.params).toEqual({
    period: 'week',
    date: '2027-01-09',
  });
});

test('there is no period after the current one', async () => {
  await openHistory();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test("refreshes today's figures while open", async () => {
  const { server } = await openHistory();
  server.setHandler(HISTORY_ROUTE, () => ({
    body: createDay('2027-01-10', { 2: [1200, 95] }),
  }));

  await advanceTime(15_100);

  expect(screen.getByLabelText('Energy out: 95 watt-hours')).toBeVisible();
});

test('does not poll a past period', async () => {
  const { server } = await openHistory();
  await pressButton('Previous day');
  const requestCount = server.getRequests(HISTORY_ROUTE).length;

  await advanceTime(16_000);

  expect(server.getRequests(HISTORY_ROUTE)).toHaveLength(requestCount);
});

test('keeps the figures under a banner when a refresh fails', async () => {
  const { server } = await openHistory();
  server.setHandler(HISTORY_ROUTE, () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await advanceTime(15_100);

  expect(screen.getByText("Couldn't refresh these figures")).toBeVisible();
  expect(screen.getByLabelText('Energy out: 80 watt-hours')).toBeVisible();
});

test('a period that times out offers a Retry that loads it', async () => {
  const { server } = await openHistory();
  server.setHandler(HISTORY_ROUTE, () => 'timeout');
  await pressButton('Previous day');
  await advanceTime(10_100);
  server.setHandler(HISTORY_ROUTE, () => ({
    body: createDay('2027-01-09', { 5: [7, 9] }),
  }));

  await pressButton('Retry');

  expect(await screen.findByText('Yesterday')).toBeVisible();
});

test('shows "No history yet" and no export without data', async () => {
  await openHistory({ history: createDay('2027-01-10', {}) });

  expect(screen.getByText('No history yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});

test('exports the period on screen through the share sheet', async () => {
  const { server, services } = await openHistory({
    history: createHistory({ energy: { 0: [1, 2] } }),
  });
  server.setHandler(EXPORT_ROUTE, ({ params }) => ({
    body: `${params.startDate},${params.endDate}\r\n`,
  }));

  await pressButton('Export CSV');

  expect(services.sharing.sharedFiles).toEqual([
    {
      fileName: 'wattkeep_WK10-000001_2027-01-04_2027-01-10.csv',
      mimeType: 'text/csv',
      content: '2027-01-04,2027-01-10\r\n',
    },
  ]);
});

test('a failed export shares nothing and says why', async () => {
  const { server, services } = await openHistory();
  server.setHandler(EXPORT_ROUTE, () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await pressButton('Export CSV');

  expect(screen.getByText(/Couldn't export.*unavailable/)).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('old firmware gets the requirement and the installed version', async () => {
  await openHistory({
    station: { historySupported: false, firmwareVersion: '1.4.2' },
  });

  expect(screen.getByText('Requires firmware 1.5.0 or newer')).toBeVisible();
  expect(screen.getByText(/Cabin runs firmware 1\.4\.2/)).toBeVisible();
});

test('an older model learns that no update adds history', async () => {
  await openHistory({
    station: { historySupported: false, historyMinFirmwareVersion: null },
  });

  expect(screen.getByText(/Trail 1000.*no update will add it/)).toBeVisible();
});

test('is unavailable in direct mode', async () => {
  const { runtime, station } = await openHistory();
  joinAccessPoint(station);

  await runEvent(() => runtime.connections.direct.start());

  expect(screen.getByText(/History isn't available/)).toBeVisible();
});

test('returns after Leave Direct Connect', async () => {
  const { runtime, station } = await openHistory();
  joinAccessPoint(station);
  await runEvent(() => runtime.connections.direct.start());

  await pressButton('Leave Direct Connect');

  expect(await screen.findByRole('tab', { name: 'Day' })).toBeVisible();
});
