import type {
  FirmwareJob,
  FirmwareRelease,
} from '../networking/generated/server';
import { isJobActive } from './firmwareJob';
import type { ConnectionMode, StationStatus } from './stationStatus';
import { compareVersions } from './versions';

export const MIN_INSTALL_CHARGE_PCT = 30;
/** A finished job is shown for this long; after that the station is only up to date. */
const DONE_VISIBLE_MS = 24 * 60 * 60_000;

export type FirmwareStatus =
  | { type: 'unknown' | 'upToDate' }
  | { type: 'available'; release: FirmwareRelease }
  | { type: 'running' | 'failed' | 'done'; job: FirmwareJob };

export type InstallBlocker =
  | 'appTooOld'
  | 'fileMissing'
  | 'connecting'
  | 'unreachable'
  | 'offline'
  | 'chargeTooLow';

/** False when either version is unreadable. */
export function isVersionAtLeast(version: string, minimum: string): boolean {
  return (compareVersions(version, minimum) ?? -1) >= 0;
}

/** False when either version is unreadable, as on the server. */
export function isUpdateFor(
  release: FirmwareRelease,
  installedVersion: string,
): boolean {
  return compareVersions(release.version, installedVersion) === 1;
}

/** Returns the job that was updated last, or the earlier argument on a tie. */
export function selectNewerJob(
  first: FirmwareJob | null,
  second: FirmwareJob | null,
): FirmwareJob | null {
  if (!first || !second) {
    return first ?? second;
  }
  return Date.parse(second.updatedAt) > Date.parse(first.updatedAt)
    ? second
    : first;
}

/** The server knows nothing of a direct job, so that job stays visible after the phone leaves the access point. */
export function selectCurrentJob(
  mode: ConnectionMode,
  remoteJob: FirmwareJob | null,
  directJob: FirmwareJob | null,
): FirmwareJob | null {
  if (mode === 'direct') {
    return directJob;
  }
  return remoteJob && (isJobActive(remoteJob) || remoteJob.id === directJob?.id)
    ? remoteJob
    : selectNewerJob(remoteJob, directJob);
}

interface StatusInput {
  installedVersion: string;
  /** Undefined until a check has succeeded; null when the model has no release. */
  release: FirmwareRelease | null | undefined;
  job: FirmwareJob | null;
  now: number;
}

export function getFirmwareStatus({
  installedVersion,
  release,
  job,
  now,
}: StatusInput): FirmwareStatus {
  if (job && isJobActive(job)) {
    return { type: 'running', job };
  }
  if (
    job?.state === 'failed' &&
    !isVersionAtLeast(installedVersion, job.version)
  ) {
    return { type: 'failed', job };
  }
  const isRecentlyDone =
    job?.state === 'done' && now - Date.parse(job.updatedAt) < DONE_VISIBLE_MS;
  // The station's record can lag behind its job, so the release is compared with the job's version.
  if (isRecentlyDone && !(release && isUpdateFor(release, job.version))) {
    return { type: 'done', job };
  }
  if (release && isUpdateFor(release, installedVersion)) {
    return { type: 'available', release };
  }
  return { type: release === undefined ? 'unknown' : 'upToDate' };
}

interface BlockerInput {
  release: FirmwareRelease;
  appVersion: string;
  mode: ConnectionMode;
  isFileReady: boolean;
  stationStatus: StationStatus;
  socPct: number | null;
}

/** Returns the first reason why `release` cannot be installed now, or null. */
export function findInstallBlocker({
  release,
  appVersion,
  mode,
  isFileReady,
  stationStatus,
  socPct,
}: BlockerInput): InstallBlocker | null {
  if (!isVersionAtLeast(appVersion, release.minAppVersion)) {
    return 'appTooOld';
  }
  if (mode === 'direct' && !isFileReady) {
    return 'fileMissing';
  }
  if (stationStatus !== 'live') {
    return stationStatus === 'updating' ? 'connecting' : stationStatus;
  }
  return (socPct ?? 0) < MIN_INSTALL_CHARGE_PCT ? 'chargeTooLow' : null;
}
