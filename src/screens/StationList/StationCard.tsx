import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Reading } from '../../components/Reading';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import {
  useConnectionMode,
  useStationStatus,
} from '../../hooks/useStationStatus';
import { useLastSeenText, useTelemetry } from '../../hooks/useTelemetry';
import type { Station } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { formatLastSeen, getConnectionLabel } from '../shared/connectionModel';
import { WarningLabel } from '../shared/WarningLabel';
import { StationCardHeader } from './StationCardHeader';
import { createCardModel, selectCardValues } from './stationCardModel';

/** Subscribes to its own station, so that a frame renders no other card and not the list. */
export const StationCard = memo(function StationCard({
  station,
}: {
  station: Station;
}): ReactElement {
  const { serial, name, modelName, capacityWh } = station;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const status = useStationStatus(serial);
  const connection = getConnectionLabel(status, useConnectionMode(serial), t);
  const values = useTelemetry(serial, telemetry =>
    selectCardValues(telemetry, capacityWh),
  );
  const timeAgo = useLastSeenText(serial);
  const isLive = status === 'live';
  const { tone, warning, charge, netPower, caption } = createCardModel(
    values,
    isLive ? null : formatLastSeen(timeAgo, t),
    formatter,
    t,
  );
  const sentence = [
    name,
    modelName,
    connection.badge,
    warning && t(`components.warnings.${warning}`),
    values && charge.spoken,
    values && netPower.spoken,
    caption.spoken,
  ];
  const align = isLargeText ? 'left' : 'right';

  return (
    <SpringPressable
      aria-label={sentence.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Dashboard', { serial })}
    >
      <Card aria-hidden style={styles.card}>
        <StationCardHeader
          serial={serial}
          name={name}
          modelName={modelName}
          socPct={values?.socPct ?? 0}
          ringTone={tone}
          badge={connection.badge}
          badgeTone={connection.tone}
        />
        <Card
          variant="tile"
          tint={tone}
          style={isLargeText ? styles.stacked : styles.readings}
        >
          <View>
            <Reading {...charge} size="large" tone={tone} />
          </View>
          <View style={!isLargeText && styles.power}>
            <Text
              variant="bodyStrong"
              tone={isLive ? 'primary' : 'secondary'}
              align={align}
            >
              {netPower.text}
            </Text>
            <Text variant="caption" tone="secondary" align={align}>
              {caption.text}
            </Text>
          </View>
        </Card>
        {warning && <WarningLabel warning={warning} />}
      </Card>
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  readings: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm + 2,
  },
  stacked: { gap: 0 },
  power: { flex: 1 },
});
