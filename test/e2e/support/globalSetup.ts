import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FullConfig } from '@playwright/test';

import { CleanupStack } from '../../../dev/stack/CleanupStack';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../../dev/stack/database';
import { findFreePorts } from '../../../dev/stack/ports';
import { startProductionPreview } from '../../../dev/stack/preview';
import { startStack } from '../../../dev/stack/startStack';

const DEFAULT_DATABASE_DSN = 'root@tcp(127.0.0.1:3306)/';

/** Returns the URL of the control server. */
async function startTestStack(
  logDirectory: string,
  cleanup: CleanupStack,
): Promise<string> {
  const databaseDsn = replaceDatabaseName(
    process.env.WATTKEEP_TEST_DATABASE_DSN ?? DEFAULT_DATABASE_DSN,
    `wattkeep_e2e_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseDsn);
  cleanup.addStep(() => dropDatabase(databaseDsn));

  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'wattkeep-e2e-'));
  cleanup.addStep(() => rm(dataDirectory, { recursive: true }));

  await mkdir(logDirectory, { recursive: true });
  const log = createWriteStream(path.join(logDirectory, 'stack.log'));
  cleanup.addStep(() => log.end());

  const ports = await findFreePorts();
  const { controlUrl } = await startStack(
    { ports, databaseDsn, dataDirectory, log },
    cleanup,
  );
  const preview = await startProductionPreview(
    ports.preview,
    log,
    path.join(dataDirectory, 'preview'),
  );
  cleanup.addStep(() => preview.stop());
  return controlUrl;
}

/** Starts one stack for the run, unless WATTKEEP_TEST_CONTROL_URL names a running one. */
export default async function setUpStack({
  projects,
}: FullConfig): Promise<() => Promise<void>> {
  const cleanup = new CleanupStack();
  try {
    // The workers inherit this process's environment.
    process.env.WATTKEEP_TEST_CONTROL_URL ??= await startTestStack(
      projects[0]?.outputDir ?? '.',
      cleanup,
    );
  } catch (error) {
    await cleanup.runSteps();
    throw error;
  }
  return () => cleanup.runSteps();
}
