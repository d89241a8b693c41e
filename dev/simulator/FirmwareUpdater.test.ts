import { generateKeyPairSync } from 'node:crypto';

import { signFirmware } from './firmwareSignature';
import { FirmwareUpdater } from './FirmwareUpdater';
import { StationCore } from './StationCore';
import type { FirmwareFault } from './types';

const { publicKey, privateKey } = generateKeyPairSync('ed25519');
const FILE = Buffer.from('firmware image');
const MANIFEST = signFirmware(FILE, 'WK-1500', '1.6.0', privateKey);

function createUpdater(firmwareFault: FirmwareFault | null = null) {
  const station = new StationCore('WK1', 'WK-1500', '1.4.2');
  station.setBehavior({ firmwareStageDurationMs: 0, firmwareFault });
  return { station, updater: new FirmwareUpdater(station, publicKey) };
}

function createRelease(file = FILE, manifest = MANIFEST) {
  const fileUrl = `data:application/octet-stream;base64,${file.toString('base64')}`;
  return {
    ...manifest,
    fileUrl,
    model: 'WK-1500',
    notesUrl: '',
    minAppVersion: '1.0.0',
    sizeBytes: file.length,
  };
}

test('a signed file passes every stage and changes the version', async () => {
  const { station, updater } = createUpdater();
  const states = new Set<string>();
  updater.on('progress', job => states.add(job.state));

  await updater.installFromServer('job-1', createRelease());

  expect([...states]).toEqual([
    'downloading',
    'transferring',
    'installing',
    'rebooting',
    'done',
  ]);
  expect(station.firmwareVersion).toBe('1.6.0');
});

describe.each([
  {
    name: 'a tampered file',
    file: Buffer.from('other image'),
    manifest: MANIFEST,
    code: 'hash_mismatch',
  },
  {
    name: 'a file signed with another key',
    file: FILE,
    manifest: signFirmware(
      FILE,
      'WK-1500',
      '1.6.0',
      generateKeyPairSync('ed25519').privateKey,
    ),
    code: 'signature_invalid',
  },
  {
    name: "another model's file",
    file: FILE,
    manifest: signFirmware(FILE, 'WK-3000', '1.6.0', privateKey),
    code: 'signature_invalid',
  },
])('$name', ({ file, manifest, code }) => {
  test('fails a download', async () => {
    const { station, updater } = createUpdater();

    await updater.installFromServer('job-1', createRelease(file, manifest));

    expect(updater.job).toMatchObject({ state: 'failed', error: code });
    expect(station.firmwareVersion).toBe('1.4.2');
  });

  test('is refused as an upload', async () => {
    const { updater } = createUpdater();

    expect(
      await updater.installFromUpload(
        'job-1',
        manifest,
        file,
        new AbortController().signal,
      ),
    ).toBe(code);
    expect(updater.job).toBeNull();
  });
});

test.each([
  [{ type: 'fail', stage: 'downloading' }, 'download_failed'],
  [{ type: 'fail', stage: 'transferring' }, 'transfer_failed'],
  [{ type: 'fail', stage: 'installing' }, 'install_failed'],
  [{ type: 'fail', stage: 'rebooting' }, 'version_unchanged'],
  [{ type: 'rollback' }, 'version_unchanged'],
] as const)(
  'the fault %j ends the job with %s on the old version',
  async (fault, error) => {
    const { station, updater } = createUpdater(fault);

    await updater.installFromServer('job-1', createRelease());

    expect(updater.job).toMatchObject({ state: 'failed', error });
    expect(station).toMatchObject({
      firmwareVersion: '1.4.2',
      isRebooting: false,
    });
  },
);
