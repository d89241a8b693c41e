import type { FirmwareJob } from '../networking/generated/server';
import { isJobActive } from './firmwareJob';
import {
  findJobStage,
  isFurtherThan,
  type FirmwareStage,
  type StageProgress,
} from './firmwareProgress';
import { isVersionAtLeast } from './firmwareStatus';

/**
 * A job that the phone tracks on a station's access point. `stationId` is the serial, and `updatedAt`
 * is on the phone's clock. Each transition below returns its argument when nothing changes.
 */
export interface DirectJob extends FirmwareJob {
  /** The last stage reached; it outlives a failure. */
  stage: FirmwareStage;
  /** The jobs that this one replaced, whose reports are ignored. */
  supersededIds: string[];
}

export function createDirectJob(
  { id, stationId, version }: Pick<FirmwareJob, 'id' | 'stationId' | 'version'>,
  previous: DirectJob | undefined,
): DirectJob {
  return {
    id,
    stationId,
    version,
    state: 'downloading',
    stage: 'downloading',
    progressPct: 0,
    error: null,
    updatedAt: new Date().toISOString(),
    supersededIds:
      previous && previous.state !== 'done'
        ? [...previous.supersededIds, previous.id]
        : [],
  };
}

function changeJob(job: DirectJob, changes: Partial<DirectJob>): DirectJob {
  return { ...job, ...changes, updatedAt: new Date().toISOString() };
}

/** Only forward progress counts. It also resumes a job that the phone gave up on while the station carried on. */
export function advanceJob(job: DirectJob, progress: StageProgress): DirectJob {
  return job.state !== 'done' && isFurtherThan(progress, job)
    ? changeJob(job, { ...progress, state: progress.stage, error: null })
    : job;
}

export function failJob(job: DirectJob, error: string): DirectJob {
  return isJobActive(job) ? changeJob(job, { state: 'failed', error }) : job;
}

/** Fails `job` unless the station already has the file and carries on by itself. */
export function failTransfer(job: DirectJob, error: string): DirectJob {
  return job.stage === 'downloading' || job.stage === 'transferring'
    ? failJob(job, error)
    : job;
}

/** Applies a report from the station. An unknown active job, such as another phone's, replaces `job`. */
export function applyReport(
  job: DirectJob | undefined,
  report: FirmwareJob,
): DirectJob | undefined {
  if (job?.id !== report.id) {
    return isJobActive(report) && !job?.supersededIds.includes(report.id)
      ? applyReport(createDirectJob(report, job), report)
      : job;
  }
  if (report.state === 'failed') {
    return failJob(job, report.error ?? 'unknown');
  }
  if (report.state === 'done') {
    // Only the installed version ends a job as done.
    return advanceJob(job, { stage: 'rebooting', progressPct: 100 });
  }
  const stage = findJobStage(report);
  return stage
    ? advanceJob(job, { stage, progressPct: report.progressPct })
    : job;
}

/** Ends `job` as done when `installedVersion` has reached its version, even after a failure. */
export function completeJob(
  job: DirectJob,
  installedVersion: string,
): DirectJob {
  return job.state !== 'done' && isVersionAtLeast(installedVersion, job.version)
    ? changeJob(job, { state: 'done', progressPct: 100, error: null })
    : job;
}

/** Applies the version that the station states on a new connection. After the installation, the old one is a failure. */
export function applyReconnection(
  job: DirectJob,
  installedVersion: string,
): DirectJob {
  const checkedJob = completeJob(job, installedVersion);
  return isFurtherThan(job, { stage: 'installing', progressPct: 99 })
    ? failJob(checkedJob, 'version_unchanged')
    : checkedJob;
}
