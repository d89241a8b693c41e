import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '../native/NativeServices';
import type { CoreRuntime } from './Runtime';

export interface NotificationAccess {
  /** `permission` is null until the system has answered. */
  store: StoreApi<{ permission: NotificationPermission | null }>;
  requestPermission(): Promise<void>;
}

/** Tracks the notification permission, which the user can change in system settings at any time. */
export function createNotificationAccess({
  services,
}: CoreRuntime): NotificationAccess {
  const store: NotificationAccess['store'] = createStore(() => ({
    permission: null,
  }));

  async function refreshPermission(): Promise<void> {
    store.setState({
      permission: await services.notifications.getPermission(),
    });
  }

  void refreshPermission();
  services.appLifecycle.subscribe(() => void refreshPermission());

  return {
    store,
    async requestPermission() {
      const permission = await services.notifications.requestPermission();
      store.setState({ permission });
    },
  };
}
