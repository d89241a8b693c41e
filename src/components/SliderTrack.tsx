import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useEasedValue } from '../theme/motion';
import { useTheme } from '../theme/ThemeContext';
import { durationsMs, radius, sizes } from '../theme/tokens';
import { useSeekGesture } from './useSeekGesture';

const THUMB_SIZE = 26;
const RAIL_HEIGHT = 6;

interface SliderTrackProps {
  /** The thumb's position, from 0 to 1. */
  fraction: number;
  isDisabled: boolean;
  /** Receives the touch position on the same scale; it can lie outside 0 to 1. */
  onSeek: (fraction: number) => void;
}

export function SliderTrack({
  fraction,
  isDisabled,
  onSeek,
}: SliderTrackProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors.graphic[isDisabled ? 'secondary' : 'accent'];
  const [travel, setTravel] = useState(0);
  const position = useEasedValue(fraction, durationsMs.fast);

  const gesture = useSeekGesture(x => onSeek((x - THUMB_SIZE / 2) / travel));

  const fillStyle = useAnimatedStyle(() => ({
    width: position.get() * travel + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travel }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event =>
          setTravel(event.nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.target}
      >
        <View style={styles.rail}>
          <Animated.View
            style={[styles.rail, { backgroundColor: color }, fillStyle]}
          />
        </View>
        <Animated.View
          style={[styles.thumb, { borderColor: color }, thumbStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  rail: {
    height: RAIL_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    borderWidth: 4,
    backgroundColor: colors.thumb,
  },
}));
