import { QueryObserver } from '@tanstack/react-query';

import type { Unsubscribe } from '../native/NativeServices';
import type { Station } from '../networking/generated/server';
import { getStationsQuery, STATIONS_KEY } from '../networking/stationsQuery';
import type { LiveStore } from '../store/liveStore';
import { putReading } from '../store/liveUpdates';
import {
  createStationCacheStore,
  EMPTY_STATION_CACHE,
} from '../store/stationCacheStore';
import type { CoreRuntime } from './Runtime';

const CACHE_WRITE_INTERVAL_MS = 30_000;

/**
 * Subscribes to the profile's stations while the app is in the foreground, and caches them with
 * their last readings for a cold start. The returned function also erases that data.
 */
export function startStationSync(core: CoreRuntime): Unsubscribe {
  const { services, queryClient, serverClient, liveStore, connections } = core;
  const cacheStore = createStationCacheStore(services.keyValueStorage);
  let { stations } = cacheStore.getState();

  function updateSubscriptions(): void {
    connections.remote.setStations(
      services.appLifecycle.isForeground() ? (stations ?? []) : [],
    );
  }

  function writeCache(): void {
    const { readings } = liveStore.getState();
    const cache = cacheStore.getState();
    if (stations !== cache.stations || readings !== cache.readings) {
      cacheStore.setState({ stations, readings });
    }
  }

  liveStore.setState({ readings: cacheStore.getState().readings });
  if (stations) {
    queryClient.setQueryData(STATIONS_KEY, stations);
    void queryClient.invalidateQueries({ queryKey: STATIONS_KEY });
  }
  updateSubscriptions();

  const observer = new QueryObserver(
    queryClient,
    getStationsQuery(serverClient),
  );
  const unsubscribeFromQuery = observer.subscribe(({ data }) => {
    if (data && data !== stations) {
      storeLastReadings(
        liveStore,
        data.filter(station => !stations?.includes(station)),
      );
      stations = data;
      updateSubscriptions();
      writeCache();
    }
  });
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe(() => {
    updateSubscriptions();
    writeCache();
  });
  const interval = setInterval(writeCache, CACHE_WRITE_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    unsubscribeFromQuery();
    unsubscribeFromLifecycle();
    connections.remote.setStations([]);
    cacheStore.setState(EMPTY_STATION_CACHE);
    liveStore.setState({ readings: {}, firmwareJobs: {} });
  };
}

/** Gives a station values before its subscription answers. A subscribed station's frames are always newer. */
function storeLastReadings(liveStore: LiveStore, stations: Station[]): void {
  for (const { serial, lastTelemetry, lastSeenAgeMs } of stations) {
    const hasFrame =
      liveStore.getState().subscriptions.remote[serial]?.lastFrameAt;
    if (lastTelemetry && lastSeenAgeMs !== null && !hasFrame) {
      const reading = {
        telemetry: lastTelemetry,
        receivedAt: Date.now() - lastSeenAgeMs,
      };
      liveStore.setState(state => putReading(state, serial, reading));
    }
  }
}
