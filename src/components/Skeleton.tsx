import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { useIsLoopEnabled } from '../theme/motion';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Pulses the `Skeleton` shapes inside it together, and reads as one "Loading". */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const isLoopEnabled = useIsLoopEnabled();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('components.loading')}
      style={[styles.group, isLoopEnabled && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  shape?: keyof typeof radius;
}

export function Skeleton({
  height,
  width = '100%',
  shape = 'card',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.shape,
        {
          height,
          width,
          borderRadius: radius[shape],
          backgroundColor: colors.track,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  shape: { flexShrink: 1 },
});
