import type { Writable } from 'node:stream';

import { execa } from 'execa';

import { formatLoopbackUrl } from '../loopback';
import {
  PROJECT_DIRECTORY,
  startSubprocess,
  type Stoppable,
} from './subprocess';

const CONFIG_ARGS = [
  '--config',
  'dev/preview/vite.config.mts',
  '--logLevel',
  'warn',
];

function startVite(
  args: string[],
  port: number,
  log: Writable,
): Promise<Stoppable> {
  return startSubprocess({
    name: 'The preview',
    command: ['vite', ...args, ...CONFIG_ARGS, '--port', String(port)],
    readyUrl: formatLoopbackUrl(port),
    log,
  });
}

/** Serves the sources, with hot reload. */
export function startDevelopmentPreview(
  port: number,
  log: Writable,
): Promise<Stoppable> {
  return startVite(['dev'], port, log);
}

/** Builds the app in production mode, as a release does, and serves the result. */
export async function startProductionPreview(
  port: number,
  log: Writable,
  outputDirectory: string,
): Promise<Stoppable> {
  const outputArgs = ['--outDir', outputDirectory];
  await execa('vite', ['build', ...CONFIG_ARGS, ...outputArgs], {
    cwd: PROJECT_DIRECTORY,
    preferLocal: true,
  });
  return startVite(['preview', ...outputArgs], port, log);
}
