import getPort from 'get-port';

import { LOOPBACK_HOST } from '../loopback';
import { SetupError } from './SetupError';

export interface StackPorts {
  server: number;
  admin: number;
  smtp: number;
  control: number;
  preview: number;
}

export async function findFreePorts(): Promise<StackPorts> {
  const findPort = (): Promise<number> => getPort({ host: LOOPBACK_HOST });
  return {
    server: await findPort(),
    admin: await findPort(),
    smtp: await findPort(),
    control: await findPort(),
    preview: await findPort(),
  };
}

export async function assertPortsAreFree(
  portsByName: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if ((await getPort({ host: LOOPBACK_HOST, port })) !== port) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the other \`npm run dev\`, or the process that \`lsof -i :${port}\` shows.`,
      );
    }
  }
}
