import { OUTDATED_STATION } from '../../../test/support/firmwareFixtures';
import { startDirectUpdate } from '../../../test/support/startDirectUpdate';
import { joinAccessPoint } from '../../../test/support/startRuntime';
import { selectStationStatus } from '../../store/liveSelectors';

const MINUTE_MS = 60_000;

async function startInstalling() {
  const app = await startDirectUpdate();
  await app.install();
  await app.reportJob({ state: 'installing', progressPct: 40 });
  return app;
}

async function startRebooting() {
  const app = await startInstalling();
  await app.reportJob({ state: 'rebooting', progressPct: 0 });
  return app;
}

test('a job is done when the station returns with the new version', async () => {
  const { reconnectWithVersion, getJob } = await startRebooting();

  await reconnectWithVersion('1.10.0');

  expect(getJob()?.state).toBe('done');
});

test('the station is live again as soon as its job is done', async () => {
  const { runtime, reconnectWithVersion } = await startRebooting();

  await reconnectWithVersion('1.10.0');

  expect(
    selectStationStatus(runtime.liveStore.getState(), OUTDATED_STATION.serial),
  ).toBe('live');
});

test('a job fails when progress reaches 100 and the station returns with the old version', async () => {
  const { reportJob, reconnectWithVersion, getJob } = await startInstalling();
  await reportJob({ state: 'installing', progressPct: 100 });

  await reconnectWithVersion('1.9.9');

  expect(getJob()).toMatchObject({
    state: 'failed',
    error: 'version_unchanged',
  });
});

test('a reconnect during the installation does not fail the job', async () => {
  const { reconnectWithVersion, getJob } = await startInstalling();

  await reconnectWithVersion('1.9.9');

  expect(getJob()?.state).toBe('installing');
});

test.each([
  ['1.10.0', 'done'],
  ['1.9.9', 'failed'],
])(
  'a reported done with version %s installed ends as %s',
  async (firmwareVersion, state) => {
    const { station, reportJob, getJob } = await startRebooting();
    joinAccessPoint(station, { firmwareVersion });

    await reportJob({ state: 'done', progressPct: 100 });

    expect(getJob()?.state).toBe(state);
  },
);

test('progress postpones the deadline', async () => {
  const { reportJob, getJob } = await startInstalling();
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  await reportJob({ state: 'installing', progressPct: 41 });
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(getJob()?.state).toBe('installing');
});

test('a repeated report does not postpone the deadline', async () => {
  const { reportJob, getJob } = await startInstalling();
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  await reportJob({ state: 'installing', progressPct: 40 });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getJob()).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('the deadline counts time in the background, where timers pause', async () => {
  const { services, getJob } = await startInstalling();
  services.setForeground(false);
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);

  services.setForeground(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(getJob()).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a job that timed out is done when the station returns with the new version', async () => {
  const { station, reconnectWithVersion, getJob } = await startRebooting();
  station.setReachable(false);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(getJob()?.state).toBe('failed');

  await reconnectWithVersion('1.10.0');

  expect(getJob()?.state).toBe('done');
});

test("a job is done when the server's record shows the new version", async () => {
  const { runtime, server, getJob } = await startRebooting();
  server.setReachable(true);
  server.setHandler('GET /stations', () => ({
    body: { stations: [{ ...OUTDATED_STATION, firmwareVersion: '1.10.0' }] },
  }));

  runtime.connections.direct.stop();
  await jest.advanceTimersByTimeAsync(1);

  expect(getJob()?.state).toBe('done');
});

test.each(['rebooting', 'failed', 'done'] as const)(
  'a %s report of an old job is ignored',
  async state => {
    const { install, reportJob, getJob } = await startInstalling();
    const oldJobId = getJob()?.id;
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    await install();
    const newJob = getJob();

    await reportJob({ id: oldJobId, state, progressPct: 100 });

    expect(getJob()).toBe(newJob);
  },
);

test('an installation survives the app closing and keeps its deadline', async () => {
  const { services } = await startInstalling();
  // Clearing the timers also resets the fake clock.
  const relaunchTime = Date.now() + 4 * MINUTE_MS;
  jest.clearAllTimers();
  jest.setSystemTime(relaunchTime);

  const { getJob } = await startDirectUpdate(services);
  expect(getJob()?.state).toBe('installing');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getJob()).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a transfer whose reply was lost resumes when the station reports progress', async () => {
  const { services, install, reportJob, getJob } = await startDirectUpdate();
  services.files.respondToUpload = () => Promise.reject(new Error('Reset'));
  await install();

  await reportJob({ state: 'installing', progressPct: 20 });

  expect(getJob()).toMatchObject({ state: 'installing', error: null });
});
