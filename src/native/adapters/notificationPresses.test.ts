import { EventType } from '@notifee/react-native';

import { createNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const ALERT = { id: 'alert-1', data: { stationId: 'station-1' } };
const PRESS = { type: EventType.PRESS, detail: { notification: ALERT } };

async function startApp(initialNotification = null) {
  const initialResult = Promise.resolve(initialNotification);
  const emitters = {};
  const { subscribeToPress } = createNotificationPresses({
    onForegroundEvent: handler => (emitters.emitInForeground = handler),
    onBackgroundEvent: handler => (emitters.emitInBackground = handler),
    getInitialNotification: () => initialResult,
  });
  await initialResult;
  function recordPresses() {
    const stationIds = [];
    subscribeToPress(stationId => stationIds.push(stationId));
    return stationIds;
  }
  return { ...emitters, recordPresses };
}

test.each(['emitInForeground', 'emitInBackground'])(
  'reports a press from %s',
  async emitter => {
    const app = await startApp();
    const stationIds = app.recordPresses();

    await app[emitter](PRESS);

    expect(stationIds).toEqual(['station-1']);
  },
);

test('keeps the press that launched the app for the first subscriber only', async () => {
  const app = await startApp({ notification: ALERT });

  expect(app.recordPresses()).toEqual(['station-1']);
  expect(app.recordPresses()).toEqual([]);
});

test('reports the launching press once when it also arrives as an event', async () => {
  const app = await startApp({ notification: ALERT });

  await app.emitInBackground(PRESS);

  expect(app.recordPresses()).toEqual(['station-1']);
});

test('ignores a dismissal', async () => {
  const app = await startApp();

  await app.emitInBackground({ ...PRESS, type: EventType.DISMISSED });

  expect(app.recordPresses()).toEqual([]);
});

test('ignores a press on a notification without a station', async () => {
  const app = await startApp({ notification: { id: 'monitoring' } });

  expect(app.recordPresses()).toEqual([]);
});
