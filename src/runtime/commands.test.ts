import { createStation } from '../../test/support/fixtures';
import { startRuntime } from '../../test/support/startRuntime';

const { serial } = createStation();
const AC_OFF = { port: { key: 'ac', on: false } };

test("a command expires 8 s after the tap on the server's clock", async () => {
  const { runtime, server } = await startRuntime();
  server.sendMessage({ type: 'ready', serverTime: '2030-01-01T00:00:00Z' });
  await jest.advanceTimersByTimeAsync(2000);

  void runtime.connections.remote.sendCommand(serial, AC_OFF);

  expect(server.getReceivedMessages('command')[0].expiresAt).toBe(
    '2030-01-01T00:00:10.000Z',
  );
});

test('a command without a connection fails at once and is not sent after the reconnect', async () => {
  const { runtime, server } = await startRuntime();
  server.closeSockets();

  await expect(
    runtime.connections.remote.sendCommand(serial, AC_OFF),
  ).rejects.toMatchObject({
    code: 'network_unreachable',
  });
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.getOpenSockets()).toHaveLength(1);
  expect(server.getReceivedMessages('command')).toEqual([]);
});

test('the deadline of a command is checked on foreground after timers were paused', async () => {
  const { runtime, services } = await startRuntime();
  const onFailure = jest.fn();
  runtime.connections.remote.sendCommand(serial, AC_OFF).catch(onFailure);
  services.setForeground(false);

  jest.setSystemTime(Date.now() + 9000);
  services.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(onFailure).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'command_timeout' }),
  );
});
