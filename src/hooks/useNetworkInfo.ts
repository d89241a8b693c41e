import { useEffect } from 'react';

import type { NetworkInfo, Station } from '../networking/generated/server';
import { useStations } from './useStations';
import { useConnectionMode, useStationStatus } from './useStationStatus';

/** The station's router connection, or null unless the station is live in remote mode. */
export function useNetworkInfo({
  serial,
  network,
}: Station): NetworkInfo | null {
  const { refetch } = useStations();
  const mode = useConnectionMode(serial);
  const status = useStationStatus(serial);
  const isRemote = mode === 'remote' && status === 'live';
  // The cached list may date from before the station came online or its signal changed.
  useEffect(() => {
    if (isRemote) {
      void refetch();
    }
  }, [isRemote, refetch]);
  return isRemote ? network : null;
}
