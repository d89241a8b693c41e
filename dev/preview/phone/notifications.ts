import type { Notifications } from '../../../src/native/NativeServices';
import type { PhoneState } from '../../control/api';
import type { SimulatedPhone } from './SimulatedPhone';

export function createNotifications(phone: SimulatedPhone): Notifications {
  const { control, id } = phone;
  return {
    getPermission: async () => phone.getState().notificationPermission,
    requestPermission: () => control.requestNotificationPermission(id),
    display: notification => control.displayNotification(id, notification),
    cancelAll: () => control.cancelNotifications(id),
    subscribeToPress(listener) {
      const deliverPresses = async (state: PhoneState): Promise<void> => {
        if (state.hasNotificationPresses) {
          const stationIds = await control.takeNotificationPresses(id);
          stationIds.forEach(stationId => listener(stationId));
        }
      };
      void deliverPresses(phone.getState());
      return phone.subscribeToField('hasNotificationPresses', deliverPresses);
    },
    startForegroundService: () => phone.update({ hasForegroundService: true }),
    stopForegroundService: () => phone.update({ hasForegroundService: false }),
  };
}
