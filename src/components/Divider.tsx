import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

export function Divider({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { backgroundColor: colors.border }, style]} />
  );
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
