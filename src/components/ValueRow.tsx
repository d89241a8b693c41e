import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextTone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Row } from './Row';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: TextTone;
  /** Puts the value under the label at any text size, so that a list of long values is uniform. */
  isStacked?: boolean;
}

/** A label and its selectable value; the value moves to its own line when both do not fit. */
export function ValueRow({
  label,
  value,
  tone,
  isStacked = false,
}: ValueRowProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Row
      accessible
      isSpread
      gap="lg"
      style={[styles.row, (isStacked || isLargeText) && styles.stacked]}
    >
      <Text tone="secondary">{label}</Text>
      <Text selectable variant="bodyStrong" tone={tone}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  stacked: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
  },
});
