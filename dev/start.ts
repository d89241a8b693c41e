import path from 'node:path';

import { DEFAULT_CONTROL_URL } from './control/api';
import { connectFromNode } from './control/nodeClient';
import { formatLoopbackUrl, LOOPBACK_HOST } from './loopback';
import { DEMO_EMAIL, seedDemo } from './seed/demo';
import { loadStationRecords, saveStationRecords } from './seed/stationRecords';
import type { CleanupStack } from './stack/CleanupStack';
import { createDatabase, openDatabase } from './stack/database';
import { assertPortsAreFree } from './stack/ports';
import { startDevelopmentPreview } from './stack/preview';
import { runUntilInterrupted } from './stack/runUntilInterrupted';
import { type Stack, startStack } from './stack/startStack';
import { PROJECT_DIRECTORY, startSubprocess } from './stack/subprocess';

const DEFAULT_DATABASE_DSN = 'root@tcp(127.0.0.1:3306)/wattkeep_dev';
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');

const PORTS = {
  server: 8080,
  metro: 8081,
  admin: 8082,
  smtp: 2525,
  control: Number(new URL(DEFAULT_CONTROL_URL).port),
  deviceStation: 4200,
  preview: 5173,
};

/** Seeds a new database; restores the simulated stations of an existing one. */
async function startStations(
  stack: Stack,
  cleanup: CleanupStack,
): Promise<void> {
  const database = openDatabase(stack.databaseDsn);
  cleanup.addStep(() => database.end());

  const records = await loadStationRecords(database);
  for (const record of records) {
    await stack.simulator.startStation(record);
  }
  if (records.length === 0) {
    const { control, close } = await connectFromNode(stack.controlUrl);
    await seedDemo(control, database);
    close();
  }

  const saveRecords = (): Promise<void> =>
    saveStationRecords(
      database,
      stack.simulator.listStations().map(station => station.getRecord()),
    );
  await saveRecords();
  cleanup.addStep(saveRecords);
}

/** A native build cannot report its Wi-Fi binding, so its phone has no mobile data to prefer. */
async function openDevicePhone({ phones }: Stack): Promise<void> {
  await phones.openPhone({
    id: 'device',
    settings: { hasMobileData: false },
    stationProxyPort: PORTS.deviceStation,
  });
}

function printSummary({ previewUrl, serverUrl, controlUrl }: Stack): void {
  console.log(`
Wattkeep is running. Ctrl-C stops everything.

  Preview and control panel  ${previewUrl}
  Server                     ${serverUrl}
  Admin API                  ${formatLoopbackUrl(PORTS.admin)}
  Metro                      ${formatLoopbackUrl(PORTS.metro)}
  Station, for a device      ${formatLoopbackUrl(PORTS.deviceStation)}
  Control API                ${controlUrl}
  SMTP inbox                 ${LOOPBACK_HOST}:${PORTS.smtp}

Sign in as ${DEMO_EMAIL}. The code appears here and in the control panel.
`);
}

void runUntilInterrupted(async cleanup => {
  const databaseDsn = process.env.WATTKEEP_DATABASE_DSN ?? DEFAULT_DATABASE_DSN;
  await assertPortsAreFree(PORTS);
  await createDatabase(databaseDsn);

  console.log('Building and starting the server...');
  let isReady = false;
  const stack = await startStack(
    {
      ports: PORTS,
      databaseDsn,
      dataDirectory: DATA_DIRECTORY,
      log: process.stdout,
      onEmail: ({ to, subject, text }) =>
        isReady && console.log(`\nEmail to ${to}: ${subject}\n${text}`),
    },
    cleanup,
  );
  await startStations(stack, cleanup);
  await openDevicePhone(stack);

  const preview = await startDevelopmentPreview(PORTS.preview, process.stdout);
  cleanup.addStep(() => preview.stop());

  const metro = await startSubprocess({
    name: 'Metro',
    command: [
      'react-native',
      'start',
      '--no-interactive',
      '--host',
      LOOPBACK_HOST,
      '--port',
      String(PORTS.metro),
    ],
    environment: {
      WATTKEEP_STATION_URL:
        process.env.WATTKEEP_STATION_URL ??
        formatLoopbackUrl(PORTS.deviceStation),
    },
    readyUrl: `${formatLoopbackUrl(PORTS.metro)}/status`,
    log: process.stdout,
  });
  cleanup.addStep(() => metro.stop());

  isReady = true;
  printSummary(stack);
});
