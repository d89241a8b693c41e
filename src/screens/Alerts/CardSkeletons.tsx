import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';

/** Placeholders in the shape of `NotificationCard`. */
export function CardSkeletons({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton height={40} width={40} shape="banner" />
          <View style={styles.lines}>
            <Skeleton height={16} width="45%" />
            <Skeleton height={12} />
            <Skeleton height={12} width="70%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  lines: { flex: 1, gap: spacing.sm },
});
