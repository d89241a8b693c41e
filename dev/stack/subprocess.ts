import path from 'node:path';
import type { Writable } from 'node:stream';

import { execa } from 'execa';

import { waitUntil } from '../waitUntil';
import { SetupError } from './SetupError';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const START_TIMEOUT_MS = 120_000;
const OUTPUT_TAIL_LENGTH = 2000;

export interface Stoppable {
  stop(): Promise<void>;
}

export interface SubprocessOptions {
  name: string;
  command: [string, ...string[]];
  environment?: Record<string, string>;
  /** Answers with a 2xx status once the process is ready. */
  readyUrl: string;
  log: Writable;
}

function isReady(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

export async function startSubprocess({
  name,
  command,
  environment,
  readyUrl,
  log,
}: SubprocessOptions): Promise<Stoppable> {
  const [file, ...args] = command;
  const subprocess = execa(file, args, {
    cwd: PROJECT_DIRECTORY,
    env: environment,
    preferLocal: true,
    all: true,
    buffer: false,
    reject: false,
  });
  let outputTail = '';
  subprocess.all.on('data', (chunk: Buffer) => {
    outputTail = (outputTail + chunk.toString()).slice(-OUTPUT_TAIL_LENGTH);
    log.write(chunk);
  });

  await waitUntil(
    `${name} at ${readyUrl}`,
    () => {
      if (subprocess.exitCode !== null) {
        throw new SetupError(
          `${name} exited with code ${subprocess.exitCode}:\n${outputTail}`,
        );
      }
      return isReady(readyUrl);
    },
    START_TIMEOUT_MS,
  );

  return {
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
