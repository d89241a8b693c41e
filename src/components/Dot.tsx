import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';

export function Dot({ tone }: { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { backgroundColor: colors.graphic[tone] }]} />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
