import { screen, userEvent } from '@testing-library/react-native';

import type { FakeHost } from '../../../test/support/FakeHost';
import { createTelemetry } from '../../../test/support/fixtures';
import { openDashboard } from '../../../test/support/openDashboard';
import {
  advanceTime,
  pressButton,
  runEvent,
} from '../../../test/support/renderApp';
import type { CommandResultMessage } from '../../networking/generated/server';

const TIMEOUT_TOAST = "Port didn't respond";
const AC_OFF = {
  ports: createTelemetry().ports.map(port =>
    port.key === 'ac' ? { ...port, on: false, watts: 0 } : port,
  ),
};

function getAcSwitch() {
  return screen.getByRole('switch', { name: 'AC' });
}

async function openPorts() {
  const app = await openDashboard();
  await pressButton('Details');
  return app;
}

async function requestAcOff() {
  const app = await openPorts();
  await userEvent.press(getAcSwitch());
  return app;
}

function sendResult(
  server: FakeHost,
  result: Pick<CommandResultMessage, 'status' | 'code'>,
) {
  return runEvent(() =>
    server
      .getReceivedMessages('command')
      .forEach(({ commandId }) =>
        server.sendMessage({ type: 'commandResult', commandId, ...result }),
      ),
  );
}

test('shows the state and the watts of each group', async () => {
  await openPorts();

  expect(getAcSwitch()).toBeChecked();
  expect(screen.getByRole('switch', { name: '12 V' })).not.toBeChecked();
  expect(screen.getByText('100 W')).toBeOnTheScreen();
  expect(screen.getByText('20 W')).toBeOnTheScreen();
});

test('a press sends one command and shows the requested state as pending', async () => {
  const { server } = await requestAcOff();

  await userEvent.press(getAcSwitch());

  expect(server.getReceivedMessages('command')).toMatchObject([
    { port: { key: 'ac', on: false } },
  ]);
  expect(getAcSwitch()).toBeBusy();
  expect(getAcSwitch()).not.toBeChecked();
  expect(screen.getByText('Turning off…')).toBeOnTheScreen();
});

test('stays pending through a frame with the old state, until one confirms', async () => {
  const { server } = await requestAcOff();

  await advanceTime(1_000);
  await runEvent(() => server.sendTelemetry());
  expect(getAcSwitch()).toBeBusy();
  await advanceTime(2_000);
  await runEvent(() => server.sendTelemetry(AC_OFF));

  expect(getAcSwitch()).not.toBeBusy();
  expect(getAcSwitch()).not.toBeChecked();
});

test('reverts with a toast after 8 s without confirmation', async () => {
  await requestAcOff();
  await advanceTime(7_500);
  expect(getAcSwitch()).toBeBusy();

  await advanceTime(500);

  expect(getAcSwitch()).toBeChecked();
  expect(screen.getByText(TIMEOUT_TOAST)).toBeOnTheScreen();
});

test('follows a confirmation that arrives after the timeout', async () => {
  const { server } = await requestAcOff();
  await advanceTime(9_000);

  await runEvent(() => server.sendTelemetry(AC_OFF));

  expect(getAcSwitch()).not.toBeChecked();
});

test("shows the station's state and no toast when another phone's command wins", async () => {
  const { server } = await requestAcOff();

  await sendResult(server, { status: 'applied' });
  await runEvent(() => server.sendTelemetry());
  await advanceTime(9_000);

  expect(getAcSwitch()).toBeChecked();
  expect(screen.queryByText(TIMEOUT_TOAST)).toBeNull();
});

test('a rejection reverts at once and gives its reason', async () => {
  const { server } = await requestAcOff();

  await sendResult(server, { status: 'rejected', code: 'station_offline' });

  expect(getAcSwitch()).toBeChecked();
  expect(screen.getByText('The station is offline.')).toBeOnTheScreen();
});

test('the toast still appears after the user has left the screen', async () => {
  await requestAcOff();
  await pressButton('Back');

  await advanceTime(8_000);

  expect(screen.getByText(TIMEOUT_TOAST)).toBeOnTheScreen();
});

test('an offline station gets no command', async () => {
  const { server } = await openPorts();
  await advanceTime(61_000);

  await userEvent.press(getAcSwitch());

  expect(server.getReceivedMessages('command')).toEqual([]);
  expect(screen.getByText('This station is offline')).toBeOnTheScreen();
});
