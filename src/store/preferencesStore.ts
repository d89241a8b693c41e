import type { StoreApi } from 'zustand/vanilla';

import type { TemperatureUnit } from '../domain/temperature';
import type { KeyValueStorage } from '../native/NativeServices';
import { createPersistentStore } from './createPersistentStore';

/** Settings of this phone. They outlive a sign-out. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  temperatureUnit: TemperatureUnit;
  /** Whether Android keeps the alert connection open while the app is closed. */
  isBackgroundAlertsEnabled: boolean;
  /** Whether the app has explained the iOS local network prompt. */
  isLocalNetworkExplained: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(
  storage: KeyValueStorage,
): PreferencesStore {
  return createPersistentStore<Preferences>(storage, {
    storageKey: 'preferences',
    initialState: {
      appearance: 'system',
      temperatureUnit: 'celsius',
      isBackgroundAlertsEnabled: true,
      isLocalNetworkExplained: false,
    },
  });
}
