import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { StationIllustration } from '../../components/illustrations/StationIllustration';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

interface StationCardHeaderProps {
  serial: string;
  name: string;
  modelName: string;
  socPct: number;
  ringTone: Tone;
  badge: string;
  badgeTone: Tone;
}

/** Memoized, because watts change every second and nothing here shows them. */
export const StationCardHeader = memo(function StationCardHeader({
  serial,
  name,
  modelName,
  socPct,
  ringTone,
  badge,
  badgeTone,
}: StationCardHeaderProps): ReactElement {
  const { isSingleColumn, isLargeText } = useLayout();
  const connectionBadge = <Badge label={badge} tone={badgeTone} />;
  return (
    <Row gap="md">
      {!isLargeText && (
        // The key stops a recycled card from easing out of another station's charge.
        <Ring
          key={serial}
          percent={socPct}
          size={54}
          strokeWidth={4}
          tone={ringTone}
        >
          <StationIllustration width={28} isLit={ringTone !== 'secondary'} />
        </Ring>
      )}
      <View style={styles.names}>
        <Text variant="subheading">{name}</Text>
        <Row style={isLargeText ? styles.stacked : styles.model}>
          <Text variant="caption" tone="secondary">
            {modelName}
          </Text>
          {isSingleColumn && connectionBadge}
        </Row>
      </View>
      {!isSingleColumn && connectionBadge}
    </Row>
  );
});

const styles = StyleSheet.create({
  names: { flex: 1 },
  model: { flexWrap: 'wrap', rowGap: spacing.xs },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    rowGap: spacing.xs,
  },
});
