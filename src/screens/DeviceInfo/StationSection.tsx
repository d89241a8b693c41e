import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { StationIllustration } from '../../components/illustrations/StationIllustration';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useLastSeenText } from '../../hooks/useTelemetry';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const LAST_SEEN_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export function StationSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const station = useCurrentStation();
  const isLive = useStationStatus(station.serial) === 'live';
  const timeAgo = useLastSeenText(station.serial);
  const staleReadingTime = useLiveState(({ readings }) =>
    isLive ? undefined : readings[station.serial]?.receivedAt,
  );
  const lastSeen =
    staleReadingTime === undefined
      ? timeAgo
      : formatter.formatDate(staleReadingTime, LAST_SEEN_FORMAT);
  return (
    <>
      <HeroCard variant={isLive ? 'default' : 'muted'}>
        <View style={isLargeText ? styles.column : styles.row}>
          <StationIllustration width={96} isLit={isLive} />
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
