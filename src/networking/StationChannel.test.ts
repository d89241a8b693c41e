import { createStation } from '../../test/support/fixtures';
import { startRuntime } from '../../test/support/startRuntime';

const { id: stationId, serial } = createStation();

async function reconnectAfterJobReport(state) {
  const { runtime, server } = await startRuntime();
  server.sendMessage({
    type: 'firmware',
    job: {
      id: 'job-1',
      stationId,
      version: '1.7.0',
      state,
      progressPct: 40,
      error: null,
      updatedAt: new Date().toISOString(),
    },
  });
  runtime.connections.remote.reconnect();
  await jest.advanceTimersByTimeAsync(0);
  return runtime.liveStore.getState().firmwareJobs[serial]?.job;
}

test('a reconnect discards an active job that the server does not repeat', async () => {
  expect(await reconnectAfterJobReport('installing')).toBeUndefined();
});

test('a reconnect keeps a failed job, so that an older fetched state does not show', async () => {
  expect(await reconnectAfterJobReport('failed')).toMatchObject({
    state: 'failed',
  });
});
