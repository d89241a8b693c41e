import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Stop,
} from 'react-native-svg';

import type { Tone } from '../theme/colors';
import { useEasedValue } from '../theme/motion';
import { useTheme } from '../theme/ThemeContext';
import { durationsMs } from '../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const MARKER_OVERHANG = 3;

type RingProps = PropsWithChildren<{
  percent: number;
  size: number;
  strokeWidth?: number;
  tone?: Tone;
  /** Percentages that get a tick across the ring. */
  markers?: number[];
}>;

/** Decorative: its children, or the enclosing element, state the value in text. */
export function Ring({
  percent,
  size,
  strokeWidth = 12,
  tone = 'accent',
  markers = [],
  children,
}: RingProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2 - MARKER_OVERHANG;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = {
    cx: center,
    cy: center,
    r: ringRadius,
    strokeWidth,
    fill: 'none',
  };
  const tick = {
    x1: size - 1,
    x2: size - strokeWidth - 2 * MARKER_OVERHANG + 1,
    y1: center,
    y2: center,
  };
  const easedPercent = useEasedValue(percent, durationsMs.slow);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - easedPercent.get() / 100),
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="0">
              <Stop offset="0.2" stopColor={colors.graphic.accent} />
              <Stop offset="1" stopColor={colors.accentHighlight} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.track} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={
                tone === 'accent' ? `url(#${gradientId})` : colors.graphic[tone]
              }
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
          {markers.map(marker => (
            <G
              key={marker}
              transform={`rotate(${marker * 3.6} ${center} ${center})`}
            >
              {/* The wider line separates the tick from an arc of the same color. */}
              <Line {...tick} stroke={colors.card} strokeWidth={6} />
              <Line
                {...tick}
                stroke={colors.text.primary}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </G>
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock; the ring starts at 12.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
