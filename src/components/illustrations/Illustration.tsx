import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { StationShape } from './StationShape';

interface Scene {
  tone: Tone;
  /** A stroked path, centered on the origin, in the bubble above the station. */
  emblem: string;
}

const SCENES = {
  addStation: { tone: 'accent', emblem: 'M0-11v22M-11 0h22' },
  wifi: {
    tone: 'accent',
    emblem: 'M-14-4a20 20 0 0 1 28 0M-8 3a11.5 11.5 0 0 1 16 0M0 10v.1',
  },
  success: { tone: 'accent', emblem: 'M-11 1l7 7 15-16' },
  mail: { tone: 'accent', emblem: 'M-13-9h26v19h-26zM-13-8 0 2l13-10' },
  noAlerts: {
    tone: 'accent',
    emblem: 'M-12 7h24c-3-3-4-6-4-11a8 8 0 0 0-16 0c0 5-1 8-4 11zM-2 13h4',
  },
  noHistory: { tone: 'info', emblem: 'M-10 10V2M0 10v-21M10 10V-4' },
  noResults: {
    tone: 'info',
    emblem: 'M-2 7a9 9 0 1 1 0-18 9 9 0 0 1 0 18zM5 5l7 7',
  },
  firmware: { tone: 'info', emblem: 'M0-13V4M-7-2l7 7 7-7M-11 12h22' },
  noConnection: {
    tone: 'secondary',
    emblem: 'M-7 9a7 7 0 0 1-1-14 9 9 0 0 1 17 2 6 6 0 0 1-1 12zM-12-13l24 27',
  },
  warning: { tone: 'warning', emblem: 'M0-12V3M0 11v.1' },
} satisfies Record<string, Scene>;

const WIDTH = 260;
const HEIGHT = 200;

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** The station in front of hills, with an emblem for the situation. It centers itself. */
export function Illustration({
  name,
  width = WIDTH,
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { tone, emblem }: Scene = SCENES[name];
  const tint = colors.tint[tone];
  const stroke = {
    fill: 'none',
    stroke: colors.graphic[tone],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={width}
        height={(width * HEIGHT) / WIDTH}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Path d="M49 178a102 102 0 1 1 162 0z" fill={tint} opacity={0.7} />
        <Path
          d="M4 178l38-58q4-5 8 0l38 58zM168 178l44-44q4-4 8 0l36 44z"
          fill={tint}
        />
        <Path
          d="M40 44v10M35 49h10M238 100v8M234 104h8M76 14v.1M20 92v.1"
          {...stroke}
          strokeWidth={2.5}
          opacity={0.6}
        />
        <Ellipse cx={130} cy={179} rx={84} ry={6} fill={tint} />
        <G transform="translate(62 67) scale(0.85)">
          <StationShape isLit={tone !== 'secondary'} />
        </G>
        <G transform="translate(198 56)">
          <Circle r={35} fill={tint} />
          <Circle
            r={27}
            fill={colors.card}
            stroke={colors.graphic[tone]}
            strokeWidth={1.5}
          />
          <Path d={emblem} {...stroke} strokeWidth={3.2} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center' } });
