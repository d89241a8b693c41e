import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../runtime/RuntimeContext';
import type { LiveState } from '../store/liveStore';

/** Re-renders only when the selected value changes, comparing an object or array one level deep. */
export function useLiveState<Value>(
  selector: (state: LiveState) => Value,
): Value {
  return useStore(useRuntime().liveStore, useShallow(selector));
}
