import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Divider';
import { HeroCard } from '../../components/HeroCard';
import { useCurrentStation } from '../../hooks/useStations';
import { useStationStatus } from '../../hooks/useStationStatus';
import { useTelemetry } from '../../hooks/useTelemetry';
import { spacing } from '../../theme/tokens';
import { getTemperatureWarning } from '../shared/warningModel';
import { ChargeRing } from './ChargeRing';
import { getRingLayout } from './dashboardModel';
import { HeroFooter } from './HeroFooter';
import { HeroHeader } from './HeroHeader';
import { PowerReading } from './PowerReading';

export function BatteryHero(): ReactElement {
  const { t } = useTranslation();
  const { serial, capacityWh } = useCurrentStation();
  const isLive = useStationStatus(serial) === 'live';
  const isCritical = useTelemetry(
    serial,
    telemetry => getTemperatureWarning(telemetry) === 'criticalTemperature',
  );
  const { width, fontScale } = useWindowDimensions();
  const { arrangement, size } = getRingLayout(width, fontScale);

  const part = { serial, isLive };
  const isFlanked = arrangement === 'flanked';
  const ring = (
    <ChargeRing
      {...part}
      size={size}
      isReadingOutside={arrangement === 'outside'}
    />
  );
  const liveVariant = isCritical ? 'danger' : 'default';
  return (
    <>
      {isLive && isCritical && (
        <Banner
          tone="danger"
          title={t('dashboard.overheatingTitle')}
          message={t('dashboard.overheatingMessage')}
        />
      )}
      <HeroCard variant={isLive ? liveVariant : 'muted'}>
        <HeroHeader {...part} capacityWh={capacityWh} />
        {!isFlanked && ring}
        <View
          style={[styles.power, isFlanked ? styles.flanked : styles.stacked]}
        >
          <PowerReading {...part} direction="in" isFlanking={isFlanked} />
          {isFlanked && ring}
          <PowerReading {...part} direction="out" isFlanking={isFlanked} />
        </View>
        <Divider />
        <HeroFooter {...part} capacityWh={capacityWh} />
      </HeroCard>
    </>
  );
}

const styles = StyleSheet.create({
  power: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  // The gaps beside the ring come out of the card's padding, so that the ring keeps its size.
  flanked: { marginHorizontal: -spacing.sm },
  stacked: { flexWrap: 'wrap', rowGap: spacing.md },
});
