import { v4 as createUuid } from 'uuid';

import {
  advanceJob,
  createDirectJob,
  failTransfer,
  type DirectJob,
} from '../../domain/directFirmwareJob';
import { isJobActive } from '../../domain/firmwareJob';
import type { FirmwareRelease } from '../../networking/generated/server';
import type {
  LocalErrorResponse,
  UploadFirmwareParams,
} from '../../networking/generated/station';
import type { FirmwareStore } from '../../store/firmwareStore';
import type { CoreRuntime } from '../Runtime';
import type { DirectJobTracker } from './DirectJobTracker';
import { describeTransfer, type FirmwareFiles } from './FirmwareFiles';

/** Runs the phone's two stages of a direct job: it verifies the downloaded file and transfers it. */
export class DirectInstaller {
  constructor(
    private readonly core: CoreRuntime,
    private readonly store: FirmwareStore,
    private readonly files: FirmwareFiles,
    private readonly tracker: DirectJobTracker,
  ) {}

  /** Starts a new job unless one is active. Resolves when the transfer has ended; a failure is recorded in the job. */
  async installRelease(
    serial: string,
    release: FirmwareRelease,
  ): Promise<void> {
    const previousJob = this.tracker.getJob(serial);
    if (previousJob && isJobActive(previousJob)) {
      return;
    }
    const job = createDirectJob(
      { id: createUuid(), stationId: serial, version: release.version },
      previousJob,
    );
    this.tracker.saveJob(job);

    const abortController = new AbortController();
    const { signal } = abortController;
    const unsubscribe = this.store.subscribe(({ directJobs }) => {
      const currentJob = directJobs[serial];
      if (currentJob?.id !== job.id || !isJobActive(currentJob)) {
        abortController.abort();
      }
    });
    const errorCode = await this.transferFile(job, release, signal).catch(
      () => 'transfer_failed',
    );
    unsubscribe();

    if (!signal.aborted) {
      this.tracker.updateJob(serial, currentJob =>
        errorCode
          ? failTransfer(currentJob, errorCode)
          : advanceJob(currentJob, { stage: 'installing', progressPct: 0 }),
      );
    }
  }

  /** Resolves to the job's error code, or to null when the station has accepted the file. */
  private async transferFile(
    job: DirectJob,
    release: FirmwareRelease,
    signal: AbortSignal,
  ): Promise<string | null> {
    const { wifiBinding, stationClient, services } = this.core;
    const reportProgress = (progressPct: number): void => {
      if (!signal.aborted) {
        this.tracker.updateJob(job.stationId, currentJob =>
          advanceJob(currentJob, { stage: 'transferring', progressPct }),
        );
      }
    };

    if (!(await this.files.verifyFile(release))) {
      return 'file_damaged';
    }
    reportProgress(0);
    await wifiBinding.bind();
    const { version, sha256, signature } = release;
    const params: UploadFirmwareParams = {
      jobId: job.id,
      version,
      sha256,
      signature,
    };
    const { status, body } = await services.files.upload({
      ...describeTransfer(release, reportProgress),
      url: stationClient.getUri({ url: '/firmware', params }),
      signal,
    });
    if (status === 202) {
      return null;
    }
    const { code } = JSON.parse(body) as Partial<LocalErrorResponse>;
    return code && status < 500 ? code : 'transfer_failed';
  }
}
