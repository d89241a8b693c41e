import path from 'node:path';
import type { Writable } from 'node:stream';

import { execa, ExecaError } from 'execa';

import { formatLoopbackUrl, LOOPBACK_HOST } from '../loopback';
import {
  ADMIN_TOKEN,
  FIRMWARE_PUBLIC_KEY_BASE64,
  JWT_SECRET,
} from './credentials';
import type { StackPorts } from './ports';
import { SetupError } from './SetupError';
import {
  PROJECT_DIRECTORY,
  startSubprocess,
  type Stoppable,
} from './subprocess';

export interface GoServerOptions {
  ports: StackPorts;
  databaseDsn: string;
  /** Holds the binary and the firmware files. */
  dataDirectory: string;
  log: Writable;
}

function createEnvironment({
  ports,
  databaseDsn,
  dataDirectory,
}: GoServerOptions): Record<string, string> {
  return {
    WATTKEEP_DATABASE_DSN: databaseDsn,
    WATTKEEP_HTTP_ADDR: `${LOOPBACK_HOST}:${ports.server}`,
    WATTKEEP_PUBLIC_URL: formatLoopbackUrl(ports.server),
    WATTKEEP_JWT_SECRET: JWT_SECRET,
    WATTKEEP_ADMIN_ADDR: `${LOOPBACK_HOST}:${ports.admin}`,
    WATTKEEP_ADMIN_TOKEN: ADMIN_TOKEN,
    WATTKEEP_SMTP_ADDR: `${LOOPBACK_HOST}:${ports.smtp}`,
    WATTKEEP_SMTP_TLS: 'none',
    WATTKEEP_MAIL_FROM: 'Wattkeep <no-reply@wattkeep.example>',
    WATTKEEP_FIRMWARE_DIR: path.join(dataDirectory, 'firmware'),
    WATTKEEP_FIRMWARE_PUBLIC_KEY: FIRMWARE_PUBLIC_KEY_BASE64,
    // Every phone and test shares one IP address.
    WATTKEEP_AUTH_RATE_LIMIT: '10000',
  };
}

async function buildBinary(binaryPath: string): Promise<void> {
  try {
    await execa(
      'go',
      ['-C', 'server', 'build', '-o', binaryPath, './cmd/wattkeep'],
      { cwd: PROJECT_DIRECTORY },
    );
  } catch (error) {
    if (error instanceof ExecaError && error.code === 'ENOENT') {
      throw new SetupError(
        'Go is not on PATH. Install the version in server/go.mod from https://go.dev/dl/.',
      );
    }
    throw new SetupError(
      `The server does not compile. ${(error as Error).message}`,
    );
  }
}

/** The real server, compiled from the work tree. */
export class GoServer {
  private subprocess?: Stoppable;

  constructor(private readonly options: GoServerOptions) {}

  /** Replaces a running server. Compiles first, so a compile error leaves that one untouched. */
  async start(): Promise<void> {
    const { dataDirectory, ports, log } = this.options;
    const binaryPath = path.join(dataDirectory, 'wattkeep');
    await buildBinary(binaryPath);
    await this.stop();
    this.subprocess = await startSubprocess({
      name: 'The server',
      command: [binaryPath, 'serve'],
      environment: createEnvironment(this.options),
      readyUrl: `${formatLoopbackUrl(ports.server)}/readyz`,
      log,
    });
  }

  async stop(): Promise<void> {
    await this.subprocess?.stop();
  }
}
