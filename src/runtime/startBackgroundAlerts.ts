import { QueryObserver } from '@tanstack/react-query';

import type { Unsubscribe } from '../native/NativeServices';
import { getStationsQuery } from '../networking/stationsQuery';
import type { NotificationAccess } from './createNotificationAccess';
import type { CoreRuntime } from './Runtime';

/** Runs Android's foreground service, which keeps the server socket open, while there are alerts to deliver. */
export function startBackgroundAlerts(
  core: CoreRuntime,
  access: NotificationAccess,
): Unsubscribe {
  const { services, preferencesStore, queryClient, serverClient, i18n } = core;
  const stationsObserver = new QueryObserver(
    queryClient,
    getStationsQuery(serverClient),
  );
  let isRunning = false;

  function stopService(): void {
    if (isRunning) {
      isRunning = false;
      void services.notifications.stopForegroundService();
    }
  }

  function updateService(): void {
    const isNeeded =
      services.device.platform === 'android' &&
      preferencesStore.getState().isBackgroundAlertsEnabled &&
      access.store.getState().permission === 'granted' &&
      Boolean(stationsObserver.getCurrentResult().data?.length);

    if (!isNeeded) {
      stopService();
    } else if (!isRunning && services.appLifecycle.isForeground()) {
      // Android refuses to start the service from the background. A failed start is repeated at the next update.
      isRunning = true;
      services.notifications
        .startForegroundService(
          i18n.t('alerts.foregroundService', { returnObjects: true }),
        )
        .catch(() => (isRunning = false));
    }
  }

  const subscriptions = [
    stationsObserver.subscribe(updateService),
    preferencesStore.subscribe(updateService),
    access.store.subscribe(updateService),
    services.appLifecycle.subscribe(updateService),
  ];
  updateService();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopService();
  };
}
