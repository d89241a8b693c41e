import { createFakeServices } from '../../test/support/fakeServices';
import { createNotification } from '../../test/support/fixtures';
import { startRuntime } from '../../test/support/startRuntime';

function startWithPermission(permission) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  return startRuntime({ services, isSignedIn: true });
}

async function deliverNotification(server, overrides = {}) {
  server.sendMessage({
    type: 'notification',
    notification: createNotification(overrides),
  });
  await jest.advanceTimersByTimeAsync(0);
}

test('a notification is displayed and acknowledged in the background', async () => {
  const { services, server } = await startWithPermission('granted');
  services.setForeground(false);

  await deliverNotification(server);

  expect(services.notifications.displayed).toMatchObject([
    { title: 'Low battery', stationId: 'station-1' },
  ]);
  expect(server.getReceivedMessages('ack')).toEqual([
    { type: 'ack', notificationId: 'notification-1' },
  ]);
});

test('a notification that arrives hours late states when it was raised', async () => {
  const { services, server } = await startWithPermission('granted');
  jest.setSystemTime(new Date(2026, 2, 8, 18, 0));

  await deliverNotification(server, {
    body: 'Cabin is at 19 %.',
    createdAt: new Date(2026, 2, 8, 14, 5).toISOString(),
  });

  expect(services.notifications.displayed[0].body).toMatch(
    /^Sun,? 2:05\sPM · Cabin is at 19 %\.$/,
  );
});

test.each([
  ['criticalTemperature', 'critical'],
  ['highUse', 'warning'],
  ['full', 'info'],
  ['typeOfNewerServer', 'warning'],
])('%s uses the %s channel', async (type, severity) => {
  const { services, server } = await startWithPermission('granted');

  await deliverNotification(server, { type });

  expect(services.notifications.displayed).toMatchObject([{ severity }]);
});

test('a repeat that arrives while the original is being displayed is not displayed', async () => {
  const { services, server } = await startWithPermission('granted');
  const display = jest.spyOn(services.notifications, 'display');

  await Promise.all([deliverNotification(server), deliverNotification(server)]);

  expect(display).toHaveBeenCalledTimes(1);
});

test('a repeat after a restart is acknowledged and not displayed', async () => {
  const { services, server } = await startWithPermission('granted');
  await deliverNotification(server);
  const display = jest.spyOn(services.notifications, 'display');
  const restarted = await startRuntime({ services });

  await deliverNotification(restarted.server);

  expect(display).not.toHaveBeenCalled();
  expect(restarted.server.getReceivedMessages('ack')).toHaveLength(1);
});

test('a notification that the system blocks is not acknowledged', async () => {
  const { server } = await startWithPermission('denied');

  await deliverNotification(server);

  expect(server.getReceivedMessages('ack')).toEqual([]);
});

test('a failed display does not stop later notifications', async () => {
  const { services, server } = await startWithPermission('granted');
  jest
    .spyOn(services.notifications, 'display')
    .mockRejectedValueOnce(new Error('Display failed'));

  await deliverNotification(server);
  await deliverNotification(server, { id: 'notification-2' });

  expect(server.getReceivedMessages('ack')).toEqual([
    { type: 'ack', notificationId: 'notification-2' },
  ]);
});

test('signing out removes the displayed notifications', async () => {
  const { runtime, services, server } = await startWithPermission('granted');
  await deliverNotification(server);

  runtime.session.end();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.notifications.displayed).toEqual([]);
});
