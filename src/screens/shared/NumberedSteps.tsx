import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const NUMBER_SIZE = 24;

export function NumberedSteps({
  steps,
}: {
  steps: readonly string[];
}): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const size = NUMBER_SIZE * useWindowDimensions().fontScale;
  return (
    <Card role="list">
      {steps.map((step, index) => (
        <View
          key={step}
          accessible
          role="listitem"
          style={isLargeText ? styles.column : styles.row}
        >
          <View style={[styles.number, { width: size, height: size }]}>
            <Text variant="captionStrong" tone="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.xs },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.tint.accent,
  },
  text: { paddingTop: 1 },
}));
