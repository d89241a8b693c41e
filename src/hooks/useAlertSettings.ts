import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getRuleInputs,
  getRuleUpdates,
  type AlertSettings,
} from '../domain/alertRules';
import {
  getCurrentUser,
  listAlertRules,
  updateAlertRules,
  updateCurrentUser,
} from '../networking/generated/server';
import { STATIONS_KEY } from '../networking/stationsQuery';
import { useRuntime } from '../runtime/RuntimeContext';

function getAlertSettingsKey(stationId: string): string[] {
  return [...STATIONS_KEY, stationId, 'alertSettings'];
}

export function useAlertSettings(
  stationId: string,
): UseQueryResult<AlertSettings> {
  const { serverClient } = useRuntime();
  return useQuery({
    queryKey: getAlertSettingsKey(stationId),
    queryFn: async () => {
      const [{ rules }, { emailAlertsEnabled }] = await Promise.all([
        listAlertRules(stationId, serverClient),
        getCurrentUser(serverClient),
      ]);
      return { rules: getRuleInputs(rules), emailAlertsEnabled };
    },
  });
}

/** Sends what differs between `saved` and the mutation's argument, and resolves to the stored settings. */
export function useSaveAlertSettings(
  stationId: string,
  saved: AlertSettings,
): UseMutationResult<AlertSettings, Error, AlertSettings> {
  const { serverClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: async ({ rules, emailAlertsEnabled }) => {
      const updates = getRuleUpdates(saved.rules, rules);
      if (emailAlertsEnabled !== saved.emailAlertsEnabled) {
        await updateCurrentUser({ emailAlertsEnabled }, serverClient);
      }
      if (updates.length === 0) {
        return { rules, emailAlertsEnabled };
      }
      const stored = await updateAlertRules(
        stationId,
        { rules: updates },
        serverClient,
      );
      return { rules: getRuleInputs(stored.rules), emailAlertsEnabled };
    },
    onSuccess: settings =>
      void queryClient.setQueryData(getAlertSettingsKey(stationId), settings),
  });
}
