import { View } from 'react-native';

import type {
  Device,
  GradientViewProps,
  NativeServices,
  NetworkStatus,
  Sharing,
} from '../../src/native/NativeServices';
import { createFakeFiles } from './fakeServicesFiles';
import { createFakeNotifications } from './fakeServicesNotifications';

type SharedFile = Parameters<Sharing['shareTextFile']>[0];

function createObservable<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value: Value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function FakeGradientView({ style, children }: GradientViewProps) {
  return <View style={style}>{children}</View>;
}

/** In-memory NativeServices, with extra members that drive them and record their calls. */
export function createFakeServices(device: Partial<Device> = {}) {
  const networkStatus = createObservable<NetworkStatus>({
    isConnected: true,
    isServerReachable: true,
  });
  const isForeground = createObservable(true);
  const secureItems = new Map<string, string>();
  const keyValueItems = new Map<string, string>();
  const sharedFiles: SharedFile[] = [];
  /** `wifi`, `app`, `notifications`, `batteryOptimization`, or a URL. */
  const openedLinks: string[] = [];
  const recordLink = async (link: string) => void openedLinks.push(link);

  const services = {
    secureStorage: {
      items: secureItems,
      getItem: async (key: string) => secureItems.get(key) ?? null,
      setItem: async (key: string, value: string) =>
        void secureItems.set(key, value),
      removeItem: async (key: string) => void secureItems.delete(key),
    },
    keyValueStorage: {
      items: keyValueItems,
      getItem: (key: string) => keyValueItems.get(key) ?? null,
      setItem: (key: string, value: string) =>
        void keyValueItems.set(key, value),
      removeItem: (key: string) => void keyValueItems.delete(key),
    },
    network: {
      isBoundToWifi: false,
      subscribe(listener: (status: NetworkStatus) => void) {
        listener(networkStatus.get());
        return networkStatus.subscribe(listener);
      },
      async bindToWifi() {
        services.network.isBoundToWifi = true;
      },
      async releaseWifiBinding() {
        services.network.isBoundToWifi = false;
      },
    },
    appLifecycle: {
      isForeground: isForeground.get,
      subscribe: isForeground.subscribe,
    },
    notifications: createFakeNotifications(),
    files: createFakeFiles(),
    sharing: {
      sharedFiles,
      shareTextFile: async (file: SharedFile) => void sharedFiles.push(file),
    },
    systemSettings: {
      openedLinks,
      openWifiSettings: () => recordLink('wifi'),
      openAppSettings: () => recordLink('app'),
      openNotificationSettings: () => recordLink('notifications'),
      openBatteryOptimizationSettings: () => recordLink('batteryOptimization'),
      openUrl: recordLink,
    },
    device: {
      platform: 'android' as const,
      appVersion: '1.0.0',
      getLanguageTag: () => 'en-US',
      getTimeZone: () => 'UTC',
      ...device,
    },
    isSplashScreenVisible: true,
    async hideSplashScreen() {
      services.isSplashScreenVisible = false;
    },
    GradientView: FakeGradientView,

    /** Notifies subscribers even when nothing differs, as a Wi-Fi to Wi-Fi change does. */
    setNetwork(status: Partial<NetworkStatus>) {
      networkStatus.set({ ...networkStatus.get(), ...status });
    },
    setForeground: isForeground.set,
  };
  return services satisfies NativeServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
