import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useEasedValue } from '../theme/motion';
import { useTheme } from '../theme/ThemeContext';
import { durationsMs, radius, sizes } from '../theme/tokens';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** Shows a spinner in the thumb and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onValueChange,
  isPending = false,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const position = useEasedValue(value ? 1 : 0, durationsMs.fast);
  const offColor = colors.graphic.secondary;
  const onColor = isDisabled ? offColor : colors.graphic.accent;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      position.get(),
      [0, 1],
      [offColor, onColor],
    ),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * THUMB_TRAVEL }],
  }));
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onValueChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]}
        >
          {isPending && (
            <View style={styles.spinner}>
              <Spinner tone="onAccent" />
            </View>
          )}
        </Animated.View>
      </Animated.View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    width: TRACK_WIDTH,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  track: { padding: TRACK_PADDING, borderRadius: radius.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { transform: [{ scale: 0.75 }] },
});
