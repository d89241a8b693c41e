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

/** `development` serves the sources; `production` builds them first, as a release does. */
export type PreviewMode = 'development' | 'production';

export interface PreviewOptions {
  mode: PreviewMode;
  port: number;
  outputDirectory: string;
  log: Writable;
}

export async function startPreview({
  mode,
  port,
  outputDirectory,
  log,
}: PreviewOptions): Promise<Stoppable> {
  const outputArgs = ['--outDir', outputDirectory];
  if (mode === 'production') {
    await execa('vite', ['build', ...CONFIG_ARGS, ...outputArgs], {
      cwd: PROJECT_DIRECTORY,
      preferLocal: true,
    });
  }
  const serveArgs =
    mode === 'production' ? ['preview', ...outputArgs] : ['dev'];
  return startSubprocess({
    name: 'The preview',
    command: ['vite', ...serveArgs, ...CONFIG_ARGS, '--port', String(port)],
    readyUrl: formatLoopbackUrl(port),
    log,
  });
}
