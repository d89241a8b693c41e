import type { FirmwareJob } from '../networking/generated/server';

/** A job with no progress for this long has failed. */
export const FIRMWARE_STALL_TIMEOUT_MS = 5 * 60_000;

export function isJobActive({ state }: FirmwareJob): boolean {
  return state !== 'idle' && state !== 'done' && state !== 'failed';
}
