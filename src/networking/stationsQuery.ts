import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { listStations, type Station } from './generated/server';

/** A query about one station starts with this key and the station's id, so that `stationsChanged` refreshes it. */
export const STATIONS_KEY = ['stations'];

export function getStationsQuery(
  serverClient: AxiosInstance,
): UseQueryOptions<Station[], Error, Station[], string[]> {
  return queryOptions({
    queryKey: STATIONS_KEY,
    queryFn: async () => (await listStations(serverClient)).stations,
    // The socket reports every change.
    staleTime: Infinity,
  });
}
