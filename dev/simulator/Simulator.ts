import { randomBytes } from 'node:crypto';

import type { StationOptions } from '../control/api';
import { UNSUPPORTED_MODEL } from './models';
import {
  SimulatedStation,
  type StationEnvironment,
  type StationRecord,
} from './SimulatedStation';

export interface SimulatorOptions extends StationEnvironment {
  defaultFirmwareVersion: string;
  /** Registers the unit with the server, as the factory does, and returns its secret. */
  provisionStation(serial: string, model: string): Promise<string>;
}

/** Every simulated station, by serial. */
export class Simulator {
  private readonly stations = new Map<string, SimulatedStation>();

  constructor(private readonly options: SimulatorOptions) {}

  async createStation({
    model,
    label,
    firmwareVersion,
    readings,
    behavior,
  }: StationOptions): Promise<SimulatedStation> {
    const serial = `${model.replace('-', '')}-${randomBytes(4).toString('hex').toUpperCase()}`;
    const secret =
      model === UNSUPPORTED_MODEL
        ? ''
        : await this.options.provisionStation(serial, model);
    return this.startStation({
      serial,
      secret,
      model,
      readings,
      behavior,
      label: label ?? serial,
      firmwareVersion: firmwareVersion ?? this.options.defaultFirmwareVersion,
      hasWifi: false,
    });
  }

  async startStation(record: StationRecord): Promise<SimulatedStation> {
    const station = await SimulatedStation.start(record, this.options);
    this.stations.set(record.serial, station);
    return station;
  }

  findStation(serial: string): SimulatedStation | undefined {
    return this.stations.get(serial);
  }

  getStation(serial: string): SimulatedStation {
    const station = this.findStation(serial);
    if (!station) {
      throw new Error(`No simulated station has the serial ${serial}`);
    }
    return station;
  }

  listStations(): SimulatedStation[] {
    return [...this.stations.values()];
  }

  async removeStation(serial: string): Promise<void> {
    const station = this.getStation(serial);
    this.stations.delete(serial);
    await station.stop();
  }

  async stop(): Promise<void> {
    await Promise.all(this.listStations().map(station => station.stop()));
  }
}
