import type { AppStateStatic } from 'react-native';

import type { AppLifecycle } from '../NativeServices';

export function createAppLifecycle(appState: AppStateStatic): AppLifecycle {
  // iOS reports `inactive` under a permission dialog or Control Center, while the app is still visible.
  const isForeground = (): boolean => appState.currentState !== 'background';

  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = appState.addEventListener('change', () => {
        if (isForeground() !== wasForeground) {
          wasForeground = !wasForeground;
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
