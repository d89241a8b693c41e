import type { AppLifecycle, Unsubscribe } from '../native/NativeServices';

/**
 * Calls `onExpire` once, `delayMs` from now. Timers pause in the background, so the deadline
 * is also checked when the app returns to the foreground. Returns a function that cancels it.
 */
export function setDeadline(
  appLifecycle: AppLifecycle,
  delayMs: number,
  onExpire: () => void,
): Unsubscribe {
  const deadline = Date.now() + delayMs;
  let timer = setTimeout(expireDeadline, delayMs);
  const unsubscribe = appLifecycle.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(expireDeadline, Math.max(0, deadline - Date.now()));
  });

  function cancelDeadline(): void {
    clearTimeout(timer);
    unsubscribe();
  }

  function expireDeadline(): void {
    cancelDeadline();
    onExpire();
  }

  return cancelDeadline;
}
