import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';
import { joinAccessPoint } from '../../../test/support/startRuntime';

async function openDirectDashboard() {
  const app = await renderApp({
    isSignedIn: false,
    prepare: ({ station }) => joinAccessPoint(station),
  });
  await pressButton('Use Direct Connect');
  await screen.findByText('Direct · Live');
  return app;
}

test('marks History and alerts as unavailable, with the reason', async () => {
  await openDirectDashboard();

  expect(
    screen.getByRole('button', { name: 'History, Unavailable' }),
  ).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Alerts, Unavailable' }),
  ).toBeDisabled();
  expect(
    screen.getByText(/History and alerts need the internet/),
  ).toBeOnTheScreen();
});

test('sends a port command to the station itself', async () => {
  const { station } = await openDirectDashboard();

  await userEvent.press(screen.getByRole('switch', { name: 'USB' }));

  expect(station.getReceivedMessages('command')).toMatchObject([
    { port: { key: 'usb', on: false } },
  ]);
});

test('a lost access point disables the controls and says how to get back', async () => {
  const { station } = await openDirectDashboard();

  await runEvent(() => station.setReachable(false));
  await advanceTime(5_000);

  expect(screen.getByText("Lost the station's Wi-Fi")).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'AC' })).toBeDisabled();
});
