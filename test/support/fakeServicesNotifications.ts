import type {
  LocalNotification,
  NotificationPermission,
} from '../../src/native/NativeServices';

type ForegroundServiceText = { title: string; body: string };

export function createFakeNotifications() {
  const pressListeners = new Set<(stationId: string) => void>();
  const undeliveredPresses: string[] = [];

  const notifications = {
    permission: 'undetermined' as NotificationPermission,
    /** The user's answer to the system prompt. */
    promptResult: 'granted' as NotificationPermission,
    permissionRequestCount: 0,
    displayed: [] as LocalNotification[],
    foregroundService: null as ForegroundServiceText | null,

    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permissionRequestCount += 1;
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    async display(notification: LocalNotification) {
      if (notifications.permission !== 'granted') {
        return false;
      }
      notifications.displayed.push(notification);
      return true;
    },
    async cancelAll() {
      notifications.displayed.length = 0;
    },
    subscribeToPress(listener: (stationId: string) => void) {
      pressListeners.add(listener);
      undeliveredPresses.splice(0).forEach(stationId => listener(stationId));
      return () => void pressListeners.delete(listener);
    },
    async startForegroundService(text: ForegroundServiceText) {
      notifications.foregroundService = text;
    },
    async stopForegroundService() {
      notifications.foregroundService = null;
    },

    /** Taps a notification. With no subscriber yet, it is the tap that launches the app. */
    press(stationId: string) {
      if (pressListeners.size === 0) {
        undeliveredPresses.push(stationId);
      }
      pressListeners.forEach(listener => listener(stationId));
    },
  };
  return notifications;
}
