import {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';

import { createI18n } from '../../i18n';
import { createNotificationDisplay } from './notificationDisplay';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const ALERT = {
  id: 'alert-1',
  stationId: 'station-1',
  title: 'Van <3 & co',
  body: 'Charge is at 19 %',
  severity: 'critical',
};
const SERVICE_TEXT = { title: 'Watching', body: 'Alerts are on' };

function createSubject({
  platform = 'android',
  permission = 'granted',
  blockedChannelId = null,
} = {}) {
  const channels = [];
  const displayed = [];
  const notifee = {
    registerForegroundService: jest.fn(),
    createChannels: async list => channels.push(...list),
    isChannelBlocked: async id => id === blockedChannelId,
    displayNotification: async notification =>
      displayed.push({
        ...notification,
        channel: channels.find(
          ({ id }) => id === notification.android.channelId,
        ),
      }),
  };
  const subject = createNotificationDisplay(
    notifee,
    async () => permission,
    platform,
    createI18n().t,
  );
  return { ...subject, notifee, displayed };
}

test.each([
  ['critical', 'Urgent alerts', AndroidImportance.HIGH],
  ['warning', 'Warnings', AndroidImportance.HIGH],
  ['info', 'Status updates', AndroidImportance.DEFAULT],
])('a %s alert uses the channel "%s"', async (severity, name, importance) => {
  const { display, displayed } = createSubject();

  expect(await display({ ...ALERT, severity })).toBe(true);
  expect(displayed[0].channel).toMatchObject({ name, importance });
});

test('an alert carries its station and opens the app when pressed', async () => {
  const { display, displayed } = createSubject();

  await display(ALERT);

  expect(displayed[0]).toMatchObject({
    id: 'alert-1',
    data: { stationId: 'station-1' },
    android: { pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'Van &lt;3 &amp; co'],
  ['ios', 'Van <3 & co'],
])('a station name stays text on %s', async (platform, expectedTitle) => {
  const { display, displayed } = createSubject({ platform });

  await display(ALERT);

  expect(displayed[0].title).toBe(expectedTitle);
});

test.each([
  { permission: 'denied' },
  { permission: 'undetermined' },
  { blockedChannelId: 'critical' },
])('reports that nothing was shown with %j', async options => {
  const { display, displayed } = createSubject(options);

  expect(await display(ALERT)).toBe(false);
  expect(displayed).toEqual([]);
});

test('registers the foreground service task before any start', () => {
  const { notifee } = createSubject();

  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});

test('the Android service is silent and has the type without a time limit', async () => {
  const { startForegroundService, displayed } = createSubject();

  await startForegroundService(SERVICE_TEXT);

  expect(displayed[0]).toMatchObject({
    channel: { importance: AndroidImportance.LOW },
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    },
  });
});

test('iOS shows no service notification', async () => {
  const { startForegroundService, displayed } = createSubject({
    platform: 'ios',
  });

  await startForegroundService(SERVICE_TEXT);

  expect(displayed).toEqual([]);
});
