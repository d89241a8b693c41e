import { createHash } from 'node:crypto';

import type {
  FirmwareJob,
  FirmwareRelease,
} from '../../src/networking/generated/server';
import { createFakeServices } from './fakeServices';
import { createStation } from './fixtures';
import type { StartOptions } from './startRuntime';

export const FIRMWARE_IMAGE = 'firmware image 1.10.0';

export const OUTDATED_STATION = createStation({ firmwareVersion: '1.9.9' });

export function createRelease(
  overrides: Partial<FirmwareRelease> = {},
  image = FIRMWARE_IMAGE,
): FirmwareRelease {
  const sha256 = createHash('sha256').update(image).digest('hex');
  return {
    model: OUTDATED_STATION.model,
    version: '1.10.0',
    notesUrl: 'http://127.0.0.1:1/notes/1.10.0',
    minAppVersion: '1.0.0',
    fileUrl: `http://127.0.0.1:1/firmware/files/${sha256}`,
    sizeBytes: image.length,
    sha256,
    signature: 'c2ln+mF0/XJl==',
    ...overrides,
  };
}

export function createJob(overrides: Partial<FirmwareJob> = {}): FirmwareJob {
  return {
    id: 'job-1',
    stationId: OUTDATED_STATION.id,
    version: '1.10.0',
    state: 'downloading',
    progressPct: 0,
    error: null,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Start options for a signed-in owner of `OUTDATED_STATION`, whose server offers `release` and serves its file. */
export function createUpdateOptions(
  { prepare, ...options }: StartOptions = {},
  release = createRelease(),
) {
  const services = options.services ?? createFakeServices();
  services.files.respondToDownload = async () => ({
    status: 200,
    content: FIRMWARE_IMAGE,
  });
  return {
    isSignedIn: true,
    stations: [OUTDATED_STATION],
    ...options,
    services,
    prepare(hosts) {
      hosts.server.setHandler('GET /firmware/latest', () => ({
        body: release,
      }));
      prepare?.(hosts);
    },
  } satisfies StartOptions;
}
