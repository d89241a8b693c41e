import { EventEmitter } from 'node:events';

import type { TelemetryReport } from '../../src/networking/generated/server';
import { CAPACITY_WH } from './models';
import { PowerSystem } from './PowerSystem';
import type { ModelCode, StationBehavior } from './types';

const DEFAULT_BEHAVIOR: StationBehavior = {
  batteryMode: 'simulated',
  isOffline: false,
  isSilent: false,
  ignoresCommands: false,
  commandDelayMs: 0,
  isAccessPointDown: false,
  accessPointDropOnJoin: 'none',
  garbledRoute: null,
  findsNoNetworks: false,
  joinDurationMs: 3000,
  firmwareFault: null,
  firmwareStageDurationMs: 5000,
};

interface StationEvents {
  /** A periodic measurement, which the cloud client may skip. */
  sample: [TelemetryReport];
  /** A frame that every connection sends at once. */
  report: [TelemetryReport];
  /** The behavior or the boot state changed. */
  change: [];
}

/** The state that the radio, the sockets and the firmware updater share. */
export class StationCore extends EventEmitter<StationEvents> {
  readonly power: PowerSystem;
  behavior = DEFAULT_BEHAVIOR;
  isRebooting = false;
  receivedCommandCount = 0;
  private clockOffsetMs = 0;

  constructor(
    readonly serial: string,
    readonly model: ModelCode,
    public firmwareVersion: string,
  ) {
    super();
    this.power = new PowerSystem(CAPACITY_WH[model]);
  }

  getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  setClock(serverTime: string): void {
    this.clockOffsetMs = Date.parse(serverTime) - Date.now();
  }

  setBehavior(changes: Partial<StationBehavior>): void {
    this.behavior = { ...this.behavior, ...changes };
    this.emit('change');
  }

  setRebooting(isRebooting: boolean): void {
    this.isRebooting = isRebooting;
    this.emit('change');
  }

  /** The outputs draw nothing during a reboot, and return as they were. */
  takeSample(elapsedMs: number): void {
    if (this.behavior.batteryMode === 'simulated' && !this.isRebooting) {
      this.power.advanceTime(elapsedMs);
    }
    if (!this.behavior.isSilent) {
      this.emit('sample', this.power.getReport());
    }
  }

  sendReport(overrides?: Partial<TelemetryReport>): void {
    if (!this.behavior.isSilent) {
      this.emit('report', { ...this.power.getReport(), ...overrides });
    }
  }
}
