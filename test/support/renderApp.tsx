import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { startRuntime, type StartOptions } from './startRuntime';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Advances the fake clock and lets promises and renders settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs something that the network or the system does, and lets the app react. */
export async function runEvent(event: () => unknown) {
  await act(async () => {
    event();
    await jest.advanceTimersByTimeAsync(1);
  });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

/** Renders the whole app on the runtime of `startRuntime`. */
export async function renderApp(options: StartOptions = {}) {
  const started = await startRuntime(options);
  render(<App runtime={started.runtime} safeAreaMetrics={SAFE_AREA_METRICS} />);
  await advanceTime();
  return started;
}
