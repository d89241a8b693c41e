import { useIsFocused } from '@react-navigation/native';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from './tokens';

/** Whether a looping animation may run: its screen is in front and Reduce Motion is off. */
export function useIsLoopEnabled(): boolean {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return isFocused && !isMotionReduced;
}

/** Starts at `target` and eases to each new one on the UI thread; jumps under Reduce Motion. */
export function useEasedValue(
  target: number,
  durationMs: number = durationsMs.normal,
): DerivedValue<number> {
  return useDerivedValue(() =>
    withTiming(target, {
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
    }),
  );
}
