import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';

const PUT_RULES = 'PUT /stations/station-1/alerts';
const DEFAULT_RULES = [
  { type: 'lowCharge', enabled: true, threshold: 20 },
  { type: 'timeToEmpty', enabled: false, threshold: 60 },
  { type: 'full', enabled: true, threshold: null },
  { type: 'highUse', enabled: false, threshold: 960 },
  { type: 'criticalTemperature', enabled: true, threshold: null },
  { type: 'outage', enabled: false, threshold: null },
  { type: 'offline', enabled: false, threshold: null },
];

function createRulesResponse(updates = []) {
  return {
    body: {
      rules: DEFAULT_RULES.map(rule => ({
        ...rule,
        ...updates.find(({ type }) => type === rule.type),
      })),
    },
  };
}

async function openAlertSettings(services = createFakeServices()) {
  const app = await renderApp({ services, isSignedIn: true });
  app.server.setHandler('GET /stations/station-1/alerts', () =>
    createRulesResponse(),
  );
  app.server.setHandler(PUT_RULES, ({ body }) =>
    createRulesResponse(body.rules),
  );
  await pressButton(/^Cabin/);
  await pressButton('Alerts');
  await screen.findByRole('switch', { name: 'Low charge' });
  return app;
}

function getLowChargeField() {
  return screen.getByLabelText('Charge at or below');
}

function typeLowCharge(text) {
  return runEvent(() => fireEvent.changeText(getLowChargeField(), text));
}

async function pressSwitch(name) {
  await userEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

test('Save sends only the edited rule', async () => {
  const { server } = await openAlertSettings();

  await typeLowCharge(' 35 %');
  await pressButton('Save');

  expect(server.getRequests(PUT_RULES).map(request => request.body)).toEqual([
    { rules: [{ type: 'lowCharge', enabled: true, threshold: 35 }] },
  ]);
});

test('after a save the form shows the stored value and has nothing to save', async () => {
  await openAlertSettings();

  await typeLowCharge('35,0');
  await pressButton('Save');

  expect(getLowChargeField()).toHaveDisplayValue('35');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a threshold out of range is explained and not sent', async () => {
  const { server } = await openAlertSettings();

  await typeLowCharge('120');
  await pressButton('Save');

  expect(
    screen.getByText('Enter a whole number from 1 to 99.'),
  ).toBeOnTheScreen();
  expect(server.getRequests(PUT_RULES)).toEqual([]);
});

test('a failed save names the cause and keeps the edit', async () => {
  const { server } = await openAlertSettings();
  server.setHandler(PUT_RULES, () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await typeLowCharge('35');
  await pressButton('Save');

  expect(screen.getByText(/unavailable for a moment/)).toBeOnTheScreen();
  expect(getLowChargeField()).toHaveDisplayValue('35');
});

test("another phone's change arrives without replacing an edit", async () => {
  const { server } = await openAlertSettings();
  await typeLowCharge('35');
  server.setHandler('GET /stations/station-1/alerts', () =>
    createRulesResponse([{ type: 'full', enabled: false }]),
  );

  await runEvent(() => server.sendMessage({ type: 'stationsChanged' }));

  expect(
    screen.getByRole('switch', { name: 'Fully charged' }),
  ).not.toBeChecked();
  expect(getLowChargeField()).toHaveDisplayValue('35');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('enabling the power cut alert enables the offline alert', async () => {
  await openAlertSettings();

  await pressSwitch('Power cut');

  expect(screen.getByRole('switch', { name: 'Station offline' })).toBeChecked();
});

test('the email switch is saved to the account', async () => {
  const { server } = await openAlertSettings();
  server.setHandler('PATCH /me', () => ({ body: {} }));

  await pressSwitch('Email as a backup');
  await pressButton('Save');

  expect(server.getRequests('PATCH /me')).toMatchObject([
    { body: { emailAlertsEnabled: false } },
  ]);
});

test('leaving with an unsaved edit asks first', async () => {
  await openAlertSettings();
  await typeLowCharge('35');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getLowChargeField()).toHaveDisplayValue('35');
});

test('an edit survives the background while Direct Connect is looking for a lost access point', async () => {
  const { runtime, services, station } = await openAlertSettings();
  await advanceTime(61_000);
  joinAccessPoint(station);
  await runEvent(() => runtime.connections.direct.start());
  await runEvent(() => station.setReachable(false));
  await advanceTime(10_000);
  await typeLowCharge('35');

  await runEvent(() => services.setForeground(false));
  await runEvent(() => services.setForeground(true));

  expect(getLowChargeField()).toHaveDisplayValue('35');
});

test('a denied permission shows a banner that opens system settings', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  await openAlertSettings(services);

  await pressButton('Open settings');

  expect(services.systemSettings.openedLinks).toEqual(['notifications']);
});

test('an iPhone is told that alerts come by email while the app is closed', async () => {
  await openAlertSettings(createFakeServices({ platform: 'ios' }));

  expect(screen.getByText(/an iPhone gets alerts by email/)).toBeOnTheScreen();
});
