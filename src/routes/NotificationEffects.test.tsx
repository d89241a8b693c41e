import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/support/fakeServices';
import { createNotification, createStation } from '../../test/support/fixtures';
import { renderApp, runEvent } from '../../test/support/renderApp';

test('permission is not requested while the profile has no station', async () => {
  const { services } = await renderApp({ stations: [] });

  expect(services.notifications.permissionRequestCount).toBe(0);
});

test('permission is requested once when the first station appears', async () => {
  const { services, server } = await renderApp({ stations: [] });
  server.setHandler('GET /stations', () => ({
    body: { stations: [createStation()] },
  }));

  await runEvent(() => server.sendMessage({ type: 'stationsChanged' }));

  expect(services.notifications.permissionRequestCount).toBe(1);
});

test('a further phone requests permission after signing in to a profile with stations', async () => {
  const { services } = await renderApp();

  expect(services.notifications.permissionRequestCount).toBe(1);
});

test('pressing a notification opens its station', async () => {
  const { services } = await renderApp();

  await runEvent(() => services.notifications.press('station-1'));

  expect(screen.getByRole('switch', { name: /AC/ })).toBeOnTheScreen();
});

test('a press that arrives before the station list opens the station afterwards', async () => {
  const { services, server } = await renderApp({ stations: [] });
  await runEvent(() => services.notifications.press('station-1'));
  server.setHandler('GET /stations', () => ({
    body: { stations: [createStation()] },
  }));

  await runEvent(() => server.sendMessage({ type: 'stationsChanged' }));

  expect(await screen.findByRole('switch', { name: /AC/ })).toBeOnTheScreen();
});

test('the open app shows a notification that the system blocks', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  const { server } = await renderApp({ services, isSignedIn: true });
  const notification = createNotification();

  await runEvent(() =>
    server.sendMessage({ type: 'notification', notification }),
  );

  expect(screen.getByText(notification.body)).toBeOnTheScreen();
});
