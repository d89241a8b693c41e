import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '../theme/colors';
import { useEasedValue } from '../theme/motion';
import { useTheme } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';

interface RangeBarProps {
  startPercent?: number;
  endPercent: number;
  tone?: Tone;
}

/** A decorative bar that is filled between two percentages. */
export function RangeBar({
  startPercent = 0,
  endPercent,
  tone = 'accent',
}: RangeBarProps): ReactElement {
  const { colors } = useTheme();
  const start = useEasedValue(startPercent);
  const end = useEasedValue(endPercent);
  const fillStyle = useAnimatedStyle(() => ({
    left: `${start.get()}%`,
    width: `${end.get() - start.get()}%`,
  }));
  return (
    <View style={[styles.bar, { backgroundColor: colors.track }]}>
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: colors.graphic[tone] },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full, overflow: 'hidden' },
});
