import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listDistinctNetworks } from '../domain/wifi';
import type { WifiNetwork } from '../networking/generated/station';
import { scanNetworks } from '../networking/stationClient';
import {
  type ProbeResult,
  watchForStation,
} from '../networking/watchForStation';
import { useRuntime } from '../runtime/RuntimeContext';

/** The result of the latest probe. Probing lasts as long as the calling component is mounted. */
export function useStationDetection(): ProbeResult {
  const runtime = useRuntime();
  const [result, setResult] = useState<ProbeResult>({
    identity: null,
    isReplyInvalid: false,
  });
  useEffect(() => watchForStation(runtime, setResult), [runtime]);
  return result;
}

/** The networks that the station can see. It scans once, and again only on `refetch`. */
export function useWifiScan(serial: string): UseQueryResult<WifiNetwork[]> {
  const { stationClient, wifiBinding } = useRuntime();
  const scan = useQuery({
    queryKey: ['wifiNetworks', serial],
    queryFn: () => wifiBinding.runWithLease(() => scanNetworks(stationClient)),
    select: listDistinctNetworks,
    // The end of the lease reconnects the server socket, which refetches every enabled query.
    enabled: false,
    gcTime: 0,
  });
  const { refetch } = scan;
  useEffect(() => void refetch(), [refetch]);
  return scan;
}
