import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { TextTone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

interface SpinnerProps {
  tone?: TextTone;
  size?: 'small' | 'large';
  /** Omit inside a control that already reports `aria-busy`. */
  label?: string;
}

export function Spinner({
  tone = 'accent',
  size = 'small',
  label,
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      role="progressbar"
      color={colors.text[tone]}
      size={size}
    />
  );
}
