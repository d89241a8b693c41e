import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GradientViewProps } from '../../../src/native/NativeServices';

export function GradientView({
  colors,
  start,
  end,
  style,
  children,
}: GradientViewProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  // react-native-web passes this CSS property through.
  const gradient = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradient]}>{children}</View>;
}
