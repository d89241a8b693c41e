import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextTone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: TextTone;
}

/** A label and its selectable value; the value moves to its own line when both do not fit. */
export function ValueRow({ label, value, tone }: ValueRowProps): ReactElement {
  return (
    <Row accessible isSpread gap="lg" style={styles.row}>
      <Text tone="secondary">{label}</Text>
      <Text selectable variant="bodyStrong" tone={tone}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
