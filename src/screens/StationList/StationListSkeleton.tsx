import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';

const CARD_COUNT = 3;

export function StationListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={12} width={140} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton height={48} width={48} shape="full" />
            <View style={styles.lines}>
              <Skeleton height={16} width="50%" />
              <Skeleton height={12} width="35%" />
            </View>
          </Row>
          <Skeleton height={64} shape="tile" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1, gap: spacing.sm } });
