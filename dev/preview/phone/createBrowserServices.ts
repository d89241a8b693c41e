import type { NativeServices } from '../../../src/native/NativeServices';
import type { SystemRequest } from '../../control/api';
import { createFiles } from './files';
import { GradientView } from './GradientView';
import { createNotifications } from './notifications';
import type { SimulatedPhone } from './SimulatedPhone';
import { createKeyValueStorage, createSecureStorage } from './storage';

export function createBrowserServices(phone: SimulatedPhone): NativeServices {
  const { platform, appVersion } = phone.getState();
  const recordRequest = (request: SystemRequest): Promise<void> =>
    phone.control.recordSystemRequest(phone.id, request);

  return {
    secureStorage: createSecureStorage(phone.id),
    keyValueStorage: createKeyValueStorage(phone.id),
    network: {
      subscribe(listener) {
        listener(phone.getState().networkStatus);
        return phone.subscribeToField('networkKey', ({ networkStatus }) =>
          listener(networkStatus),
        );
      },
      bindToWifi: () => phone.update({ isBoundToWifi: true }),
      releaseWifiBinding: () => phone.update({ isBoundToWifi: false }),
    },
    appLifecycle: {
      isForeground: () => phone.getState().isForeground,
      subscribe: listener =>
        phone.subscribeToField('isForeground', ({ isForeground }) =>
          listener(isForeground),
        ),
    },
    notifications: createNotifications(phone),
    files: createFiles(phone),
    sharing: {
      shareTextFile: file => recordRequest({ type: 'share', ...file }),
    },
    systemSettings: {
      openWifiSettings: () => recordRequest({ type: 'settings', page: 'wifi' }),
      openAppSettings: () => recordRequest({ type: 'settings', page: 'app' }),
      openNotificationSettings: () =>
        recordRequest({ type: 'settings', page: 'notifications' }),
      openBatteryOptimizationSettings: () =>
        recordRequest({ type: 'settings', page: 'battery' }),
      openUrl: url => recordRequest({ type: 'url', url }),
    },
    device: {
      platform,
      appVersion,
      getLanguageTag: () => navigator.language,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    async hideSplashScreen() {
      document.documentElement.dataset.splashScreen = 'hidden';
    },
    GradientView,
  };
}
