import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import type { TextTone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { type TextVariant, typography } from '../theme/typography';
import { bindUnits } from './bindUnits';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors.text[tone], textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? bindUnits(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // Shrinking lets text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1, includeFontPadding: false },
});
