import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  isSpread?: boolean;
}

/** Lays out its children horizontally, centered vertically. */
export function Row({
  gap = 'sm',
  isSpread = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isSpread && styles.spread,
        { columnGap: spacing[gap] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
