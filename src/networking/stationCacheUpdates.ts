import type { QueryClient } from '@tanstack/react-query';

import type { Station } from './generated/server';
import { STATIONS_KEY } from './stationsQuery';

export function putCachedStation(
  queryClient: QueryClient,
  station: Station,
): void {
  updateCachedStations(queryClient, stations =>
    stations.some(({ serial }) => serial === station.serial)
      ? stations.map(other =>
          other.serial === station.serial ? station : other,
        )
      : [...stations, station],
  );
}

export function removeCachedStation(
  queryClient: QueryClient,
  stationId: string,
): void {
  updateCachedStations(queryClient, stations =>
    stations.filter(({ id }) => id !== stationId),
  );
}

function updateCachedStations(
  queryClient: QueryClient,
  update: (stations: Station[]) => Station[],
): void {
  queryClient.setQueryData<Station[]>(STATIONS_KEY, (stations = []) =>
    update(stations),
  );
  // This cancels a request in flight, whose older list would undo the update.
  void queryClient.invalidateQueries({ queryKey: STATIONS_KEY, exact: true });
}
