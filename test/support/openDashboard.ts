import { pressButton, renderApp } from './renderApp';
import type { StartOptions } from './startRuntime';

/** Renders the app and opens Cabin's Dashboard from Station List. */
export async function openDashboard(options: StartOptions = {}) {
  const app = await renderApp(options);
  await pressButton(/^Cabin,/);
  return app;
}
