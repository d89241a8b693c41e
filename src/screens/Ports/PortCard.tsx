import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { RangeBar } from '../../components/RangeBar';
import { Reading } from '../../components/Reading';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useCurrentStation } from '../../hooks/useStations';
import { useTelemetry } from '../../hooks/useTelemetry';
import type { PortKey, Telemetry } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { usePortModel } from '../shared/usePortModel';

/** The port's part of the total output, in whole percent. */
function selectOutputShare(
  { ports, wattsOut }: Telemetry,
  key: PortKey,
): number {
  const watts = ports.find(port => port.key === key)?.watts ?? 0;
  return wattsOut > 0 ? Math.min(100, Math.round((watts / wattsOut) * 100)) : 0;
}

export function PortCard({ portKey }: { portKey: PortKey }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { name, icon, isActive, requestedOn, reading, control } =
    usePortModel(portKey);
  const sharePct = useTelemetry(useCurrentStation().serial, telemetry =>
    selectOutputShare(telemetry, portKey),
  );
  const tone = isActive ? 'accent' : 'secondary';
  const pendingText = t(requestedOn ? 'ports.turningOn' : 'ports.turningOff');
  return (
    <Card tint={isActive ? tone : undefined} style={styles.card}>
      <Row gap="md">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.fill}>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" tone="secondary">
            {requestedOn === null
              ? t(`ports.descriptions.${portKey}`)
              : pendingText}
          </Text>
        </View>
        <Switch {...control} />
      </Row>
      <Row gap="md" style={isLargeText && styles.stacked}>
        <View style={styles.reading}>
          <Reading {...reading} size="medium" />
        </View>
        <View style={!isLargeText && styles.fill}>
          <RangeBar endPercent={sharePct ?? 0} tone={tone} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  fill: { flex: 1 },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingBottom: spacing.xs,
  },
  // Fits "3,600 W", so that the bar keeps its length as the digits change.
  reading: { minWidth: 96 },
});
