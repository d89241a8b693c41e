import { CleanupStack } from './CleanupStack';
import { SetupError } from './SetupError';

/** Runs `start`, then keeps its services until Ctrl-C. A failed start stops those that had started. */
export async function runUntilInterrupted(
  start: (cleanup: CleanupStack) => Promise<void>,
): Promise<void> {
  const cleanup = new CleanupStack();
  let isExiting = false;
  async function stopAndExit(exitCode: number): Promise<void> {
    if (!isExiting) {
      isExiting = true;
      await cleanup.runSteps();
      process.exit(exitCode);
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAndExit(0));
  }

  try {
    await start(cleanup);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    await stopAndExit(1);
  }
}
