import {
  applyReconnection,
  applyReport,
  completeJob,
  failJob,
  failTransfer,
  type DirectJob,
} from '../../domain/directFirmwareJob';
import {
  FIRMWARE_STALL_TIMEOUT_MS,
  isJobActive,
} from '../../domain/firmwareJob';
import type { Unsubscribe } from '../../native/NativeServices';
import type { FirmwareJob } from '../../networking/generated/server';
import { setDeadline } from '../../networking/setDeadline';
import type { FirmwareStore } from '../../store/firmwareStore';
import type { LiveState } from '../../store/liveStore';
import { putFirmwareJob } from '../../store/liveUpdates';
import type { CoreRuntime } from '../Runtime';

/** Does for direct jobs what the server does for remote ones: persists them, applies reports and enforces the deadline. */
export class DirectJobTracker {
  private readonly deadlinesBySerial = new Map<string, Unsubscribe>();

  constructor(
    private readonly core: CoreRuntime,
    private readonly store: FirmwareStore,
  ) {}

  start(): void {
    // A transfer ends with the process; an installation continues without it.
    for (const job of Object.values(this.store.getState().directJobs)) {
      if (job) {
        this.saveJob(failTransfer(job, 'interrupted'));
      }
    }
    this.core.liveStore.subscribe((state, previous) =>
      this.handleLiveState(state, previous),
    );
    // The server's record also proves the new version, for a phone that left the access point.
    this.store.subscribe(({ stationsBySerial }, previous) => {
      if (stationsBySerial !== previous.stationsBySerial) {
        Object.entries(stationsBySerial).forEach(([serial, station]) =>
          this.updateJob(serial, job =>
            completeJob(job, station.firmwareVersion),
          ),
        );
      }
    });
  }

  getJob(serial: string): DirectJob | undefined {
    return this.store.getState().directJobs[serial];
  }

  updateJob(serial: string, transition: (job: DirectJob) => DirectJob): void {
    const job = this.getJob(serial);
    const nextJob = job && transition(job);
    if (nextJob && nextJob !== job) {
      this.saveJob(nextJob);
    }
  }

  saveJob(job: DirectJob): void {
    const serial = job.stationId;
    this.deadlinesBySerial.get(serial)?.();
    if (isJobActive(job)) {
      this.deadlinesBySerial.set(serial, this.startDeadline(job));
    }
    this.store.setState(({ directJobs }) => ({
      directJobs: { ...directJobs, [serial]: job },
    }));
    this.discardObsoleteReport(serial);
  }

  private startDeadline({ stationId, updatedAt }: DirectJob): Unsubscribe {
    const elapsedMs = Math.abs(Date.now() - Date.parse(updatedAt));
    return setDeadline(
      this.core.services.appLifecycle,
      Math.max(0, FIRMWARE_STALL_TIMEOUT_MS - elapsedMs),
      () => this.updateJob(stationId, job => failJob(job, 'timeout')),
    );
  }

  private handleLiveState(state: LiveState, previous: LiveState): void {
    const identity = state.directIdentity;
    if (!identity) {
      return;
    }
    const { serial, firmwareVersion } = identity;
    if (identity !== previous.directIdentity) {
      this.updateJob(serial, job => applyReconnection(job, firmwareVersion));
    }
    const entry = state.firmwareJobs[serial];
    if (
      entry !== previous.firmwareJobs[serial] &&
      entry?.job.stationId === serial
    ) {
      this.handleReport(entry.job);
    }
  }

  private handleReport(report: FirmwareJob): void {
    const job = this.getJob(report.stationId);
    const nextJob = applyReport(job, report);
    if (!nextJob || nextJob === job) {
      this.discardObsoleteReport(report.stationId);
      return;
    }
    this.saveJob(nextJob);
    if (report.state === 'done') {
      // A new connection reads the installed version.
      this.core.connections.direct.reconnect();
    }
  }

  /** The last report of an ended or superseded job must not keep the station's status at `updating`. */
  private discardObsoleteReport(serial: string): void {
    const { liveStore } = this.core;
    const report = liveStore.getState().firmwareJobs[serial]?.job;
    const job = this.getJob(serial);
    const isCurrent = job && job.id === report?.id && isJobActive(job);
    if (report?.stationId === serial && !isCurrent) {
      liveStore.setState(state => putFirmwareJob(state, serial, null));
    }
  }
}
