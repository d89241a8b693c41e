import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={[styles.badge, { backgroundColor: colors.tint[tone] }]}>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
});
