import { type ReactElement, useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';

export function Glow(): ReactElement {
  const { accentFill } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg width="100%" height="64%">
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="38%" r="62%">
          <Stop offset="0" stopColor={accentFill} stopOpacity={0.22} />
          <Stop offset="0.5" stopColor={accentFill} stopOpacity={0.08} />
          <Stop offset="1" stopColor={accentFill} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
