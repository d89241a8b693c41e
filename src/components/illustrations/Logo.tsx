import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';

/** The outline of assets/logo.svg. */
const LOGO_PATH =
  'M18 6h8a4 4 0 0 1 4 4v8a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v8a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-8a4 4 0 0 1 4-4h8a4 4 0 0 1 4 4v44c0 18-13 31-34 38c-21-7-34-20-34-38v-44a4 4 0 0 1 4-4zM52.5 30.5l-19.5 25a1.5 1.5 0 0 0 1.2 2.5h10.3l-3.3 17.5c-0.2 1.3 1.4 2 2.3 1l19.5-25a1.5 1.5 0 0 0-1.2-2.5h-10.3l3.3-17.5c0.2-1.3-1.4-2-2.3-1z';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path d={LOGO_PATH} fill={colors.graphic.accent} fillRule="evenodd" />
    </Svg>
  );
}
