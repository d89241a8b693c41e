import { AuthorizationStatus } from '@notifee/react-native';

import { createFakeServices } from '../../../test/support/fakeServices';
import { createNotificationPermission } from './notificationPermission';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

function createFakeNotifee(statusName) {
  const getSettings = async () => ({
    authorizationStatus: AuthorizationStatus[statusName],
  });
  return {
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
  };
}

test.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'AUTHORIZED', 'granted'],
  ['android', 'DENIED', 'undetermined'],
])('before any prompt on %s, %s is %s', async (platform, status, expected) => {
  const permission = createNotificationPermission(
    createFakeNotifee(status),
    createFakeServices().keyValueStorage,
    platform,
  );

  expect(await permission.getPermission()).toBe(expected);
});

test('a refused Android prompt is still denied after a restart', async () => {
  const { keyValueStorage } = createFakeServices();
  const startApp = () =>
    createNotificationPermission(
      createFakeNotifee('DENIED'),
      keyValueStorage,
      'android',
    );

  expect(await startApp().requestPermission()).toBe('denied');
  expect(await startApp().getPermission()).toBe('denied');
});
