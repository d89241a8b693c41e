import type Notifee from '@notifee/react-native';
import {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import type { Notifications } from '../NativeServices';

/** Call this while the entry file loads: Android delivers background presses before any component mounts. */
export function createNotificationPresses(
  notifee: typeof Notifee,
): Pick<Notifications, 'subscribeToPress'> {
  const listeners = new Set<(stationId: string) => void>();
  const undeliveredStationIds: string[] = [];
  // The press that launches the app arrives both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();

  function reportPress(notification: Notification | undefined): void {
    const stationId = notification?.data?.stationId;
    if (typeof stationId !== 'string' || pressedIds.has(notification?.id)) {
      return;
    }
    pressedIds.add(notification?.id);
    if (listeners.size === 0) {
      undeliveredStationIds.push(stationId);
    }
    listeners.forEach(listener => listener(stationId));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee
    .getInitialNotification()
    .then(initial => reportPress(initial?.notification));

  return {
    subscribeToPress(listener) {
      listeners.add(listener);
      undeliveredStationIds.splice(0).forEach(stationId => listener(stationId));
      return () => void listeners.delete(listener);
    },
  };
}
