import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/FakeHost';
import {
  pressButton,
  renderApp,
  runEvent,
} from '../../../test/support/renderApp';

async function openSettings() {
  const app = await renderApp();
  // The drawer becomes accessible through animated props, which Jest does not apply.
  const menuItem = screen.getByText('Settings', {
    includeHiddenElements: true,
  });
  await runEvent(() => fireEvent.press(menuItem));
  return app;
}

function findSignInForm() {
  return screen.findByLabelText('Email');
}

test('the appearance is remembered', async () => {
  const { services } = await openSettings();

  await userEvent.press(screen.getByRole('tab', { name: 'Light' }));

  expect(services.keyValueStorage.getItem('preferences')).toContain(
    '"appearance":"light"',
  );
});

test('Fahrenheit applies to the Dashboard', async () => {
  await openSettings();

  await userEvent.press(screen.getByRole('tab', { name: '°F' }));
  await pressButton('Back');
  await pressButton(/^Cabin/);

  expect(screen.getByLabelText(/77 degrees Fahrenheit/)).toBeOnTheScreen();
});

test('the release notes mark the installed version', async () => {
  await openSettings();

  await pressButton('App release notes');

  expect(screen.getByText('Installed')).toBeOnTheScreen();
});

test('signing out ends the session on the server', async () => {
  const { server } = await openSettings();

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(await findSignInForm()).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
});

test('signing out works without the server', async () => {
  const { server } = await openSettings();
  await pressButton('Sign out');
  server.setHandler('POST /auth/sign-out', () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await pressButton('Sign out of this phone');

  expect(await findSignInForm()).toBeOnTheScreen();
});

test('a failed account deletion names the cause and keeps the session', async () => {
  const { runtime, server } = await openSettings();
  server.setHandler('DELETE /me', () =>
    createErrorResponse(503, 'service_unavailable'),
  );

  await pressButton('Delete account');
  await pressButton('Delete everything');

  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  expect(runtime.session.isActive()).toBe(true);
});
