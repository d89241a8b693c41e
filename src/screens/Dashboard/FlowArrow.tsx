import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useIsLoopEnabled } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';

const DASH_LENGTH = 5;
const DASH_PERIOD = 12;
const LINE_WIDTH = 4 * DASH_PERIOD;
const HEIGHT = 10;

// Moving by one period and starting over looks like an endless line.
const FLOW: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateX: -DASH_PERIOD }] },
    to: { transform: [{ translateX: 0 }] },
  },
  animationDuration: '700ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

export const FlowArrow = memo(function FlowArrow({
  isFlowing,
}: {
  isFlowing: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const isLoopEnabled = useIsLoopEnabled();
  const color = isFlowing ? colors.graphic.accent : colors.track;
  return (
    <View aria-hidden style={styles.arrow}>
      <View style={styles.window}>
        <Animated.View
          style={[styles.dashes, isFlowing && isLoopEnabled && FLOW]}
        >
          <Svg width={LINE_WIDTH + DASH_PERIOD} height={HEIGHT}>
            <Path
              d={`M1 ${HEIGHT / 2}h${LINE_WIDTH + DASH_PERIOD}`}
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeDasharray={[DASH_LENGTH, DASH_PERIOD - DASH_LENGTH]}
            />
          </Svg>
        </Animated.View>
      </View>
      <Svg width={HEIGHT} height={HEIGHT}>
        <Path d="M1 1l7 4-7 4z" fill={color} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  arrow: { flexDirection: 'row' },
  window: { width: LINE_WIDTH, overflow: 'hidden' },
  dashes: { width: LINE_WIDTH + DASH_PERIOD },
});
