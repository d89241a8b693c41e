import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Row } from './Row';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  /** A text `Button` or a plain `IconButton`. */
  trailing?: ReactNode;
}

export function SectionLabel({
  label,
  trailing,
}: SectionLabelProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text
        role="heading"
        variant="overline"
        tone="secondary"
        style={styles.label}
      >
        {label}
      </Text>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingLeft: spacing.xs },
  label: { flex: 1 },
  // The touch target extends into the gaps above and below the label.
  trailing: { marginVertical: -spacing.md },
});
