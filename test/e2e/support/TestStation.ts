import type { Pool } from 'mysql2/promise';

import type { ControlCalls } from '../../../dev/control/client';
import {
  generateHistory,
  type HourlyEnergy,
  insertHourlyEnergy,
} from '../../../dev/seed/history';
import type {
  Readings,
  StationBehavior,
  StationState,
} from '../../../dev/simulator/types';
import type {
  PortKey,
  Station,
  TelemetryReport,
} from '../../../src/networking/generated/server';

/** The control API for one simulated station. */
export class TestStation {
  constructor(
    protected readonly control: ControlCalls,
    readonly serial: string,
  ) {}

  getState(): Promise<StationState> {
    return this.control.getStation(this.serial);
  }

  setReadings(readings: Readings): Promise<void> {
    return this.control.setReadings(this.serial, readings);
  }

  setBehavior(behavior: Partial<StationBehavior>): Promise<void> {
    return this.control.setBehavior(this.serial, behavior);
  }

  setPort(key: PortKey, on: boolean): Promise<void> {
    return this.control.setPort(this.serial, key, on);
  }

  replayTelemetry(
    frames: Partial<TelemetryReport>[],
    intervalMs = 0,
  ): Promise<void> {
    return this.control.replayTelemetry(this.serial, frames, intervalMs);
  }

  resetToFactory(): Promise<void> {
    return this.control.factoryReset(this.serial);
  }
}

/** A station on an account. */
export class ClaimedStation extends TestStation {
  readonly id: string;
  readonly name: string;

  constructor(
    control: ControlCalls,
    private readonly database: Pool,
    private readonly station: Station,
  ) {
    super(control, station.serial);
    this.id = station.id;
    this.name = station.name;
  }

  /** Inserts six believable weeks by default. */
  insertHistory(
    hours: HourlyEnergy[] = generateHistory(this.station),
  ): Promise<void> {
    return insertHourlyEnergy(this.database, this.id, hours);
  }
}
