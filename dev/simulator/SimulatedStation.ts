import type { KeyObject } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type {
  PortKey,
  TelemetryReport,
} from '../../src/networking/generated/server';
import type { Listener } from '../loopback';
import { waitUntil } from '../waitUntil';
import { startAccessPoint } from './accessPoint';
import { CloudClient } from './CloudClient';
import { FirmwareUpdater } from './FirmwareUpdater';
import { StationCore } from './StationCore';
import type {
  ModelCode,
  Readings,
  StationBehavior,
  StationState,
} from './types';
import { WifiClient } from './WifiClient';
import { WIFI_NETWORKS } from './wifiNetworks';

const SAMPLE_INTERVAL_MS = 1000;

/** What a station keeps across a power cycle. */
export interface StationRecord {
  serial: string;
  secret: string;
  model: ModelCode;
  label: string;
  firmwareVersion: string;
  hasWifi: boolean;
  readings?: Readings;
  behavior?: Partial<StationBehavior>;
}

export interface StationEnvironment {
  serverUrl: string;
  firmwarePublicKey: KeyObject;
}

/** One whole unit, with the operations that the control API offers. */
export class SimulatedStation {
  readonly core: StationCore;
  private readonly wifi: WifiClient;
  private readonly firmware: FirmwareUpdater;
  private readonly cloud: CloudClient;
  private accessPoint!: Listener;
  private sampleTimer?: NodeJS.Timeout;

  private constructor(
    private readonly record: StationRecord,
    { serverUrl, firmwarePublicKey }: StationEnvironment,
  ) {
    this.core = new StationCore(
      record.serial,
      record.model,
      record.firmwareVersion,
    );
    this.core.setBehavior(record.behavior ?? {});
    this.core.power.setReadings(record.readings ?? {});
    this.wifi = new WifiClient(this.core);
    this.firmware = new FirmwareUpdater(this.core, firmwarePublicKey);
    this.cloud = new CloudClient(this.core, this.wifi, this.firmware, {
      serverUrl,
      secret: record.secret,
    });
  }

  static async start(
    record: StationRecord,
    environment: StationEnvironment,
  ): Promise<SimulatedStation> {
    const station = new SimulatedStation(record, environment);
    station.accessPoint = await startAccessPoint(
      station.core,
      station.wifi,
      station.firmware,
    );
    station.sampleTimer = setInterval(
      () => station.core.takeSample(SAMPLE_INTERVAL_MS),
      SAMPLE_INTERVAL_MS,
    );
    if (record.hasWifi) {
      station.wifi.connectTo(WIFI_NETWORKS.home);
    }
    return station;
  }

  get localUrl(): string {
    return this.accessPoint.url;
  }

  getState(): StationState {
    const {
      serial,
      model,
      firmwareVersion,
      behavior,
      receivedCommandCount,
      power,
    } = this.core;
    return {
      serial,
      model,
      firmwareVersion,
      behavior,
      receivedCommandCount,
      label: this.record.label,
      isCloudConnected: this.cloud.isConnected,
      network: this.wifi.network,
      telemetry: power.getReport(),
      firmwareJob: this.firmware.job,
      lastJoinRequest: this.wifi.lastJoinRequest,
    };
  }

  /** Keeps the initial readings and no fault but `isOffline`, so that every start shows the same demo. */
  getRecord(): StationRecord {
    return {
      ...this.record,
      firmwareVersion: this.core.firmwareVersion,
      hasWifi: this.wifi.network !== null,
      behavior: { isOffline: this.core.behavior.isOffline },
    };
  }

  async joinHomeWifi(claimSecret: string): Promise<void> {
    this.wifi.connectTo(WIFI_NETWORKS.home, claimSecret);
    await waitUntil(
      `the handshake of ${this.core.serial}`,
      () => this.cloud.isConnected,
    );
  }

  setReadings(readings: Readings): void {
    this.core.power.setReadings(readings);
    // The server accepts a large change of charge only when a second frame agrees.
    this.core.sendReport();
    this.core.sendReport();
  }

  setPort(key: PortKey, on: boolean): void {
    this.core.power.setPort(key, on);
    this.core.sendReport();
  }

  async replayTelemetry(
    frames: Partial<TelemetryReport>[],
    intervalMs: number,
  ): Promise<void> {
    for (const frame of frames) {
      this.core.sendReport(frame);
      await delay(intervalMs);
    }
  }

  /** The server learns of the reset when the station next joins a network. */
  resetToFactory(): void {
    this.cloud.hasUnreportedFactoryReset = true;
    this.wifi.forgetNetwork();
  }

  async stop(): Promise<void> {
    clearInterval(this.sampleTimer);
    this.firmware.abortJob();
    this.wifi.forgetNetwork();
    await this.accessPoint.close();
  }
}
