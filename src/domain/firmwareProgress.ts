import type { FirmwareJob } from '../networking/generated/server';

export const FIRMWARE_STAGES = [
  'downloading',
  'transferring',
  'installing',
  'rebooting',
] as const;

export type FirmwareStage = (typeof FIRMWARE_STAGES)[number];

/** `progressPct` is the progress within `stage`. */
export interface StageProgress {
  stage: FirmwareStage;
  progressPct: number;
}

/** The server does not keep the stage of a failed job, but most error codes imply it. */
const STAGES_BY_ERROR: Partial<Record<string, FirmwareStage>> = {
  download_failed: 'downloading',
  hash_mismatch: 'downloading',
  signature_invalid: 'downloading',
  transfer_failed: 'transferring',
  install_failed: 'installing',
  version_unchanged: 'rebooting',
};

/** Returns the stage in which `job` is running or has failed, or null when that is unknown. */
export function findJobStage(
  job: FirmwareJob & { stage?: FirmwareStage },
): FirmwareStage | null {
  return (
    job.stage ??
    FIRMWARE_STAGES.find(stage => stage === job.state) ??
    STAGES_BY_ERROR[job.error ?? ''] ??
    null
  );
}

export function isFurtherThan(
  progress: StageProgress,
  reference: StageProgress,
): boolean {
  return progress.stage === reference.stage
    ? progress.progressPct > reference.progressPct
    : FIRMWARE_STAGES.indexOf(progress.stage) >
        FIRMWARE_STAGES.indexOf(reference.stage);
}

/** Returns the whole percent to show for an active job. It stays below 100 until the station has returned. */
export function getJobPct(job: FirmwareJob): number {
  const stageIndex = FIRMWARE_STAGES.indexOf(
    findJobStage(job) ?? 'downloading',
  );
  const overallPct =
    (stageIndex * 100 + job.progressPct) / FIRMWARE_STAGES.length;
  return Math.min(99, Math.floor(overallPct));
}
