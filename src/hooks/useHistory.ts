import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  exportHistory,
  getHistory,
  type ExportHistoryParams,
  type GetHistoryParams,
  type History,
  type Station,
} from '../networking/generated/server';
import { STATIONS_KEY } from '../networking/stationsQuery';
import { useRuntime } from '../runtime/RuntimeContext';

/** The server stores new energy at this rate. */
const REFRESH_INTERVAL_MS = 15_000;

/** Refreshes a period that includes today. While another period loads, `data` holds the previous one. */
export function useHistory(
  stationId: string,
  params: GetHistoryParams,
): UseQueryResult<History> {
  const { serverClient } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...STATIONS_KEY, stationId, 'history', params],
    queryFn: () => getHistory(stationId, params, serverClient),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state: { data } }) =>
      isFocused && data && data.endDate >= data.today
        ? REFRESH_INTERVAL_MS
        : false,
  });
}

/** Fetches the CSV of a date range and opens the share sheet with it. */
export function useExportHistory({
  id,
  serial,
}: Station): UseMutationResult<void, Error, ExportHistoryParams> {
  const { serverClient, services } = useRuntime();
  return useMutation({
    mutationFn: async ({ startDate, endDate }) =>
      services.sharing.shareTextFile({
        fileName: `wattkeep_${serial}_${startDate}_${endDate}.csv`,
        mimeType: 'text/csv',
        content: await exportHistory(id, { startDate, endDate }, serverClient),
      }),
  });
}
