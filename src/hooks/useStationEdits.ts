import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '../domain/ApiError';
import {
  removeStation,
  type Station,
  type StationUpdate,
  updateStation,
} from '../networking/generated/server';
import {
  putCachedStation,
  removeCachedStation,
} from '../networking/stationCacheUpdates';
import { useRuntime } from '../runtime/RuntimeContext';

export function useUpdateStation(
  stationId: string,
): UseMutationResult<Station, Error, StationUpdate> {
  const { serverClient, queryClient, session } = useRuntime();
  return useMutation({
    mutationFn: update => updateStation(stationId, update, serverClient),
    onSuccess: station => {
      // An answer that arrives after a sign-out must not reach the next user's cache.
      if (station.ownerId === session.store.getState().user?.id) {
        putCachedStation(queryClient, station);
      }
    },
  });
}

/** Success removes the station from the cache, which closes its screens. */
export function useRemoveStation(
  stationId: string,
): UseMutationResult<void, Error, void> {
  const { serverClient, queryClient, connections } = useRuntime();
  return useMutation({
    mutationFn: () =>
      removeStation(stationId, serverClient).catch((error: unknown) => {
        // Another phone, or an earlier request that timed out, has removed it already.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }),
    onSuccess: () => {
      // A direct connection that is looking for its lost access point would keep the screens open.
      connections.direct.stop();
      removeCachedStation(queryClient, stationId);
    },
  });
}
