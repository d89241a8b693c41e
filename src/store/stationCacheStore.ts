import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../native/NativeServices';
import type { Station } from '../networking/generated/server';
import { createPersistentStore } from './createPersistentStore';
import type { BySerial, Reading } from './liveStore';

/** What a cold start shows before the network answers. */
export interface StationCache {
  stations: Station[] | null;
  readings: BySerial<Reading>;
}

export const EMPTY_STATION_CACHE: StationCache = {
  stations: null,
  readings: {},
};

export function createStationCacheStore(
  storage: KeyValueStorage,
): StoreApi<StationCache> {
  return createPersistentStore(storage, {
    storageKey: 'stationCache',
    initialState: EMPTY_STATION_CACHE,
  });
}
