import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { TextTone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

interface SpinnerProps {
  tone?: TextTone;
  /** Omit inside a control that already reports `aria-busy`. */
  label?: string;
}

export function Spinner({
  tone = 'accent',
  label,
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    // A phone ignores `aria-*` on ActivityIndicator: only View converts them.
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      role="progressbar"
    >
      <ActivityIndicator aria-hidden color={colors.text[tone]} />
    </View>
  );
}
