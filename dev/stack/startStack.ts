import { mkdir } from 'node:fs/promises';

import type { Email, StackAddresses } from '../control/api';
import { createControlApi } from '../control/createControlApi';
import { startControlServer } from '../control/server';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../loopback';
import { startHomeRouter } from '../phone/homeRouter';
import { PhoneRegistry } from '../phone/PhoneRegistry';
import { LATEST_FIRMWARE_VERSION, RELEASES } from '../seed/releases';
import { Simulator } from '../simulator/Simulator';
import { Inbox } from '../smtp/Inbox';
import { AdminClient } from './AdminClient';
import type { CleanupStack } from './CleanupStack';
import { FIRMWARE_PUBLIC_KEY } from './credentials';
import { GoServer, type GoServerOptions } from './GoServer';

export interface StackOptions extends GoServerOptions {
  onEmail?(email: Email): void;
}

export interface Stack extends StackAddresses {
  controlUrl: string;
  simulator: Simulator;
  phones: PhoneRegistry;
}

/** Starts the inbox, the server, the simulator and the control server on an existing database. */
export async function startStack(
  options: StackOptions,
  cleanup: CleanupStack,
): Promise<Stack> {
  const { ports, databaseDsn, dataDirectory } = options;
  const serverUrl = formatLoopbackUrl(ports.server);
  const addresses = {
    serverUrl,
    databaseDsn,
    previewUrl: formatLoopbackUrl(ports.preview),
  };
  await mkdir(dataDirectory, { recursive: true });

  const inbox = new Inbox(options.onEmail);
  await inbox.listen(ports.smtp);
  cleanup.addStep(() => inbox.close());

  const server = new GoServer(options);
  await server.start();
  cleanup.addStep(() => server.stop());

  const admin = new AdminClient(formatLoopbackUrl(ports.admin));
  await Promise.all(RELEASES.map(release => admin.publishRelease(release)));

  const simulator = new Simulator({
    serverUrl,
    firmwarePublicKey: FIRMWARE_PUBLIC_KEY,
    defaultFirmwareVersion: LATEST_FIRMWARE_VERSION,
    provisionStation: (serial, model) => admin.provisionStation(serial, model),
  });
  cleanup.addStep(() => simulator.stop());

  const router = await startHomeRouter();
  cleanup.addStep(() => router.close());

  const phones = new PhoneRegistry({
    serverUrl,
    routerUrl: router.url,
    findStationUrl: serial => simulator.findStation(serial)?.localUrl ?? null,
  });
  cleanup.addStep(() => phones.stop());

  const api = createControlApi({
    addresses,
    server,
    admin,
    inbox,
    simulator,
    phones,
  });
  const controlServer = await startControlServer(api, phones, ports.control);
  cleanup.addStep(() => controlServer.close());

  return {
    ...addresses,
    controlUrl: `ws://${LOOPBACK_HOST}:${ports.control}`,
    simulator,
    phones,
  };
}
