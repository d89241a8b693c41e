import {
  createRelease,
  FIRMWARE_IMAGE,
} from '../../../test/support/firmwareFixtures';
import { startDirectUpdate } from '../../../test/support/startDirectUpdate';
import type { TransferRequest } from '../../native/NativeServices';

async function startStalledTransfer() {
  const app = await startDirectUpdate();
  const requests: TransferRequest[] = [];
  app.services.files.respondToUpload = request => {
    requests.push(request);
    return new Promise(() => undefined);
  };
  await app.install();
  return { ...app, requests };
}

test('transfers the file with its job id, version, hash and signature', async () => {
  const { services, install, getJob } = await startDirectUpdate();
  const { version, sha256, signature } = createRelease();

  await install();

  const [upload] = services.files.uploads;
  expect(upload?.content).toBe(FIRMWARE_IMAGE);
  expect(Object.fromEntries(new URL(upload?.url ?? '').searchParams)).toEqual({
    jobId: getJob()?.id,
    version,
    sha256,
    signature,
  });
  expect(getJob()?.state).toBe('installing');
});

test('transfers nothing when the file has changed since its download', async () => {
  const { services, install, getJob } = await startDirectUpdate();
  const { contents } = services.files;
  contents.forEach((_content, fileName) => contents.set(fileName, 'damaged'));

  await install();

  expect(getJob()).toMatchObject({ state: 'failed', error: 'file_damaged' });
  expect(services.files.uploads).toEqual([]);
});

test.each([
  [400, '{"code":"signature_invalid"}', 'signature_invalid'],
  [409, '{"code":"charge_too_low"}', 'charge_too_low'],
  [500, '{"code":"internal_error"}', 'transfer_failed'],
  [200, '<html>Router</html>', 'transfer_failed'],
])('the reply %d %s fails the job with %s', async (status, body, error) => {
  const { services, install, getJob } = await startDirectUpdate();
  services.files.respondToUpload = async () => ({ status, body });

  await install();

  expect(getJob()).toMatchObject({ state: 'failed', error });
});

test('reports the progress of the transfer', async () => {
  const { requests, getJob } = await startStalledTransfer();

  requests[0]?.onProgress(FIRMWARE_IMAGE.length / 3);

  expect(getJob()).toMatchObject({ state: 'transferring', progressPct: 33 });
});

test('aborts a transfer after 5 minutes without progress', async () => {
  const { requests, getJob } = await startStalledTransfer();

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(getJob()).toMatchObject({ state: 'failed', error: 'timeout' });
  expect(requests[0]?.signal.aborted).toBe(true);
});

test('a second Install during a job starts nothing', async () => {
  const { requests, install } = await startStalledTransfer();

  await install();

  expect(requests).toHaveLength(1);
});

test("gives way to another phone's job that the station has accepted", async () => {
  const { requests, reportJob, getJob } = await startStalledTransfer();

  await reportJob({ id: 'other-job', state: 'installing', progressPct: 20 });

  expect(getJob()).toMatchObject({ id: 'other-job', state: 'installing' });
  expect(requests[0]?.signal.aborted).toBe(true);
});

test('a transfer cut by the app closing has failed at the next launch', async () => {
  const { services } = await startStalledTransfer();

  jest.clearAllTimers();
  const { getJob } = await startDirectUpdate(services);

  expect(getJob()).toMatchObject({ state: 'failed', error: 'interrupted' });
});

test('Retry is a new job that starts at downloading with no progress', async () => {
  const { install, reportJob, getJob } = await startDirectUpdate();
  await install();
  await reportJob({ state: 'installing', progressPct: 40 });
  await reportJob({ state: 'failed', error: 'install_failed' });
  const failedJob = getJob();

  const retry = install();

  expect(getJob()).toMatchObject({ state: 'downloading', progressPct: 0 });
  expect(getJob()?.id).not.toBe(failedJob?.id);
  await retry;
});
