import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import LinearGradient from 'react-native-linear-gradient';
import { getLocales, getTimeZone } from 'react-native-localize';
import { createMMKV } from 'react-native-mmkv';
import { SensitiveInfo } from 'react-native-sensitive-info';
import Share from 'react-native-share';
import WifiManager from 'react-native-wifi-reborn';

import { createI18n } from '../i18n';
import { createAppLifecycle } from './adapters/appLifecycle';
import { createFiles } from './adapters/files';
import { createKeyValueStorage } from './adapters/keyValueStorage';
import { createNetworkStatus } from './adapters/networkStatus';
import { createNotificationDisplay } from './adapters/notificationDisplay';
import { createNotificationPermission } from './adapters/notificationPermission';
import { createNotificationPresses } from './adapters/notificationPresses';
import { createSecureStorage } from './adapters/secureStorage';
import { createSharing } from './adapters/sharing';
import { createSystemSettings } from './adapters/systemSettings';
import { createWifiRouting } from './adapters/wifiRouting';
import type { NativeServices } from './NativeServices';

/** Hands each native library to its adapter. Call it once, while the entry file loads. */
export function createNativeServices(serverUrl: string): NativeServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const keyValueStorage = createKeyValueStorage(createMMKV());
  const appLifecycle = createAppLifecycle(AppState);
  const permission = createNotificationPermission(
    notifee,
    keyValueStorage,
    platform,
  );

  return {
    secureStorage: createSecureStorage(SensitiveInfo),
    keyValueStorage,
    network: {
      ...createNetworkStatus(NetInfo, appLifecycle, serverUrl),
      ...createWifiRouting(WifiManager, platform),
    },
    appLifecycle,
    notifications: {
      ...permission,
      ...createNotificationDisplay(
        notifee,
        permission.getPermission,
        platform,
        createI18n().t,
      ),
      ...createNotificationPresses(notifee),
    },
    files: createFiles(BlobUtil),
    sharing: createSharing(Share, BlobUtil.fs),
    systemSettings: createSystemSettings(Linking, notifee, platform),
    device: {
      platform,
      appVersion: getVersion(),
      getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
      getTimeZone,
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    GradientView: LinearGradient,
  };
}
