import type { BrowserContext } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs every failed request and error status, also those that the app handles.
  /^Failed to load resource: /,
  /^WebSocket connection to '.*' failed/,
  // Reanimated's development build logs this for scenes, which run with reduced motion.
  /Reduced motion setting is enabled/,
];

/** Appends each console error, console warning and uncaught exception of `context` to `problems`. */
export function recordConsoleProblems(
  context: BrowserContext,
  problems: string[],
): void {
  context.on('weberror', webError =>
    problems.push(`uncaught: ${webError.error().stack}`),
  );
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (
      isProblem &&
      !IGNORED_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
}
