import { createFakeServices } from '../../test/support/fakeServices';
import { startRuntime } from '../../test/support/startRuntime';

function startPhone({
  platform = 'android',
  permission = 'granted',
  isForeground = true,
  stations,
} = {}) {
  const services = createFakeServices({ platform });
  services.notifications.permission = permission;
  services.setForeground(isForeground);
  return startRuntime({ services, isSignedIn: true, stations });
}

test('the foreground service runs for a profile with a station', async () => {
  const { services } = await startPhone();

  expect(services.notifications.foregroundService).toMatchObject({
    title: 'Alerts are on',
  });
});

test.each([
  ['on iOS', { platform: 'ios' }],
  ['without permission', { permission: 'denied' }],
  ['without stations', { stations: [] }],
  ['from the background', { isForeground: false }],
])('the foreground service does not start %s', async (_name, options) => {
  const { services } = await startPhone(options);

  expect(services.notifications.foregroundService).toBeNull();
});

test('the foreground service keeps running in the background', async () => {
  const { services } = await startPhone();

  services.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.notifications.foregroundService).not.toBeNull();
});

test('the preference stops the foreground service', async () => {
  const { runtime, services } = await startPhone();

  runtime.preferencesStore.setState({ isBackgroundAlertsEnabled: false });

  expect(services.notifications.foregroundService).toBeNull();
});

test('signing out stops the foreground service', async () => {
  const { runtime, services } = await startPhone();

  runtime.session.end();

  expect(services.notifications.foregroundService).toBeNull();
});
