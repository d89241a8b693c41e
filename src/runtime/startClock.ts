import type { CoreRuntime } from './Runtime';

const TICK_INTERVAL_MS = 1_000;

/** Advances the clock that every freshness rule reads, while the app is in the foreground. */
export function startClock({ liveStore, services }: CoreRuntime): void {
  let interval: ReturnType<typeof setInterval> | undefined;

  function advanceClock(): void {
    liveStore.setState({ now: Date.now() });
  }

  function updateInterval(isForeground: boolean): void {
    clearInterval(interval);
    if (isForeground) {
      advanceClock();
      interval = setInterval(advanceClock, TICK_INTERVAL_MS);
    }
  }

  updateInterval(services.appLifecycle.isForeground());
  services.appLifecycle.subscribe(updateInterval);
}
