import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNativeServices } from '../native/NativeServicesContext';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface DiagonalGradientProps {
  colors: string[];
  borderRadius: number;
}

/** Fills its parent. It clips itself, so that the parent's shadow stays visible. */
export function DiagonalGradient({
  colors,
  borderRadius,
}: DiagonalGradientProps): ReactElement {
  const { GradientView } = useNativeServices();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <GradientView
        colors={colors}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
