import type Notifee from '@notifee/react-native';
import {
  AndroidForegroundServiceType,
  AndroidStyle,
} from '@notifee/react-native';
import type { TFunction } from 'i18next';

import type { Device, Notifications } from '../NativeServices';
import { createChannels } from './notificationChannels';

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: '#059669',
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default' },
};

export function createNotificationDisplay(
  notifee: typeof Notifee,
  getPermission: Notifications['getPermission'],
  platform: Device['platform'],
  t: TFunction,
): Pick<
  Notifications,
  'display' | 'cancelAll' | 'startForegroundService' | 'stopForegroundService'
> {
  /** Android renders notification text as HTML, and the text holds station names. */
  const escapeText = (text: string): string =>
    platform === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text;

  // The service runs until `stopForegroundService`, so its task never settles.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  return {
    async display({ id, stationId, title, body, severity }) {
      await createChannels(notifee, t);
      if (
        (await getPermission()) !== 'granted' ||
        (await notifee.isChannelBlocked(severity))
      ) {
        return false;
      }
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { stationId },
        android: {
          ...ANDROID_DEFAULTS,
          channelId: severity,
          showTimestamp: true,
          style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
          // Android 7 has no channels and takes the sound from here.
          sound: 'default',
        },
        ios: { sound: 'default', threadId: stationId },
      });
      return true;
    },
    cancelAll: () => notifee.cancelDisplayedNotifications(),
    async startForegroundService({ title, body }) {
      if (platform !== 'android') {
        return;
      }
      await createChannels(notifee, t);
      await notifee.displayNotification({
        id: 'monitoring',
        title: escapeText(title),
        body: escapeText(body),
        android: {
          ...ANDROID_DEFAULTS,
          channelId: 'monitoring',
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
          ],
          autoCancel: false,
          ongoing: true,
        },
      });
    },
    stopForegroundService: () => notifee.stopForegroundService(),
  };
}
