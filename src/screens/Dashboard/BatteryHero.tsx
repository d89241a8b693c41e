import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Divider';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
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
        <Row style={isFlanked ? styles.flanked : styles.stacked}>
          <PowerReading {...part} direction="in" isFlanking={isFlanked} />
          {isFlanked && ring}
          <PowerReading {...part} direction="out" isFlanking={isFlanked} />
        </Row>
        <Divider />
        <HeroFooter {...part} capacityWh={capacityWh} />
      </HeroCard>
    </>
  );
}

const styles = StyleSheet.create({
  flanked: { columnGap: 0 },
  stacked: { flexWrap: 'wrap', rowGap: spacing.md },
});
