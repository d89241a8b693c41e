import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';

import { createStationView, type StationView } from '../domain/stationView';
import type { Station } from '../networking/generated/server';
import { getStationsQuery } from '../networking/stationsQuery';
import { useRuntime } from '../runtime/RuntimeContext';
import { useLiveState } from './useLiveState';
import { useUser } from './useUser';

/** The profile's stations. After a cold start, `data` holds the cached list before the server answers. */
export function useStations(): UseQueryResult<Station[]> {
  const { serverClient } = useRuntime();
  return useQuery({
    ...getStationsQuery(serverClient),
    enabled: useUser() !== null,
  });
}

/** Returns null when the station is neither on the profile nor connected directly. */
export function useStation(serial: string): StationView | null {
  const profileStation =
    useStations().data?.find(station => station.serial === serial) ?? null;
  const identity = useLiveState(({ directIdentity }) =>
    directIdentity?.serial === serial ? directIdentity : null,
  );
  return useMemo(
    () => createStationView(profileStation, identity),
    [profileStation, identity],
  );
}

export const CurrentStationContext = createContext<StationView | null>(null);

/** The station that the screen's `serial` parameter names. */
export function useCurrentStation(): StationView {
  const station = useContext(CurrentStationContext);
  if (!station) {
    throw new Error('useCurrentStation requires a route inside StationLayout');
  }
  return station;
}
