import type Notifee from '@notifee/react-native';
import type { Linking } from 'react-native';

import type { Device, SystemSettings } from '../NativeServices';

export function createSystemSettings(
  linking: typeof Linking,
  notifee: typeof Notifee,
  platform: Device['platform'],
): SystemSettings {
  const openAppSettings = (): Promise<void> => linking.openSettings();
  const isAndroid = platform === 'android';

  return {
    openAppSettings,
    openWifiSettings: () =>
      isAndroid
        ? // The intent rejects on a phone whose vendor removed that page.
          linking
            .sendIntent('android.settings.WIFI_SETTINGS')
            .catch(openAppSettings)
        : openAppSettings(),
    openNotificationSettings: () =>
      isAndroid ? notifee.openNotificationSettings() : openAppSettings(),
    openBatteryOptimizationSettings: () =>
      notifee.openBatteryOptimizationSettings(),
    openUrl: url => linking.openURL(url),
  };
}
