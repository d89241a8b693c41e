import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';
import type { Pool } from 'mysql2/promise';

import type { StackAddresses, StationOptions } from '../../../dev/control/api';
import type { ControlCalls } from '../../../dev/control/client';
import { connectFromNode } from '../../../dev/control/nodeClient';
import { Account } from '../../../dev/seed/Account';
import { openDatabase } from '../../../dev/stack/database';
import { ClaimedStation, TestStation } from './TestStation';

const DEFAULT_READINGS = { socPct: 80, wattsIn: 0, wattsOut: 120, tempC: 24 };
const DEFAULT_BEHAVIOR = {
  batteryMode: 'fixed',
  joinDurationMs: 1000,
  firmwareStageDurationMs: 1000,
} as const;

interface ClaimOptions extends Partial<StationOptions> {
  name?: string;
  timeZone?: string;
  owner?: Account;
}

interface TestFixtures {
  /** A new user without stations. */
  account: Account;
  createAccount(): Promise<Account>;
  /** A station from the factory: no Wi-Fi and no owner. Its readings stay as they are set. */
  createStation(options?: Partial<StationOptions>): Promise<TestStation>;
  /** A live station, claimed by `account` unless `owner` is given. */
  addStation(options?: ClaimOptions): Promise<ClaimedStation>;
}

interface WorkerFixtures {
  controlUrl: string;
  control: ControlCalls;
  addresses: StackAddresses;
  database: Pool;
}

export function createUniqueEmail(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

export const stackTest = base.extend<TestFixtures, WorkerFixtures>({
  controlUrl: [
    process.env.WATTKEEP_TEST_CONTROL_URL ?? '',
    { scope: 'worker' },
  ],
  control: [
    async ({ controlUrl }, provide) => {
      const { control, close } = await connectFromNode(controlUrl);
      await provide(control);
      close();
    },
    { scope: 'worker' },
  ],
  addresses: [
    async ({ control }, provide) => provide(await control.getAddresses()),
    { scope: 'worker' },
  ],
  database: [
    async ({ addresses }, provide) => {
      const database = openDatabase(addresses.databaseDsn);
      await provide(database);
      await database.end();
    },
    { scope: 'worker' },
  ],

  createAccount: ({ control }, provide) =>
    provide(() => Account.signIn(control, createUniqueEmail())),
  account: async ({ createAccount }, provide) => provide(await createAccount()),

  createStation: async ({ control }, provide) => {
    const serials: string[] = [];
    await provide(async ({ readings, behavior, ...options } = {}) => {
      const { serial } = await control.createStation({
        model: 'WK-1500',
        ...options,
        readings: { ...DEFAULT_READINGS, ...readings },
        behavior: { ...DEFAULT_BEHAVIOR, ...behavior },
      });
      serials.push(serial);
      return new TestStation(control, serial);
    });
    await Promise.all(serials.map(serial => control.removeStation(serial)));
  },
  addStation: ({ control, database, account, createStation }, provide) =>
    provide(
      async ({
        name = 'Cabin',
        timeZone = 'UTC',
        owner = account,
        ...options
      } = {}) => {
        const { serial } = await createStation(options);
        return new ClaimedStation(
          control,
          database,
          await owner.claimStation(serial, name, timeZone),
        );
      },
    ),
});
