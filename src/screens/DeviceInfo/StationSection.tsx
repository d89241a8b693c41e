import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { StationIllustration } from '../../components/illustrations/StationIllustration';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentStation } from '../../hooks/useStations';
import { useLastSeenText } from '../../hooks/useTelemetry';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

export function StationSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const station = useCurrentStation();
  const lastSeen = useLastSeenText(station.serial);
  return (
    <>
      <HeroCard>
        <View style={isLargeText ? styles.column : styles.row}>
          <StationIllustration width={96} />
          <View style={styles.texts}>
            <Text variant="reading">{station.name}</Text>
            <Text tone="secondary">
              {t('deviceInfo.summary', {
                capacity: formatter.formatQuantity(
                  station.capacityWh,
                  'wattHours',
                ).text,
                ratedOutput: formatter.formatQuantity(
                  station.ratedOutputW,
                  'watts',
                ).text,
              })}
            </Text>
          </View>
        </View>
      </HeroCard>
      <ListGroup>
        <ValueRow
          label={t('deviceInfo.model')}
          value={t('deviceInfo.modelValue', {
            modelName: station.modelName,
            model: station.model,
          })}
        />
        <ValueRow label={t('deviceInfo.serial')} value={station.serial} />
        <ValueRow
          label={t('deviceInfo.firmware')}
          value={station.firmwareVersion || t('format.missing')}
        />
        <ValueRow
          label={t('deviceInfo.lastSeen')}
          value={lastSeen ?? t('deviceInfo.neverSeen')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.md },
  texts: { flexShrink: 1 },
});
