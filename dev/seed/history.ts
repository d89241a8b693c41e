import type { Pool } from 'mysql2/promise';

import type { Station } from '../../src/networking/generated/server';
import { getInputWatts, getLoadWatts } from '../simulator/powerCurves';

const MS_PER_HOUR = 3_600_000;
const HISTORY_HOURS = 42 * 24;
const STEPS_PER_HOUR = 20;
/** Hours before now in which the station was unplugged. */
const GAP = { oldestAge: 11 * 24 + 5, newestAge: 8 * 24 + 14 };
/** The fraction of full sun on successive days. */
const SUN_FRACTIONS = [0.95, 0.8, 0.55, 0.9, 1, 0.7, 0.35, 0.6, 0.85, 1, 0.75];
/** The load on successive days, relative to the simulator's. */
const LOAD_FACTORS = [0.7, 0.85, 0.65, 1, 0.8, 0.6, 0.9, 0.75];

export interface HourlyEnergy {
  /** The start of an hour in the station's time zone. */
  start: Date;
  whIn: number;
  whOut: number;
}

/** The server answers from hour rows at once, and rebuilds its day rows at the next roll-up. */
export async function insertHourlyEnergy(
  database: Pool,
  stationId: string,
  hours: HourlyEnergy[],
): Promise<void> {
  const rows = hours.map(({ start, whIn, whOut }) => [
    stationId,
    'hour',
    start,
    whIn,
    whOut,
  ]);
  await database.query(
    'REPLACE INTO energy_buckets (station_id, period, start_at, wh_in, wh_out) VALUES ?',
    [rows],
  );
  await database.query('DELETE FROM energy_rollups WHERE station_id = ?', [
    stationId,
  ]);
}

function getLocalTime(
  time: number,
  timeZone: string,
): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = new Date(time)
    .toLocaleTimeString('en-GB', { timeZone })
    .split(':')
    .map(Number);
  return { hour, minute };
}

/** Six weeks of a solar-powered station up to the current hour, with changing weather and one gap. */
export function generateHistory({
  capacityWh,
  timeZone,
}: Pick<Station, 'capacityWh' | 'timeZone'>): HourlyEnergy[] {
  const minuteStart = new Date().setSeconds(0, 0);
  const hourStart =
    minuteStart - getLocalTime(minuteStart, timeZone).minute * 60_000;
  const hours: HourlyEnergy[] = [];
  let whRemaining = capacityWh / 2;
  let dayIndex = 0;

  for (let age = HISTORY_HOURS; age > 0; age -= 1) {
    const start = hourStart - age * MS_PER_HOUR;
    const { hour } = getLocalTime(start, timeZone);
    dayIndex += hour === 0 ? 1 : 0;
    const sunFraction = SUN_FRACTIONS[dayIndex % SUN_FRACTIONS.length] ?? 1;
    const loadFactor = LOAD_FACTORS[dayIndex % LOAD_FACTORS.length] ?? 1;

    const { solarWh, loadWh } = integrateHour(capacityWh, hour);
    const whOut = Math.min(
      loadWh * loadFactor,
      whRemaining + solarWh * sunFraction,
    );
    const whIn = Math.min(
      solarWh * sunFraction,
      capacityWh - whRemaining + whOut,
    );
    whRemaining += whIn - whOut;
    if (age > GAP.oldestAge || age < GAP.newestAge) {
      hours.push({ start: new Date(start), whIn, whOut });
    }
  }
  return hours;
}

function integrateHour(
  capacityWh: number,
  hour: number,
): { solarWh: number; loadWh: number } {
  let solarWh = 0;
  let loadWh = 0;
  for (let step = 0; step < STEPS_PER_HOUR; step += 1) {
    const time = hour + step / STEPS_PER_HOUR;
    const { ac, v12, usb } = getLoadWatts(time);
    solarWh += getInputWatts('solar', capacityWh, time) / STEPS_PER_HOUR;
    loadWh += (ac + v12 + usb) / STEPS_PER_HOUR;
  }
  return { solarWh, loadWh };
}
