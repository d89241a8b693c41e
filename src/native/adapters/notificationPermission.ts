import type Notifee from '@notifee/react-native';
import { AuthorizationStatus } from '@notifee/react-native';

import type {
  Device,
  KeyValueStorage,
  NotificationPermission,
  Notifications,
} from '../NativeServices';

const REQUESTED_KEY = 'notificationPermissionRequested';

export function createNotificationPermission(
  notifee: typeof Notifee,
  storage: KeyValueStorage,
  platform: Device['platform'],
): Pick<Notifications, 'getPermission' | 'requestPermission'> {
  function toPermission(status: AuthorizationStatus): NotificationPermission {
    switch (status) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android also reports DENIED before the first prompt.
        return platform === 'android' && !storage.getItem(REQUESTED_KEY)
          ? 'undetermined'
          : 'denied';
      default:
        return 'granted';
    }
  }

  return {
    async getPermission() {
      const settings = await notifee.getNotificationSettings();
      return toPermission(settings.authorizationStatus);
    },
    async requestPermission() {
      const settings = await notifee.requestPermission();
      storage.setItem(REQUESTED_KEY, 'true');
      return toPermission(settings.authorizationStatus);
    },
  };
}
