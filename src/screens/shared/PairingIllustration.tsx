import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { StationShape } from '../../components/illustrations/StationShape';
import { useTheme } from '../../theme/ThemeContext';
import { useLayout } from '../../theme/useLayout';

const WIDTH = 300;
const HEIGHT = 140;

/** A phone that is joined to the station beside it. */
export function PairingIllustration(): ReactElement {
  const { colors } = useTheme();
  const width = useLayout().isSingleColumn ? 220 : WIDTH;
  const stroke = {
    fill: 'none',
    stroke: colors.graphic.accent,
    strokeLinecap: 'round',
    strokeWidth: 3,
  } as const;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={width}
        height={(width * HEIGHT) / WIDTH}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Ellipse cx={150} cy={131} rx={146} ry={7} fill={colors.tint.accent} />
        <Rect
          x={22}
          y={22}
          width={58}
          height={108}
          rx={13}
          fill={colors.card}
          stroke={colors.fieldOutline}
          strokeWidth={2.5}
        />
        <Path d="M44 31h14" {...stroke} stroke={colors.fieldOutline} />
        <Circle cx={51} cy={72} r={21} fill={colors.tint.accent} />
        <Path
          d="M39 68a17 17 0 0 1 24 0M44 74a10 10 0 0 1 14 0M51 80v.1"
          {...stroke}
        />
        <Path d="M36 105h30M42 114h18" {...stroke} stroke={colors.track} />
        <Path d="M139 72a12 12 0 0 0 0 17" {...stroke} />
        <Path d="M127 62a26 26 0 0 0 0 37" {...stroke} opacity={0.65} />
        <Path d="M114 52a41 41 0 0 0 0 57" {...stroke} opacity={0.35} />
        <G transform="translate(152 20) scale(0.85)">
          <StationShape isLit />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center' } });
