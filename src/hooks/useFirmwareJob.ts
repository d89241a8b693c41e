import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasErrorCode } from '../domain/ApiError';
import { selectCurrentJob, selectNewerJob } from '../domain/firmwareStatus';
import type { StationView } from '../domain/stationView';
import {
  getFirmwareJob,
  startFirmwareJob,
  type FirmwareJob,
  type FirmwareRelease,
} from '../networking/generated/server';
import { resolveNotFoundToNull } from '../networking/resolveNotFoundToNull';
import { STATIONS_KEY } from '../networking/stationsQuery';
import { useRuntime } from '../runtime/RuntimeContext';
import { useLiveState } from './useLiveState';
import { useConnectionMode } from './useStationStatus';

function getJobKey(stationId: string | undefined): unknown[] {
  return [...STATIONS_KEY, stationId, 'firmwareJob'];
}

/** The station's latest job, remote or direct, active or ended. */
export function useFirmwareJob({
  serial,
  profileStation,
}: StationView): FirmwareJob | null {
  const { serverClient, firmware } = useRuntime();
  const mode = useConnectionMode(serial);
  const stationId = profileStation?.id;
  // The socket repeats only an active job, so one that ended while the app was closed must be fetched.
  const { data: fetchedJob = null } = useQuery({
    queryKey: getJobKey(stationId),
    queryFn:
      stationId !== undefined && mode === 'remote'
        ? () => resolveNotFoundToNull(getFirmwareJob(stationId, serverClient))
        : skipToken,
  });
  const reportedJob = useLiveState(({ firmwareJobs }) => {
    const job = firmwareJobs[serial]?.job;
    return job && job.stationId === stationId ? job : null;
  });
  const directJob = useStore(
    firmware.store,
    ({ directJobs }) => directJobs[serial] ?? null,
  );
  return selectCurrentJob(
    mode,
    selectNewerJob(reportedJob, fetchedJob),
    directJob,
  );
}

/** The mutation succeeds once a job exists, including one that another phone started first. */
export function useInstallFirmware({
  serial,
  profileStation,
}: StationView): UseMutationResult<void, Error, FirmwareRelease> {
  const { serverClient, queryClient, firmware } = useRuntime();
  const mode = useConnectionMode(serial);

  return useMutation({
    mutationFn: async release => {
      if (mode === 'direct' || !profileStation) {
        void firmware.directInstaller.installRelease(serial, release);
        return;
      }
      const queryKey = getJobKey(profileStation.id);
      try {
        const job = await startFirmwareJob(
          profileStation.id,
          { version: release.version },
          serverClient,
        );
        queryClient.setQueryData(queryKey, job);
      } catch (error) {
        if (!hasErrorCode(error, 'job_in_progress')) {
          throw error;
        }
        await queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
