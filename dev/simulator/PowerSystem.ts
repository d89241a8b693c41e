import type {
  InputSource,
  PortKey,
  PortState,
  ProfileCommand,
  TelemetryReport,
} from '../../src/networking/generated/server';
import { getInputWatts, getLoadWatts, type PortWatts } from './powerCurves';
import type { Readings } from './types';

const PORT_KEYS: PortKey[] = ['ac', 'v12', 'usb'];
const LOAD_SHARES: PortWatts = { ac: 15, v12: 3, usb: 2 };
const MS_PER_HOUR = 3_600_000;
/** The simulated day starts mid-morning, so that a solar station charges at any real time of day. */
const START_HOUR = 10;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The battery, its input and its three output groups. */
export class PowerSystem {
  profile: ProfileCommand = {
    id: 'max',
    maxChargePct: 100,
    minDischargePct: 0,
  };
  private readonly isPortOn: Record<PortKey, boolean> = {
    ac: true,
    v12: true,
    usb: true,
  };
  private whRemaining: number;
  private inputSource: InputSource = 'none';
  private hour = START_HOUR;
  private isAtCeiling = false;
  private imposedWattsIn?: number;
  private imposedLoads?: PortWatts;
  private imposedTempC?: number | null;

  constructor(readonly capacityWh: number) {
    this.whRemaining = capacityWh * 0.8;
  }

  setReadings(readings: Readings): void {
    if (readings.socPct !== undefined) {
      this.whRemaining = this.convertToWh(readings.socPct);
    }
    this.whRemaining = readings.whRemaining ?? this.whRemaining;
    if (readings.inputSource !== undefined) {
      this.inputSource = readings.inputSource;
      this.imposedWattsIn = undefined;
    }
    if (readings.wattsIn !== undefined) {
      this.imposedWattsIn = readings.wattsIn;
      if (readings.wattsIn > 0 && this.inputSource === 'none') {
        this.inputSource = 'solar';
      }
    }
    if (readings.wattsOut !== undefined) {
      this.imposedLoads = this.divideLoad(readings.wattsOut);
    }
    if (readings.tempC !== undefined) {
      this.imposedTempC = readings.tempC;
    }
    this.isAtCeiling = false;
  }

  setPort(key: PortKey, on: boolean): void {
    this.isPortOn[key] = on;
  }

  /** True when the charge is at the floor and nothing comes in. */
  isDepleted(): boolean {
    return (
      this.whRemaining <= this.convertToWh(this.profile.minDischargePct) &&
      this.getReport().wattsIn === 0
    );
  }

  /** Integrates the charge. Charging stops at the ceiling, and the outputs switch off at the floor. */
  advanceTime(elapsedMs: number): void {
    const elapsedHours = elapsedMs / MS_PER_HOUR;
    const netWatts = this.getAvailableWatts() - this.getReport().wattsOut;
    const ceilingWh = this.convertToWh(this.profile.maxChargePct);
    const floorWh = this.convertToWh(this.profile.minDischargePct);

    // A charge that is already past a limit stays where it is.
    const highestWh = Math.max(ceilingWh, this.whRemaining);
    const lowestWh = Math.min(floorWh, this.whRemaining);
    this.whRemaining = Math.min(
      highestWh,
      Math.max(lowestWh, this.whRemaining + netWatts * elapsedHours),
    );
    this.hour += elapsedHours;

    this.isAtCeiling = this.whRemaining >= ceilingWh;
    if (netWatts < 0 && this.whRemaining <= floorWh) {
      PORT_KEYS.forEach(key => this.setPort(key, false));
    }
  }

  getReport(): TelemetryReport {
    const ports = this.getPortStates();
    const wattsOut = sumValues(ports.map(port => port.watts));
    // At the ceiling the input only passes through to the outputs.
    const wattsIn = Math.min(
      this.getAvailableWatts(),
      this.isAtCeiling ? wattsOut : Infinity,
    );
    const naturalTempC = Math.round(
      21 + (20 * (wattsIn + wattsOut)) / this.capacityWh,
    );
    return {
      socPct: Math.round((100 * this.whRemaining) / this.capacityWh),
      whRemaining: Math.round(this.whRemaining),
      wattsIn,
      wattsOut,
      tempC: this.imposedTempC === undefined ? naturalTempC : this.imposedTempC,
      charging: wattsIn > wattsOut,
      inputSource: this.inputSource,
      ports,
      profileId: this.profile.id,
      maxChargePct: this.profile.maxChargePct,
      minDischargePct: this.profile.minDischargePct,
    };
  }

  private getAvailableWatts(): number {
    return (
      this.imposedWattsIn ??
      Math.round(getInputWatts(this.inputSource, this.capacityWh, this.hour))
    );
  }

  private getPortStates(): PortState[] {
    const loads = this.imposedLoads ?? getLoadWatts(this.hour);
    return PORT_KEYS.map(key => ({
      key,
      on: this.isPortOn[key],
      watts: this.isPortOn[key] ? Math.round(loads[key]) : 0,
      pending: false,
    }));
  }

  /** Whole watts that add up to `totalWatts`. */
  private divideLoad(totalWatts: number): PortWatts {
    const activeKeys = PORT_KEYS.filter(key => this.isPortOn[key]);
    const loads: PortWatts = { ac: 0, v12: 0, usb: 0 };
    let remainingWatts = totalWatts;
    let remainingShares = sumValues(activeKeys.map(key => LOAD_SHARES[key]));
    for (const key of activeKeys) {
      loads[key] = Math.round(
        (remainingWatts * LOAD_SHARES[key]) / remainingShares,
      );
      remainingWatts -= loads[key];
      remainingShares -= LOAD_SHARES[key];
    }
    return loads;
  }

  private convertToWh(percent: number): number {
    return (this.capacityWh * percent) / 100;
  }
}
