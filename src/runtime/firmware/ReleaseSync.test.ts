import {
  createRelease,
  createUpdateOptions,
  FIRMWARE_IMAGE,
  OUTDATED_STATION,
} from '../../../test/support/firmwareFixtures';
import { createStation } from '../../../test/support/fixtures';
import {
  joinAccessPoint,
  startRuntime,
} from '../../../test/support/startRuntime';

const HOUR_MS = 3_600_000;

async function startApp(options = createUpdateOptions()) {
  const app = await startRuntime(options);
  await jest.advanceTimersByTimeAsync(1);
  const getFileContents = () => [...app.services.files.contents.values()];
  return { ...app, getFileContents };
}

test('downloads one file for all profile stations of a model', async () => {
  const secondStation = { ...OUTDATED_STATION, id: '2', serial: 'WK10-000002' };

  const { services, getFileContents } = await startApp(
    createUpdateOptions({ stations: [OUTDATED_STATION, secondStation] }),
  );

  expect(services.files.downloadedUrls).toEqual([createRelease().fileUrl]);
  expect(getFileContents()).toEqual([FIRMWARE_IMAGE]);
});

test('downloads the release of a station met signed out, at the next launch with internet', async () => {
  const options = createUpdateOptions({ isSignedIn: false });
  const { runtime, station, services } = await startApp(options);
  joinAccessPoint(station, OUTDATED_STATION);
  runtime.connections.direct.start();
  await jest.advanceTimersByTimeAsync(1);
  expect(services.files.downloadedUrls).toEqual([]);

  jest.clearAllTimers();
  const { getFileContents } = await startApp(options);

  expect(getFileContents()).toEqual([FIRMWARE_IMAGE]);
});

test.each([
  ['is installed', createRelease({ version: '1.9.9' })],
  ['needs a newer app', createRelease({ minAppVersion: '2.0.0' })],
])('downloads nothing when the release %s', async (_reason, release) => {
  const { services } = await startApp(createUpdateOptions({}, release));

  expect(services.files.downloadedUrls).toEqual([]);
});

test('does not download a verified file again after a restart', async () => {
  const options = createUpdateOptions();
  await startApp(options);

  jest.clearAllTimers();
  const { services } = await startApp(options);

  expect(services.files.downloadedUrls).toHaveLength(1);
});

test.each([
  ['a 404 page', 404, 'Not found'],
  ['truncated', 200, FIRMWARE_IMAGE.slice(0, -1)],
  ['altered', 200, FIRMWARE_IMAGE.toUpperCase()],
])(
  'a download that is %s fails and is deleted',
  async (_kind, status, content) => {
    const options = createUpdateOptions();
    options.services.files.respondToDownload = async () => ({
      status,
      content,
    });

    const { runtime, getFileContents } = await startApp(options);

    expect(runtime.firmware.fileStatusStore.getState()).toEqual({
      [createRelease().sha256]: { type: 'failed' },
    });
    expect(getFileContents()).toEqual([]);
  },
);

test('repeats a rejected download when the network changes', async () => {
  const options = createUpdateOptions();
  const { files } = options.services;
  const { respondToDownload } = files;
  files.respondToDownload = () => Promise.reject(new Error('Download stalled'));
  const { services, getFileContents } = await startApp(options);
  files.respondToDownload = respondToDownload;

  services.setNetwork({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(1);

  expect(getFileContents()).toEqual([FIRMWARE_IMAGE]);
});

test('replaces the file when a newer release is published', async () => {
  const { server, services, getFileContents } = await startApp();
  server.setHandler('GET /firmware/latest', () => ({
    body: createRelease({ version: '1.11.0' }, 'newer image'),
  }));
  services.files.respondToDownload = async () => ({
    status: 200,
    content: 'newer image',
  });

  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(getFileContents()).toEqual(['newer image']);
});

test('deletes the file once the station runs its version', async () => {
  const { server, getFileContents } = await startApp();
  server.setHandler('GET /stations', () => ({
    body: { stations: [createStation({ firmwareVersion: '1.10.0' })] },
  }));

  server.sendMessage({ type: 'stationsChanged' });
  await jest.advanceTimersByTimeAsync(1);

  expect(getFileContents()).toEqual([]);
});

test('keeps the file while the server is unreachable', async () => {
  const { server, getFileContents } = await startApp();

  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(getFileContents()).toEqual([FIRMWARE_IMAGE]);
});

test('forgets a station that has not been met for 400 days', async () => {
  const { services } = await startApp();
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + 401 * 24 * HOUR_MS);
  services.keyValueStorage.removeItem('stationCache');

  const { getFileContents } = await startApp(
    createUpdateOptions({ services, stations: [] }),
  );

  expect(getFileContents()).toEqual([]);
});
