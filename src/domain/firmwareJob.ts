import { number, object, string } from 'yup';

import type { FirmwareJob } from '../networking/generated/server';

/** A job with no progress for this long has failed. */
export const FIRMWARE_STALL_TIMEOUT_MS = 5 * 60_000;

export function isJobActive({ state }: FirmwareJob): boolean {
  return state !== 'idle' && state !== 'done' && state !== 'failed';
}

const jobSchema = object({
  id: string().required(),
  stationId: string().required(),
  version: string().required(),
  state: string().required(),
  progressPct: number().required(),
})
  .required()
  .strict();

/** A direct connection has no server to check what the station reports. */
export function isWellFormedJob(job: unknown): boolean {
  return jobSchema.isValidSync(job);
}
