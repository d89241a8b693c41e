import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import {
  findInstallBlocker,
  getFirmwareStatus,
  type FirmwareStatus,
  type InstallBlocker,
} from '../domain/firmwareStatus';
import type { StationView } from '../domain/stationView';
import type { FirmwareRelease } from '../networking/generated/server';
import { useRuntime } from '../runtime/RuntimeContext';
import type { FileStatus } from '../store/firmwareStore';
import { useFirmwareJob } from './useFirmwareJob';
import { useLiveState } from './useLiveState';
import { useConnectionMode, useStationStatus } from './useStationStatus';
import { useTelemetry } from './useTelemetry';

const MISSING_FILE: FileStatus = { type: 'missing' };

export interface FirmwareOverview {
  status: FirmwareStatus;
  /** The latest release that this phone knows of, with or without a connection. */
  release: FirmwareRelease | null;
  /** Epoch milliseconds of the last successful check. */
  checkedAt: number | null;
  /** The current check. A success also repeats a failed download. */
  checkQuery: UseQueryResult<FirmwareRelease | null>;
}

export function useFirmwareOverview(station: StationView): FirmwareOverview {
  const { firmware } = useRuntime();
  const { model, firmwareVersion } = station;
  const checkQuery = useQuery({
    queryKey: ['firmwareRelease', model],
    queryFn: () => firmware.releaseSync.checkRelease(model),
    enabled: useLiveState(({ isServerPaused }) => !isServerPaused),
  });
  const check = useStore(
    firmware.store,
    ({ checksByModel }) => checksByModel[model],
  );
  const job = useFirmwareJob(station);
  const status = useLiveState(({ now }) =>
    getFirmwareStatus({
      installedVersion: firmwareVersion,
      release: check?.release,
      job,
      now,
    }),
  );
  return {
    status,
    release: check?.release ?? null,
    checkedAt: check?.checkedAt ?? null,
    checkQuery,
  };
}

export function useFileStatus(release: FirmwareRelease | null): FileStatus {
  return useStore(
    useRuntime().firmware.fileStatusStore,
    statuses => (release && statuses[release.sha256]) ?? MISSING_FILE,
  );
}

export function useInstallBlocker(
  serial: string,
  release: FirmwareRelease | null,
): InstallBlocker | null {
  const conditions = {
    appVersion: useRuntime().services.device.appVersion,
    mode: useConnectionMode(serial),
    isFileReady: useFileStatus(release).type === 'ready',
    stationStatus: useStationStatus(serial),
    socPct: useTelemetry(serial, ({ socPct }) => socPct),
  };
  return release && findInstallBlocker({ ...conditions, release });
}
