import type { KeyObject } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import type {
  FirmwareJob,
  FirmwareRelease,
  FirmwareState,
} from '../../src/networking/generated/server';
import type { LocalErrorCode } from '../../src/networking/generated/station';
import { findFirmwareDefect, type FirmwareManifest } from './firmwareSignature';
import type { StationCore } from './StationCore';
import type { FirmwareStage } from './types';

const MIN_CHARGE_PCT = 30;
const STEP_PCT = 20;
const FAULT_PCT = 40;

const STAGE_ERRORS: Record<FirmwareStage, string> = {
  downloading: 'download_failed',
  transferring: 'transfer_failed',
  installing: 'install_failed',
  rebooting: 'version_unchanged',
};

/** The message is the code for `FirmwareJob.error`. */
class UpdateFailure extends Error {}

async function downloadFile(url: string, signal: AbortSignal): Promise<Buffer> {
  const file = await fetch(url, { signal })
    .then(response => (response.ok ? response.arrayBuffer() : null))
    .catch(() => null);
  if (!file) {
    throw new UpdateFailure(STAGE_ERRORS.downloading);
  }
  return Buffer.from(file);
}

/** Runs one job at a time. A new job replaces a stalled one. */
export class FirmwareUpdater extends EventEmitter<{ progress: [FirmwareJob] }> {
  job: FirmwareJob | null = null;
  private abortController = new AbortController();

  constructor(
    private readonly station: StationCore,
    private readonly publicKey: KeyObject,
  ) {
    super();
  }

  /** Resolves when the job has ended. */
  async installFromServer(
    jobId: string,
    release: FirmwareRelease,
  ): Promise<void> {
    if (jobId === this.job?.id) {
      return;
    }
    await this.runJob(jobId, release.version, async signal => {
      if (this.isChargeTooLow()) {
        throw new UpdateFailure('charge_too_low');
      }
      await this.runStage('downloading', signal);
      const file = await downloadFile(release.fileUrl, signal);
      const defect = findFirmwareDefect(
        file,
        this.station.model,
        release,
        this.publicKey,
      );
      if (defect) {
        throw new UpdateFailure(defect);
      }
      await this.runStage('transferring', signal);
    });
  }

  /** Resolves to the cause of a refusal, or to null once the installation has started. */
  async installFromUpload(
    jobId: string,
    manifest: FirmwareManifest,
    file: Buffer,
    signal: AbortSignal,
  ): Promise<LocalErrorCode | null> {
    await this.waitWhileStalled('transferring', signal);
    const refusal =
      this.findUploadRefusal(manifest.version) ??
      findFirmwareDefect(file, this.station.model, manifest, this.publicKey);
    if (!refusal) {
      void this.runJob(jobId, manifest.version);
    }
    return refusal;
  }

  abortJob(): void {
    this.abortController.abort();
  }

  private findUploadRefusal(version: string): LocalErrorCode | null {
    const state = this.job?.state ?? 'idle';
    const installedVersion = this.station.firmwareVersion.replace(/^v/, '');
    if (
      !['idle', 'done', 'failed'].includes(state) &&
      !this.hasFault('stall', state)
    ) {
      return 'job_in_progress';
    }
    if (version.localeCompare(installedVersion, 'en', { numeric: true }) <= 0) {
      return 'firmware_up_to_date';
    }
    if (this.isChargeTooLow()) {
      return 'charge_too_low';
    }
    return this.hasFault('fail', 'transferring') ? 'internal_error' : null;
  }

  private async runJob(
    id: string,
    version: string,
    obtainFile?: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    this.abortJob();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.job = {
      id,
      version,
      stationId: this.station.serial,
      state: 'idle',
      progressPct: 0,
      error: null,
      updatedAt: '',
    };
    try {
      await obtainFile?.(signal);
      await this.runStage('installing', signal);
      await this.rebootInto(version, signal);
      this.updateJob({ state: 'done', progressPct: 100 });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (!(error instanceof UpdateFailure)) {
        throw error;
      }
      this.updateJob({ state: 'failed', error: error.message });
    }
  }

  private async runStage(
    stage: FirmwareStage,
    signal: AbortSignal,
  ): Promise<void> {
    for (let progressPct = 0; progressPct < 100; progressPct += STEP_PCT) {
      this.updateJob({ state: stage, progressPct });
      await this.waitForPercent(STEP_PCT, signal);
      if (progressPct === FAULT_PCT) {
        await this.applyFault(stage, signal);
      }
    }
    this.updateJob({ progressPct: 100 });
  }

  private async rebootInto(
    version: string,
    signal: AbortSignal,
  ): Promise<void> {
    this.updateJob({ state: 'rebooting', progressPct: 0 });
    await this.waitForPercent(STEP_PCT, signal);
    this.station.setRebooting(true);
    try {
      await this.waitForPercent(100 - STEP_PCT, signal);
      await this.applyFault('rebooting', signal);
      if (this.station.behavior.firmwareFault?.type === 'rollback') {
        throw new UpdateFailure(STAGE_ERRORS.rebooting);
      }
      this.station.firmwareVersion = version;
    } finally {
      this.station.setRebooting(false);
    }
  }

  private async applyFault(
    stage: FirmwareStage,
    signal: AbortSignal,
  ): Promise<void> {
    await this.waitWhileStalled(stage, signal);
    if (this.hasFault('fail', stage)) {
      throw new UpdateFailure(STAGE_ERRORS[stage]);
    }
  }

  private async waitWhileStalled(
    stage: FirmwareStage,
    signal: AbortSignal,
  ): Promise<void> {
    while (this.hasFault('stall', stage)) {
      await once(this.station, 'change', { signal });
    }
  }

  private waitForPercent(percent: number, signal: AbortSignal): Promise<void> {
    return delay(
      (this.station.behavior.firmwareStageDurationMs * percent) / 100,
      undefined,
      { signal },
    );
  }

  private hasFault(type: 'fail' | 'stall', stage: FirmwareState): boolean {
    const fault = this.station.behavior.firmwareFault;
    return fault?.type === type && fault.stage === stage;
  }

  private isChargeTooLow(): boolean {
    return this.station.power.getReport().socPct < MIN_CHARGE_PCT;
  }

  private updateJob(changes: Partial<FirmwareJob>): void {
    if (this.job) {
      this.job = {
        ...this.job,
        ...changes,
        updatedAt: this.station.getTime().toISOString(),
      };
      this.emit('progress', this.job);
    }
  }
}
