import type { Pool } from 'mysql2/promise';

import type { StationOptions } from '../control/api';
import type { ControlCalls } from '../control/client';
import { Account } from './Account';
import { generateHistory, insertHourlyEnergy } from './history';

export const DEMO_EMAIL = 'demo@wattkeep.example';

interface DemoStation extends StationOptions {
  label: string;
  isOffline?: boolean;
}

const CLAIMED_STATIONS: DemoStation[] = [
  {
    label: 'Cabin',
    model: 'WK-1500',
    firmwareVersion: '1.5.2',
    readings: { socPct: 64, inputSource: 'solar' },
  },
  { label: 'Van', model: 'WK-1000', readings: { socPct: 47 } },
  {
    label: 'Garage',
    model: 'WK-3000',
    readings: { socPct: 88 },
    isOffline: true,
  },
  {
    label: 'Shed',
    model: 'WK-1500',
    firmwareVersion: '1.4.2',
    readings: { socPct: 100, inputSource: 'mains' },
  },
];

const UNCLAIMED_STATIONS: StationOptions[] = [
  {
    label: 'New station',
    model: 'WK-3000',
    readings: { socPct: 52, inputSource: 'mains' },
  },
  { label: 'Unsupported station', model: 'WK-200' },
];

/** Creates the demo account and its stations through the real APIs. Only the history is inserted directly. */
export async function seedDemo(
  control: ControlCalls,
  database: Pool,
): Promise<void> {
  const account = await Account.signIn(control, DEMO_EMAIL);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  // An interrupted seed leaves stations that no simulated unit matches.
  for (const { id } of await account.listStations()) {
    await account.api.delete(`/stations/${id}`);
  }

  for (const { isOffline = false, ...options } of CLAIMED_STATIONS) {
    const { serial } = await control.createStation(options);
    const station = await account.claimStation(serial, options.label, timeZone);
    await control.setBehavior(serial, { isOffline });
    if (station.historySupported) {
      await insertHourlyEnergy(database, station.id, generateHistory(station));
    }
  }
  for (const options of UNCLAIMED_STATIONS) {
    await control.createStation(options);
  }
}
